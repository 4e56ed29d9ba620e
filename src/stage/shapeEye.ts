import type { Outline, Point } from './outline';
import type { Pose } from '../choreography/pose';
import { mix } from '../lib/curves';
import type { EyeStyle } from './styles/eyes';

const EYE_CENTER: Point = { x: 43, y: -36 };

/** A lid's edge arches when it is up and sags when it is down, as it would over a ball. */
const LID_CURVE = 0.0007;

export const LID_RADIUS = 36;

/** The half-width of the cheek that pushes up into a squinting eye. */
const CHEEK_REACH = 34;

/** The eye on the viewer's right, in its place on the face. */
export interface ShapedEye {
  center: Point;
  outline: Outline;
  brow: Outline;
  /** The part of the outline that the lid covers, from the center in units of `LID_RADIUS`. */
  lid: Outline;
  /** Where the pupil is when it looks straight ahead. */
  pupil: Point;
}

export function shapeEye(style: EyeStyle, { blink, lift, squint }: Pose): ShapedEye {
  'worklet';
  const centerX = EYE_CENTER.x;
  const centerY = EYE_CENTER.y - 4 * lift - squint + 4 * blink;
  const tallness = (1 + 0.12 * lift - 0.1 * squint) * (1 - 0.45 * blink);
  const cheek = 0.35 * squint;
  const lidY = tallness * mix(style.lid.open - 4 * lift, style.lid.shut, blink);
  const lidSlope = style.lid.slope * tallness;
  const browY = EYE_CENTER.y - 11 * lift + 3 * squint + 4 * blink;

  const outline = style.outline.map(({ x, y }) => {
    const pushed = y > 0 ? cheek * (1 - (x * x) / (CHEEK_REACH * CHEEK_REACH)) : 0;
    return { x: centerX + x, y: centerY + y * (1 - pushed) * tallness };
  });
  const lid = outline.map((point) => {
    const x = point.x - centerX;
    const edge = lidY + x * (lidSlope - LID_CURVE * lidY * x);
    return { x: x / LID_RADIUS, y: Math.min(point.y - centerY, edge) / LID_RADIUS };
  });
  return {
    center: { x: centerX, y: centerY },
    outline,
    lid,
    brow: style.brow.map(({ x, y }) => ({ x: centerX + x, y: browY + y })),
    pupil: { x: centerX + style.pupil.x, y: centerY + style.pupil.y * tallness - squint },
  };
}
