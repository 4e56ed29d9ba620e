import { block, lip, type LipPoint, type Profile, spike } from './lips';
import type { Face } from '../../show/pumpkin';

export interface MouthStyle {
  name: string;
  halfWidth: number;
  /** How far the corners turn up. Below 0 it frowns. */
  grin: number;
  upper: LipPoint[];
  lower: LipPoint[];
}

const ZIGZAG: Profile = [
  [-1, 0],
  [-0.8, 3],
  [-0.66, -4],
  [-0.5, 6],
  [-0.34, -5],
  [-0.17, 7],
  [0, -5],
  [0.17, 7],
  [0.34, -5],
  [0.5, 6],
  [0.66, -4],
  [0.8, 3],
  [1, 0],
];

const WAVES: Profile = Array.from({ length: 29 }, (_, step) => {
  const across = step / 14 - 1;
  return [across, 3.2 * Math.cos(3.5 * Math.PI * across)];
});

const STITCHES = [-0.72, -0.37, 0, 0.37, 0.72].map((place) => spike(place, 0.12, -11));

export const MOUTH_STYLES: Record<Face['mouthStyle'], MouthStyle> = {
  classic: {
    name: 'Classic',
    halfWidth: 82,
    grin: 30,
    upper: lip([block(-0.33, 0.25, 14), block(0.33, 0.25, 14)]),
    lower: lip([block(0, 0.27, 13)]),
  },
  sweet: {
    name: 'Sweet',
    halfWidth: 68,
    grin: 26,
    upper: lip([block(0.24, 0.26, 12)]),
    lower: lip([]),
  },
  goofy: {
    name: 'Goofy',
    halfWidth: 76,
    grin: 27,
    upper: lip([block(-0.145, 0.25, 18), block(0.145, 0.25, 17)]),
    lower: lip([]),
  },
  wobbly: {
    name: 'Wobbly',
    halfWidth: 70,
    grin: -14,
    upper: lip([], WAVES),
    lower: lip([], WAVES),
  },
  stitched: {
    name: 'Stitched',
    halfWidth: 82,
    grin: 22,
    upper: lip(STITCHES),
    lower: lip(STITCHES),
  },
  fangs: {
    name: 'Fangs',
    halfWidth: 78,
    grin: 28,
    upper: lip([spike(-0.42, 0.27, 29), spike(0.42, 0.27, 29)]),
    lower: lip([spike(-0.16, 0.16, 10), spike(0.16, 0.16, 10)]),
  },
  jagged: {
    name: 'Jagged',
    halfWidth: 86,
    grin: 36,
    upper: lip(
      [-0.5, -0.17, 0.17, 0.5].map((place) => spike(place, 0.31, 7)),
      ZIGZAG,
    ),
    lower: lip(
      [-0.34, 0, 0.34].map((place) => spike(place, 0.31, 6)),
      ZIGZAG,
    ),
  },
  beast: {
    name: 'Beast',
    halfWidth: 84,
    grin: 17,
    upper: lip([-0.72, -0.24, 0, 0.24, 0.72].map((place) => spike(place, 0.22, 14))),
    lower: lip([
      spike(-0.5, 0.26, 22),
      spike(-0.12, 0.2, 11),
      spike(0.12, 0.2, 11),
      spike(0.5, 0.26, 22),
    ]),
  },
};
