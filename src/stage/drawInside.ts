import { drawBall } from './drawBall';
import { type FaceCanvas, trace } from './faceCanvas';
import { type Head, onHead } from './head';
import { LID_RADIUS, type ShapedEye } from './shapeEye';
import type { ShapedMouth } from './shapeMouth';
import type { Pose } from '../choreography/pose';

// `swell` is the share by which each grows as the candle flares.
const CANDLE = { y: 64, reach: 150, swell: 0.16, drift: 5 };
const FLAME = { width: 12, height: 23, swell: 0.2, slant: 0.14 };

const EYEBALL_RADIUS = 29;
const LASH_WIDTH = 1.5;
const LASH_ALPHA = 0.9;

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

export function drawEye(faceCanvas: FaceCanvas, { center, pupil, lid, shut }: ShapedEye): void {
  'worklet';
  const { canvas } = faceCanvas;
  const { paints } = faceCanvas.facePaint;
  const { x, y, width, height } = pupil;
  drawBall(canvas, paints.eyeball, center.x, center.y, EYEBALL_RADIUS, EYEBALL_RADIUS);
  // A shut eye is a plain slit of light, which reads from across a street.
  if (shut >= 1) return;
  drawBall(canvas, paints.iris, x, y, width, height);
  drawBall(canvas, paints.pupil, x, y - 0.07 * height, 0.68 * width, 0.72 * height);
  canvas.drawCircle(x - 0.34 * width, y - 0.36 * height, 0.25 * width * (1 - shut), paints.glint);

  // The lash line is a dark copy of the lid, showing just below it.
  const path = trace(faceCanvas, [lid]);
  const fading = 1 - shut ** 4;
  paints.lash.setAlphaf(LASH_ALPHA * fading ** 4);
  paints.lid.setAlphaf(fading);
  canvas.save();
  canvas.translate(center.x, center.y + LASH_WIDTH);
  canvas.scale(LID_RADIUS, LID_RADIUS);
  canvas.drawPath(path, paints.lash);
  canvas.translate(0, -LASH_WIDTH / LID_RADIUS);
  canvas.drawPath(path, paints.lid);
  canvas.restore();
  path.dispose();
}

export function drawTongue(
  { canvas, facePaint }: FaceCanvas,
  head: Head,
  mouth: ShapedMouth,
  raised: number,
): void {
  'worklet';
  const width = TONGUE.width * mouth.halfWidth * head.scaleX;
  const length = TONGUE.length * raised * (mouth.bottom - mouth.top) * head.scaleY;
  const root = onHead(head, 0, mouth.bottom);
  if (length > 1) drawBall(canvas, facePaint.paints.tongue, root.x, root.y, width, length);
}
