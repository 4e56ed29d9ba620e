import type { Show } from '../../show/show';

/** Deep enough for `mist` and `danger` text to keep a contrast of 4.5. */
const CARD_COLORS = [
  '#3A2150',
  '#12403C',
  '#4C2616',
  '#1B2F5E',
  '#2B3D18',
  '#4D1C33',
  '#453712',
  '#2E3340',
];

/** No card has the color of one this near. */
const NEIGHBORS = 3;

/**
 * By show id, a color that tells each from others with the same faces. A show's own id chooses it,
 * unless an older neighbor has it, so adding a show changes no other's.
 */
export function cardColors(newestFirst: readonly Show[]): Map<string, string | undefined> {
  const colors = new Map<string, string | undefined>();
  const chosen: number[] = [];
  for (const { id } of [...newestFirst].reverse()) {
    const taken = chosen.slice(-NEIGHBORS);
    let index = [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % CARD_COLORS.length;
    while (taken.includes(index)) index = (index + 1) % CARD_COLORS.length;
    chosen.push(index);
    colors.set(id, CARD_COLORS[index]);
  }
  return colors;
}
