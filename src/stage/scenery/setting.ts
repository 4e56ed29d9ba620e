import { SCENE_SIZES, type Seating } from './seating';
import { clamp } from '../../lib/curves';
import type { Aspect } from '../../show/render';
import type { Size } from '../layout';
import type { Point } from '../outline';

/** The measures that every place is painted to. */
export interface Setting extends Size, Seating {
  /** A tall picture has room for things overhead. */
  isTall: boolean;
  horizonY: number;
  /** Where the top step meets the distance. */
  floorY: number;
  moon: Point & { radius: number };
}

/** `titleBottom` keeps the moon from behind a title, unless there is room beside it. */
export function settingFor(aspect: Aspect, seating: Seating, titleBottom = 0): Setting {
  const size = SCENE_SIZES[aspect];
  const isTall = aspect === 'portrait';
  const floorY = seating.steps[0]?.backY ?? 0;
  const horizonY = floorY - clamp(0.62 * seating.unit, 170, 280);
  const radius = clamp(0.23 * horizonY, 80, isTall ? 190 : 125);
  const highest = Math.max(isTall ? 300 : 120, aspect === 'landscape' ? 0 : titleBottom - 20);
  const moon = { x: size.width - 90 - radius, y: highest + radius, radius };
  return { ...size, ...seating, isTall, floorY, horizonY, moon };
}
