import { colors, singerColor } from '../../ui/theme';

/** One singer has its own colour, several share the moon's, and a muted part is grey. */
export function singersColor([first, ...others]: readonly number[]): string {
  if (first === undefined) return colors.edge;
  return others.length === 0 ? singerColor(first) : colors.moon;
}

export function singersName(singers: readonly number[]): string {
  if (singers.length === 0) return 'Muted';
  return `${singers.length === 1 ? 'Pumpkin' : 'Pumpkins'} ${singers.join(', ')}`;
}
