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

/** A show keeps its color for good, so that it can be told from others with the same faces. */
export function cardColor({ id }: Show) {
  const sum = [...id].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return CARD_COLORS[sum % CARD_COLORS.length];
}
