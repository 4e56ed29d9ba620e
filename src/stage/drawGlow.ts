import type { SkPaint, SkPath } from '@shopify/react-native-skia';

import type { FaceCanvas } from './faceCanvas';
import { setBlur } from './setBlur';
import type { Pose } from '../choreography/pose';
import { clamp } from '../lib/curves';

// Blur radii: light in the air around the face, and light soaking through the rind beside a cut.
const HALO_BLUR = 12;
const RIM_BLUR = 2.6;

function drawBlurred(
  { skia, canvas }: FaceCanvas,
  path: SkPath,
  paint: SkPaint,
  radius: number,
  alpha: number,
) {
  'worklet';
  setBlur(skia, paint, radius);
  paint.setAlphaf(alpha);
  canvas.drawPath(path, paint);
}

/** The light around the cuts. Its paints fade to nothing inside the face's Align outline. */
export function drawGlow(faceCanvas: FaceCanvas, carving: SkPath, pose: Pose, glow: number): void {
  'worklet';
  const { halo, rim } = faceCanvas.facePaint.paints;
  const strength = (0.75 + 0.25 * Math.tanh(0.7 * pose.flare)) * clamp(1 - pose.dim, 0, 1);
  drawBlurred(faceCanvas, carving, halo, HALO_BLUR * glow, strength * glow);
  drawBlurred(faceCanvas, carving, rim, RIM_BLUR * glow, 0.9 * strength);
}
