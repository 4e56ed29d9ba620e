import { type Brush, downward } from './brush';
import type { Step } from './seating';
import { chance } from '../../lib/curves';

/** A gourd's lit and shaded skin. */
export const GOURDS = {
  orange: ['#C2601A', '#4A1806'],
  cream: ['#B8A888', '#40322E'],
  green: ['#55703A', '#131F14'],
} as const;

/** From the far side to the near, on a gourd 100 wide. */
const GOURD_RIBS = [-30, 30, -16, 16, 0];

const CANDLES = [
  { x: 0, y: -8, height: 112 },
  { x: -46, y: 0, height: 70 },
  { x: 40, y: 8, height: 46 },
];
const FLAME = 'M0 -44 Q13 -22 9 -13 Q0 1 -9 -13 Q-13 -22 0 -44';
const MELTED_WAX =
  'M-19 0 Q0 -8 19 0 V18 Q15 25 12 17 Q9 8 5 16 V30 Q0 37 -4 30 V14 Q-8 6 -12 16 Q-16 26 -19 16Z';

const LEAF =
  'M0 -20 L5 -9 L12 -13 L10 -3 L20 -4 L13 6 L15 11 L2 10 L1 20 H-1 L-2 10 L-15 11 L-13 6 L-20 -4 L-10 -3 L-12 -13 L-5 -9Z';
const LEAF_COLORS = ['#8A3C1A', '#9A6220', '#6C261C'] as const;
const FLOOR_PER_LEAF = 34_000;

/** A small uncarved pumpkin that stands at (x, y). */
export function paintGourd(
  brush: Brush,
  [x, y]: [number, number],
  width: number,
  [lit, shaded]: readonly [string, string] = GOURDS.orange,
): void {
  brush.at([x, y], [width / 100, width / 100], () => {
    brush.oval([0, -3], [66, 14], { 40: '#050208C0', 100: '#05020800' });
    for (const rib of GOURD_RIBS) {
      const height = 37 - Math.abs(rib) / 6;
      brush.fill(`M${rib} ${-36 - height} a20 ${height} 0 1 0 0.1 0`, {
        center: [1.15 * rib + 3, -52],
        radius: 58,
        stops: { 10: lit, 100: shaded },
      });
      brush.stroke(`M${rib} ${-36 - height} a20 ${height} 0 1 0 0.1 0`, 1.2, `${shaded}90`);
    }
    brush.fill('M-9 -69 Q-3 -76 -3 -84 L7 -90 Q5 -76 10 -69 Q0 -65 -9 -69', '#3E4220');
  });
}

/** Three lit candles that stand around (x, y). */
export function paintCandles(brush: Brush, [x, y]: [number, number], scale: number): void {
  brush.at([x, y], [scale, Math.abs(scale)], () => {
    brush.oval([0, 4], [190, 48], { 0: '#FF9A3060', 100: '#FF8A1E00' });
    for (const candle of CANDLES) {
      brush.at([candle.x, candle.y - candle.height], [1, 1], () => {
        brush.oval([0, candle.height], [32, 10], { 40: '#05020890', 100: '#05020800' });
        brush.fill(
          `M-18 0 H18 V${candle.height} q-18 9 -36 0Z`,
          downward(0, candle.height, { 0: '#F5C47C', 45: '#B07C50', 100: '#5A3C34' }),
        );
        brush.fill(MELTED_WAX, '#FFE0A4');
        brush.oval([0, -22], [74, 84], { 0: '#FFB64890', 35: '#FF9A3030', 100: '#FF8A1E00' });
        brush.fill(FLAME, downward(-44, -4, { 0: '#FFA838', 60: '#FFF8DC' }));
        brush.stroke('M0 -2 V-11', 2, '#3A2010');
      });
    }
  });
}

/** A maple leaf at the origin. Each seed has its own color and turn. */
export function paintLeaf(brush: Brush, seed: number): void {
  brush.canvas.rotate(360 * chance(33, seed), 0, 0);
  brush.fill(LEAF, '#08040CB0', 3);
  brush.fill(LEAF, LEAF_COLORS[seed % LEAF_COLORS.length] ?? LEAF_COLORS[0]);
  brush.stroke('M0 10 V-14 M0 8 L14 -1 M0 8 L-14 -1', 0.8, '#2A0E0890');
}

export function paintFallenLeaves(brush: Brush, width: number, { backY, frontY }: Step): void {
  const depth = frontY - backY;
  const leaves = Math.ceil((width * depth) / FLOOR_PER_LEAF);
  for (let leaf = 0; leaf < leaves; leaf++) {
    const seed = Math.round(backY) + leaf;
    const nearness = 0.25 + 0.6 * chance(31, seed);
    const size = 1.1 + (nearness * depth) / 220;
    const x = (width * (leaf + chance(32, seed))) / leaves;
    brush.at([x, backY + nearness * depth], [size, 0.5 * size], () => paintLeaf(brush, seed));
  }
}
