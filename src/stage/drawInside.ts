import { drawBall } from './drawBall';
import { type FaceCanvas, trace } from './faceCanvas';
import { LID_RADIUS, type ShapedEye } from './shapeEye';
import type { ShapedMouth } from './shapeMouth';
import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';

// `swell` is the share by which each grows as the candle flares.
const CANDLE = { y: 64, reach: 150, swell: 0.16, drift: 5 };
const FLAME = { width: 12, height: 23, swell: 0.2, slant: 0.14 };

const EYEBALL_RADIUS = 29;
const PUPIL_TRAVEL = { x: 9, y: 6 };
const LASH_WIDTH = 1.5;

/** As shares of the open mouth. */
const TONGUE = { width: 0.42, length: 0.8 };

export function drawCandle({ canvas, facePaint }: FaceCanvas, { flare, flameLean }: Pose): void {
  'worklet';
  const reach = CANDLE.reach * (1 + CANDLE.swell * flare);
  canvas.save();
  canvas.translate(CANDLE.drift * flameLean, CANDLE.y);
  canvas.scale(reach, reach);
  canvas.drawPaint(facePaint.paints.candlelight);
  canvas.restore();

  // The flame stretches and leans from its wick.
  const height = FLAME.height * (1 + FLAME.swell * flare);
  canvas.save();
  canvas.translate(0, CANDLE.y + FLAME.height);
  canvas.skew(-FLAME.slant * flameLean, 0);
  drawBall(canvas, facePaint.paints.flame, 0, -height, FLAME.width, height);
  canvas.restore();
}

export function drawEyeballs({ canvas, facePaint }: FaceCanvas, eye: ShapedEye, gaze: Gaze): void {
  'worklet';
  const { paints } = facePaint;
  const { width, height } = facePaint.eye.pupil;
  const y = eye.pupil.y + PUPIL_TRAVEL.y * gaze.y;
  for (const restX of [-eye.pupil.x, eye.pupil.x]) {
    const x = restX + PUPIL_TRAVEL.x * gaze.x;
    drawBall(canvas, paints.eyeball, restX, eye.pupil.y, EYEBALL_RADIUS, EYEBALL_RADIUS);
    drawBall(canvas, paints.iris, x, y, width, height);
    drawBall(canvas, paints.pupil, x, y - 0.07 * height, 0.68 * width, 0.72 * height);
    canvas.drawCircle(x - 0.34 * width, y - 0.36 * height, 0.25 * width, paints.glint);
  }
}

export function drawLids(faceCanvas: FaceCanvas, eye: ShapedEye): void {
  'worklet';
  const { canvas, facePaint } = faceCanvas;
  const lid = trace(faceCanvas, [eye.lid]);
  for (const side of [-1, 1]) {
    // The lash line is a dark copy of the lid, showing just below it.
    canvas.save();
    canvas.translate(side * eye.center.x, eye.center.y + LASH_WIDTH);
    canvas.scale(side * LID_RADIUS, LID_RADIUS);
    canvas.drawPath(lid, facePaint.paints.lash);
    canvas.translate(0, -LASH_WIDTH / LID_RADIUS);
    canvas.drawPath(lid, facePaint.paints.lid);
    canvas.restore();
  }
  lid.dispose();
}

export function drawTongue(
  { canvas, facePaint }: FaceCanvas,
  mouth: ShapedMouth,
  raised: number,
): void {
  'worklet';
  const width = TONGUE.width * mouth.halfWidth;
  const length = TONGUE.length * raised * (mouth.bottom - mouth.top);
  if (length > 1) drawBall(canvas, facePaint.paints.tongue, 0, mouth.bottom, width, length);
}
