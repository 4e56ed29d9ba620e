import { colors, singerColor } from '../../ui/theme';

/** One singer has its own color, several share the moon's, and a muted part is gray. */
export function singersColor([first, ...others]: readonly number[]): string {
  if (first === undefined) return colors.edge;
  return others.length === 0 ? singerColor(first) : colors.moon;
}

export function singersName(singers: readonly number[]): string {
  if (singers.length === 0) return 'Muted';
  return `${singers.length === 1 ? 'Pumpkin' : 'Pumpkins'} ${singers.join(', ')}`;
}
