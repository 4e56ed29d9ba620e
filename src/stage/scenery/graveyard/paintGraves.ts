import { chance } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import type { Setting } from '../setting';

const RIP =
  'M-32 -96 V-130 H-23 A9 9 0 0 1 -23 -112 H-32 M-24 -112 L-14 -96 M0 -96 V-130 ' +
  'M15 -96 V-130 H24 A9 9 0 0 1 24 -111 H15 M-28 -74 H28 M-18 -60 H18';

/** Each stands on the origin. */
const STONES = [
  {
    outline: 'M-42 0 V-28 H-17 V-158 H-60 V-192 H-17 V-238 H17 V-192 H60 V-158 H17 V-28 H42 V0Z',
    carving: 'M0 -222 V-60 M-44 -175 H44',
  },
  { outline: 'M-56 0 V-128 A56 56 0 0 1 56 -128 V0Z', carving: RIP },
  {
    outline: 'M-48 0 V-126 Q-48 -176 0 -208 Q48 -176 48 -126 V0Z',
    carving: 'M0 -164 V-102 M-19 -142 H19 M-24 -78 H24 M-16 -64 H16',
  },
  { outline: 'M-62 0 V-140 H-46 A46 50 0 0 1 46 -140 H62 V0Z', carving: RIP },
] as const;
const CRACK = 'M34 -196 L24 -166 L36 -152 L28 -138 M24 -166 L12 -160';
const STONE_PITCH = 170;

const IRON = '#061018';
const PICKET_PITCH = 36;
const PICKETS_PER_PANEL = 10;
const SPEAR = 'M0 -24 L8 -5 L0 2 L-8 -5Z';

/** A stone's bare shape, for those that are far away. */
export const stoneOutline = (seed: number) => (STONES[seed % STONES.length] ?? STONES[0]).outline;

function paintStone(brush: Brush, seed: number) {
  const { outline, carving } = STONES[seed % STONES.length] ?? STONES[0];
  brush.canvas.rotate(14 * (chance(41, seed) - 0.5), 0, 0);
  // Its thickness shows on the side toward the moon.
  brush.at([8, -3], [1, 1], () =>
    brush.fill(outline, downward(-220, 0, { 0: '#A4CCC4', 100: '#2C4850' })),
  );
  brush.fill(outline, {
    from: [40, -220],
    to: [-30, 0],
    stops: { 0: '#587882', 55: '#324A58', 100: '#152430' },
  });
  brush.within(outline, () => {
    for (let patch = 0; patch < 9; patch++) {
      const x = 120 * (chance(42 + patch, seed) - 0.5);
      const y = -210 * chance(52 + patch, seed) ** 2;
      brush.oval([x, y], [30, 20], { 20: '#3C683C70', 100: '#3C683C00' });
    }
    brush.at([1.2, 1.6], [1, 1], () => brush.stroke(carving, 4.5, '#9CC4C050'));
    brush.stroke(carving, 4.5, '#101E2A');
    brush.stroke(CRACK, 1.8, '#101E2AC0');
  });
}

/** A crooked row of headstones, tallest at the sides, where no pumpkin hides them. */
export function paintGraves(brush: Brush, { width, horizonY, floorY }: Setting): void {
  const scale = (floorY - horizonY) / 210;
  const count = Math.round(width / (STONE_PITCH * scale));
  for (let stone = 0; stone < count; stone++) {
    const across = (stone + 0.5) / count;
    const size = scale * (0.8 + 2.6 * (across - 0.5) ** 2);
    brush.at([width * across, floorY + 12], [size, size], () => paintStone(brush, stone));
  }
}

/** Iron railings, whose tops dip between their posts. */
export function paintFence(brush: Brush, { width, horizonY, floorY }: Setting): void {
  for (let picket = 0; picket * PICKET_PITCH <= width; picket++) {
    const x = picket * PICKET_PITCH;
    const along = (picket % PICKETS_PER_PANEL) / PICKETS_PER_PANEL;
    const top = horizonY - 26 + 44 * Math.sin(Math.PI * along);
    const size = along === 0 ? 1.9 : 1;
    brush.stroke(`M${x} ${floorY} V${top}`, 5 * size, IRON);
    brush.at([x, top], [size, size], () => brush.fill(SPEAR, IRON));
    brush.stroke(`M${x + PICKET_PITCH / 2} ${horizonY + 46} a14 14 0 1 0 0.1 0`, 3, IRON);
  }
  brush.stroke(`M0 ${horizonY + 44} H${width} M0 ${horizonY + 76} H${width}`, 5, IRON);
}
