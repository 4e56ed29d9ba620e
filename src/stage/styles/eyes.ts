import type { Face } from '../../show/pumpkin';
import { cut, type Outline, oval } from '../outline';

/** The eye on the viewer's right, around its own center. The other is its mirror image. */
export interface EyeStyle {
  name: string;
  outline: Outline;
  brow: Outline;
  /** Where it rests, and its radii. */
  pupil: { x: number; y: number; width: number; height: number };
  /** The height of the lid's edge when open and when shut, and its slope toward the temple. */
  lid: { open: number; shut: number; slope: number };
}

export const EYE_STYLES: Record<Face['eyeStyle'], EyeStyle> = {
  classic: {
    name: 'Classic',
    outline: cut([3, -31, 5], [29, 19, -2.5], [-26, 21, 4]),
    brow: [],
    pupil: { x: -1, y: 2, width: 10.5, height: 11.5 },
    lid: { open: -19, shut: 28, slope: 0 },
  },
  jolly: {
    name: 'Jolly',
    outline: cut([-25, 19, 5], [-15, -17, 7], [16, -17, 5], [27, 19, -7]),
    brow: cut([-17, -33, 9], [24, -29, -4]),
    pupil: { x: -1, y: -1, width: 10, height: 11 },
    lid: { open: -17, shut: 26, slope: 0 },
  },
  round: {
    name: 'Round',
    outline: oval(24, 26),
    brow: cut([-16, -38, 7.5], [22, -31, -2.5]),
    pupil: { x: -3, y: 1, width: 11.5, height: 12.5 },
    lid: { open: -19, shut: 27, slope: 0.05 },
  },
  lashes: {
    name: 'Lashes',
    outline: cut(
      [-26, 15, 10],
      [3, -21, -1],
      [13, -33, 1],
      [12, -20, -1.5],
      [27, -28, 1.5],
      [21, -15, -1.5],
      [38, -17, 3],
      [27, -4, 6],
      [8, 19, 3.5],
    ),
    brow: [],
    pupil: { x: 0, y: 2, width: 11, height: 12 },
    lid: { open: -11, shut: 23, slope: -0.08 },
  },
  sleepy: {
    name: 'Sleepy',
    outline: cut([-25, -4, 17], [28, 2, 5], [12, 20, 3], [-12, 19, 5]),
    brow: cut([-18, -35, 1], [27, -20, 4]),
    pupil: { x: 0, y: 3, width: 10, height: 10.5 },
    lid: { open: -3, shut: 24, slope: 0.1 },
  },
  haunted: {
    name: 'Haunted',
    outline: cut([-14, -32, -2], [17, -7, 7], [20, 20, 6], [-13, 20, 9]),
    brow: cut([-4, -42, -3], [31, -16, 7]),
    pupil: { x: -1, y: 4, width: 6, height: 6.5 },
    lid: { open: -14, shut: 30, slope: 0.45 },
  },
  cat: {
    name: 'Cat',
    outline: cut([-28, 17, 16], [34, -19, 20]),
    brow: cut([-27, -9, 3], [14, -37], [34, -31, -0.5], [15, -31, -2]),
    pupil: { x: 2, y: 0, width: 5, height: 14 },
    lid: { open: -12, shut: 25, slope: -0.45 },
  },
  wicked: {
    name: 'Wicked',
    outline: cut([-31, 11, -4], [35, -32, 7], [21, 18, 6]),
    brow: cut([-33, -15, -1], [-26, -5, -2], [20, -35, 5], [-30, 2]),
    pupil: { x: 6, y: 5, width: 7.5, height: 8.5 },
    lid: { open: 0, shut: 30, slope: -0.5 },
  },
};
