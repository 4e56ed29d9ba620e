import { chance } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import { paintGourd } from '../paintProps';
import type { Setting } from '../setting';

const FIELD_ROWS = 5;

const VINE_LEAF =
  'M0 0 C-14 14 -40 10 -44 -8 C-58 -16 -56 -36 -40 -40 C-44 -60 -28 -68 -17 -60 Q-12 -78 0 -88 ' +
  'Q12 -78 17 -60 C28 -68 44 -60 40 -40 C56 -36 58 -16 44 -8 C40 10 14 14 0 0';
const VEINS = 'M0 0 V-72 M0 -4 L-30 -50 M0 -4 L30 -50 M0 -2 L-42 -20 M0 -2 L42 -20';
const TENDRIL = 'M0 0 C10 -40 44 -34 42 -58 C40 -74 20 -70 25 -56 C31 -42 62 -56 60 -80';
const LEAF_PITCH = 84;

// A stalk of corn is 400 high.
const CORN_LEAF = 'M0 0 Q36 -74 112 -6 Q44 -46 0 16Z';
const TASSEL = 'M0 -370 V-420 M0 -380 Q-8 -404 -22 -410 M0 -380 Q8 -404 22 -408';

/** A runner from the origin to the right, with a leaf on each side in turn. */
export function paintVine(brush: Brush, leaves: number, seed: number): void {
  const waves = `t${LEAF_PITCH} 0 `.repeat(leaves - 1);
  brush.stroke(`M0 0 q${LEAF_PITCH / 2} -22 ${LEAF_PITCH} 0 ${waves}`, 6, '#38481E');
  for (let leaf = 0; leaf < leaves; leaf++) {
    const size = 0.55 + 0.45 * chance(seed, leaf);
    brush.at([LEAF_PITCH * leaf, 0], [size, 0.8 * size], () => {
      if (leaf % 3 === 1) brush.at([40, 0], [1, 1], () => brush.stroke(TENDRIL, 3.5, '#66782E'));
      brush.canvas.rotate((leaf % 2) * 150 + 80 * chance(seed + 1, leaf) - 30, 0, 0);
      brush.fill(VINE_LEAF, '#08040C90', 6);
      brush.fill(VINE_LEAF, downward(-88, 10, { 0: '#566C2C', 100: '#1A2C1A' }));
      brush.stroke(VEINS, 2, '#9CA85060');
    });
  }
}

/** Rows of pumpkins, back to the horizon. */
export function paintField(brush: Brush, { width, horizonY, floorY }: Setting): void {
  const top = horizonY + 30;
  const depth = floorY - top;
  brush.box(0, top, width, depth + 1, downward(top, floorY, { 0: '#4A2238', 100: '#24141C' }));
  for (let row = 1; row <= FIELD_ROWS; row++) {
    const nearness = (row / FIELD_ROWS) ** 1.6;
    const y = top + 0.92 * depth * nearness;
    const size = 14 + 0.3 * depth * nearness;
    for (let place = 0; place * 2.4 * size < width; place++) {
      const x = 2.4 * size * (place + 0.7 * chance(80 + row, place));
      brush.oval([x + 0.7 * size, y - 0.1 * size], [1.3 * size, 0.24 * size], '#1E2220');
      paintGourd(brush, [x, y], size * (0.7 + 0.5 * chance(90 + row, place)));
    }
  }
  brush.box(0, top, width, depth, downward(top, floorY, { 0: '#6A2C48B0', 100: '#24102050' }));
}

/** A few dry stalks that stand on the origin and thin out to the right. */
export function paintCorn(brush: Brush, seed: number): void {
  const ink = downward(-420, 0, { 0: '#8A5A2A', 45: '#3E2420', 100: '#1A0E16' });
  for (let stalk = 3; stalk >= 0; stalk--) {
    const size = 1 - 0.13 * stalk;
    brush.at([38 * stalk, 0], [size, size], () => {
      brush.canvas.rotate(9 * chance(seed, stalk) - 2, 0, 0);
      brush.stroke('M0 0 V-372', 7, ink);
      brush.stroke(TASSEL, 3.5, ink);
      for (let leaf = 0; leaf < 7; leaf++) {
        const reach = (leaf % 2 === 0 ? 1 : -1) * (0.9 - 0.06 * leaf);
        const droop = 0.7 + 0.6 * chance(seed + stalk, leaf);
        const color = leaf > 3 ? '#5E3A22' : '#301A1C';
        brush.at([0, -70 - 44 * leaf], [reach, droop], () => brush.fill(CORN_LEAF, color));
      }
    });
  }
}
