import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { PUMPKIN } from './paintPumpkin';
import type { Posture } from './posture';
import type { Pose } from '../../choreography/pose';
import { drawBall } from '../drawBall';
import type { Brush, Stops } from '../scenery/brush';
import type { Seat } from '../scenery/seating';

/** What a pumpkin casts on the ground: its shadow and its face's light, each on a circle of radius 1. */
export interface Ground {
  seat: Seat;
  shadow: SkPaint;
  spill: SkPaint;
}

export const SHADOW: Stops = { 55: '#050208E8', 100: '#05020800' };

export const spillOf = (color: string): Stops => ({ 0: `${color}D0`, 100: `${color}00` });

/** A shadow would be gone under a pumpkin this high. */
const SHADOW_REACH = 90;

function spillDepth({ width, groundInFront }: Seat): number {
  'worklet';
  return Math.min(0.17 * width, 0.62 * groundInFront);
}

/** The wide, faint part of the shadow and the light holds still. Only their hearts move. */
export function paintGround(brush: Brush, seat: Seat, glowColor: string): void {
  const { x, y, width } = seat;
  const depth = spillDepth(seat);
  brush.oval([x, y - 0.025 * width], [0.56 * width, 0.11 * width], {
    45: '#050208A0',
    100: '#05020800',
  });
  brush.oval([x, y + 0.7 * depth], [0.6 * width, depth], {
    0: `${glowColor}58`,
    45: `${glowColor}3C`,
    100: `${glowColor}00`,
  });
}

export function drawShadow(canvas: SkCanvas, { seat, shadow }: Ground, posture: Posture): void {
  'worklet';
  const nearness = 1 - posture.height / SHADOW_REACH;
  const size = seat.width * (0.5 + 0.5 * nearness);
  const x = seat.x + (posture.x * seat.width) / PUMPKIN.width;
  shadow.setAlphaf(nearness);
  drawBall(canvas, shadow, x, seat.y - 0.012 * size, 0.45 * size * posture.scaleX, 0.056 * size);
}

/** The light on the ground swings with the face, and floods out as the mouth opens. */
export function drawSpill(
  canvas: SkCanvas,
  { seat, spill }: Ground,
  pose: Pose,
  posture: Posture,
): void {
  'worklet';
  const open = Math.max(pose.mouth.openness, pose.gape);
  const reach = seat.width * (0.3 + 0.1 * open);
  const depth = spillDepth(seat);
  const aside = posture.x / PUMPKIN.width + 0.12 * pose.turn - 0.02 * pose.flameLean;
  spill.setAlphaf(Math.min(1, 0.18 + 0.08 * pose.flare + 0.5 * open) * Math.max(0, 1 - pose.dim));
  drawBall(canvas, spill, seat.x + aside * seat.width, seat.y + 0.7 * depth, reach, 0.65 * depth);
}
