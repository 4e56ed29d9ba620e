import type { SkRect } from '@shopify/react-native-skia';

import { chance } from '../../../lib/curves';
import { type Brush, downward } from '../brush';
import type { Step } from '../seating';

const BALE_WIDTH = 440;
const CORNER = 22;

/** Loose stalks that lie nearly flat, one in about this much of the area. */
export function paintStraw(brush: Brush, area: SkRect, areaPerStalk: number, color: string): void {
  const seed = Math.round(area.x + area.y + areaPerStalk);
  const length = Math.ceil((area.width * area.height) / areaPerStalk);
  const stalks = Array.from({ length }, (_, stalk) => {
    const x = Math.round(area.x + area.width * chance(seed, stalk));
    const y = Math.round(area.y + area.height * chance(seed + 1, stalk));
    const reach = Math.round(10 + 18 * chance(seed + 2, stalk));
    const rise = Math.round(22 * (chance(seed + 3, stalk) - 0.5));
    return `M${x - reach} ${y} q${reach} -3 ${2 * reach} ${rise}`;
  });
  brush.stroke(stalks.join(''), 1.8, color);
}

/** A row of bales whose tops are the step, and which stand at `bottom`. */
export function paintBales(brush: Brush, width: number, step: Step, bottom: number, row: number) {
  const { backY, frontY } = step;
  const edge = Math.round((100 * (frontY - backY)) / (bottom - backY));
  const shades = { 0: '#4A2E1C', [edge - 3]: '#94682C', [edge + 5]: '#5C3C1C', 100: '#26160F' };
  brush.box(0, backY + CORNER, width, bottom - backY, '#140A0C');

  for (let x = -BALE_WIDTH * (0.27 + (row % 2) / 2); x < width; x += BALE_WIDTH) {
    const [left, right] = [x + 2, x + BALE_WIDTH - 2];
    brush.fill(
      `M${left} ${bottom + CORNER} V${backY + CORNER} Q${left} ${backY} ${left + CORNER} ${backY} ` +
        `H${right - CORNER} Q${right} ${backY} ${right} ${backY + CORNER} V${bottom + CORNER}Z`,
      downward(backY, bottom, shades),
    );
    const across = { x: left + 10, width: right - left - 20 };
    const whole = { ...across, y: backY, height: bottom - backY };
    paintStraw(brush, whole, 380, '#1E100A60');
    paintStraw(brush, whole, 520, '#C8943C48');
    paintStraw(brush, { ...across, y: frontY - 26, height: 36 }, 260, '#E0B05880');
    for (const share of [0.26, 0.74]) {
      const twine = `M${x + share * BALE_WIDTH} ${backY + 2} l5 ${frontY - backY} V${bottom}`;
      brush.stroke(twine, 12, '#1E100A60', 3);
      brush.stroke(twine, 4, '#5A2418');
    }
  }
}
