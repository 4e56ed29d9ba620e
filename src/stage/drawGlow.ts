import type { SkPath } from '@shopify/react-native-skia';

import type { FaceCanvas } from './faceCanvas';
import { FACE_SIZE } from './outline';
import { setBlur } from './setBlur';
import { INTERSECT } from './skia';
import type { Pose } from '../choreography/pose';
import { clamp } from '../lib/curves';

/** A blur is the dearest part of a face, so there is only one, in a flat color. */
const HALO_BLUR = 7;

const RADIUS = FACE_SIZE / 2 - 1;
const ALIGN_OUTLINE = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};

/** The light around the cuts, which never passes the face's Align outline. */
export function drawGlow(faceCanvas: FaceCanvas, carving: SkPath, pose: Pose, glow: number): void {
  'worklet';
  const { skia, canvas, facePaint } = faceCanvas;
  const { halo } = facePaint.paints;
  const strength = (0.85 + 0.15 * Math.tanh(0.7 * pose.flare)) * clamp(1 - pose.dim, 0, 1);
  setBlur(skia, halo, HALO_BLUR * glow);
  halo.setAlphaf(strength);
  canvas.save();
  canvas.clipRRect(ALIGN_OUTLINE, INTERSECT, false);
  canvas.drawPath(carving, halo);
  canvas.restore();
}
