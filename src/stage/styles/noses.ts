import type { Face } from '../../show/pumpkin';
import { cut, mirror, type Outline, oval } from '../outline';

/** Holes around the middle of the face. */
export interface NoseStyle {
  name: string;
  outlines: Outline[];
}

const pair = (nostril: Outline) => [nostril, mirror(nostril)];

export const NOSE_STYLES: Record<Face['noseStyle'], NoseStyle> = {
  classic: { name: 'Classic', outlines: [cut([0, -13, 1.5], [13, 9, -1.5], [-13, 9, 1.5])] },
  button: { name: 'Button', outlines: [oval(10.5, 8)] },
  heart: { name: 'Heart', outlines: [cut([0, -5, 5], [11, -4, 2.5], [0, 10, 2.5], [-11, -4, 5])] },
  slits: { name: 'Slits', outlines: pair(cut([13, -7, 4], [3, 10, 3])) },
  skull: { name: 'Skull', outlines: pair(cut([2, -13, 2], [13, 7, 3], [2, 7])) },
  none: { name: 'None', outlines: [] },
};
