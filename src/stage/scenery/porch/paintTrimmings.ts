import type { Brush } from '../brush';

const SWAG_WIDTH = 600;
const SWAG_DROP = 76;
const BULBS_PER_SWAG = 5;

const WEB_RADIUS = 210;
const WEB_SPOKES = [0.04, 0.42, 0.8, 1.17, 1.53];
const WEB_RINGS = [0.22, 0.42, 0.63, 0.85];

/** A string of lights, hung in swags along the top. */
export function paintLights(brush: Brush, width: number): void {
  const swags = Math.round(width / SWAG_WIDTH);
  const span = width / swags;
  for (let swag = 0; swag < swags; swag++) {
    brush.stroke(`M${swag * span} 0 q${span / 2} ${2 * SWAG_DROP} ${span} 0`, 3.5, '#030410');
    for (let bulb = 0; bulb < BULBS_PER_SWAG; bulb++) {
      const along = (bulb + 0.5) / BULBS_PER_SWAG;
      const x = (swag + along) * span;
      const y = 4 * SWAG_DROP * along * (1 - along);
      brush.oval([x, y + 25], [64, 64], { 0: '#FFB648A0', 30: '#FF9A3038', 100: '#FF8A1E00' });
      brush.oval([x, y + 25], [10, 13], { 30: '#FFF8DC', 100: '#FFC45C' });
      brush.box(x - 5, y, 10, 14, '#0A0812');
    }
  }
}

/** A cobweb across the top right corner. */
export function paintCobweb(brush: Brush, width: number): void {
  const point = (angle: number, share: number) =>
    `${width - share * WEB_RADIUS * Math.cos(angle)} ${share * WEB_RADIUS * Math.sin(angle)}`;
  const spokes = WEB_SPOKES.map((angle) => `M${width} 0 L${point(angle, 1)}`);
  const rings = WEB_RINGS.flatMap((share) =>
    WEB_SPOKES.map((angle, spoke) =>
      spoke === 0
        ? `M${point(angle, share)}`
        : `Q${point(angle - 0.19, 0.86 * share)} ${point(angle, share)}`,
    ),
  );
  brush.stroke([...spokes, ...rings].join(' '), 1.6, '#C5CEFF50');
}

const SPIDER_LEGS =
  'M14 -8 Q38 -38 50 -10 M18 0 Q46 -16 56 12 M18 8 Q44 4 48 34 M12 16 Q32 22 32 46';

/** A spider on its thread, which hangs from the top. */
export function paintSpider(brush: Brush, x: number, y: number): void {
  brush.stroke(`M${x} 0 V${y}`, 1.6, '#C5CEFF70');
  for (const side of [1, -1]) {
    brush.at([x, y], [side, 1], () => brush.stroke(SPIDER_LEGS, 4.5, '#07081A'));
  }
  brush.oval([x, y], [25, 27], { 60: '#07081A', 100: '#262448' });
  for (const side of [1, -1]) {
    brush.oval([x + 9 * side, y + 4], [7, 8], '#F4EFE1');
    brush.oval([x + 9 * side + 2, y + 7], [3.2, 3.6], '#07081A');
  }
}
