import type { SkPaint, SkPath } from '@shopify/react-native-skia';

import { drawCandle, drawEyeballs, drawLids, drawTongue } from './drawInside';
import { type FaceCanvas, trace } from './faceCanvas';
import { mirror } from './outline';
import { setBlur } from './setBlur';
import { type ShapedEye, shapeEye } from './shapeEye';
import { type ShapedMouth, shapeMouth } from './shapeMouth';
import { INTERSECT, MODULATE, TRIANGLE_STRIP } from './skia';
import type { NoseStyle } from './styles/noses';
import { type Hole, wallsOf } from './walls';
import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';

// Blur radii: light in the air around the face, and light soaking through the rind beside a cut.
const HALO_BLUR = 12;
const RIM_BLUR = 2.6;

/** Pumpkins are seen from a little above, which shows the floor of each cut. */
const VIEW_SHIFT_Y = -5.5;

/** As a head turns, the inside of the rind lags behind the skin. */
const TURN_SHIFT_X = -2.5;

/** A mouth open this far shows the rind's whole thickness. */
const FULL_DEPTH_FROM = 38;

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

function drawWalls({ skia, canvas, facePaint }: FaceCanvas, holes: Hole[], pose: Pose, gaze: Gaze) {
  'worklet';
  const shift = { x: TURN_SHIFT_X * gaze.x, y: VIEW_SHIFT_Y - gaze.y };
  const walls = wallsOf(holes, { shift, shades: facePaint.shades, warmth: 0.02 * pose.flare });
  const strip = skia.MakeVertices(TRIANGLE_STRIP, walls.positions, walls.textures, walls.colors);
  canvas.drawVertices(strip, MODULATE, facePaint.paints.wall);
  strip.dispose();
}

function holesOf(eye: ShapedEye, nose: NoseStyle, mouth: ShapedMouth): Hole[] {
  'worklet';
  return [
    { outline: eye.outline, depth: 0.9 },
    { outline: mirror(eye.outline), depth: 0.9 },
    { outline: eye.brow, depth: 0.3 },
    { outline: mirror(eye.brow), depth: 0.3 },
    { outline: mouth.outline, depth: Math.min(1, (mouth.bottom - mouth.top) / FULL_DEPTH_FROM) },
  ].concat(nose.outlines.map((outline) => ({ outline, depth: 0.75 })));
}

/** Draws one face around the canvas's origin, from the back of the pumpkin to its skin. */
export function drawFace(faceCanvas: FaceCanvas, pose: Pose, gaze: Gaze, glow: number): void {
  'worklet';
  const { canvas, facePaint } = faceCanvas;
  const { halo, rim, skin } = facePaint.paints;
  const eye = shapeEye(facePaint.eye, pose);
  const mouth = shapeMouth(facePaint.mouth, pose.mouth);
  const holes = holesOf(eye, facePaint.nose, mouth);
  const carving = trace(
    faceCanvas,
    holes.map(({ outline }) => outline),
  );

  if (glow > 0) {
    const strength = 0.86 + 0.14 * pose.flare;
    drawBlurred(faceCanvas, carving, halo, HALO_BLUR * glow, strength * glow);
    drawBlurred(faceCanvas, carving, rim, RIM_BLUR * glow, 0.8 * strength);
  }
  canvas.save();
  canvas.clipPath(carving, INTERSECT, true);
  drawCandle(faceCanvas, pose);
  drawEyeballs(faceCanvas, eye, gaze);
  drawLids(faceCanvas, eye);
  drawTongue(faceCanvas, mouth, pose.mouth.tongue);
  drawWalls(faceCanvas, holes, pose, gaze);
  canvas.restore();
  canvas.drawPath(carving, skin);
  carving.dispose();
}
