import type { PathCommand, SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';
import type { Lantern } from './lantern';
import { mirror, type Outline } from './outline';
import { type ShapedEye, shapeEye } from './shapeEye';
import { type ShapedMouth, shapeMouth } from './shapeMouth';
import { INTERSECT, LINE, MODULATE, MOVE, NORMAL_BLUR, type SkiaApi, TRIANGLE_STRIP } from './skia';
import { wallsOf } from './walls';

/** What one face is drawn with. */
interface Easel {
  skia: SkiaApi;
  canvas: SkCanvas;
  lantern: Lantern;
}

// Blur radii: light in the air around the face, and light soaking through the rind beside a cut.
const HALO_BLUR = 13;
const RIM_BLUR = 3;

const CANDLE = { y: 56, reach: 150 };
const PUPIL_TRAVEL = { x: 9, y: 6 };

/** Pumpkins are seen from a little above, which shows the floor of each cut. */
const VIEW_SHIFT_Y = -3.5;

function pathOf(skia: SkiaApi, outlines: Outline[]): SkPath {
  'worklet';
  const commands: PathCommand[] = [];
  for (const outline of outlines) {
    outline.forEach(({ x, y }, index) => commands.push([index === 0 ? MOVE : LINE, x, y]));
  }
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error('Skia refused an outline');
  return path;
}

/** Stretches a paint that was made for a circle of radius 1. */
function drawBall(
  canvas: SkCanvas,
  paint: SkPaint,
  x: number,
  y: number,
  width: number,
  height: number,
) {
  'worklet';
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(width, height);
  canvas.drawCircle(0, 0, 1, paint);
  canvas.restore();
}

function drawBlurred(
  { skia, canvas }: Easel,
  path: SkPath,
  paint: SkPaint,
  radius: number,
  alpha: number,
) {
  'worklet';
  const blur = skia.MaskFilter.MakeBlur(NORMAL_BLUR, radius, true);
  paint.setMaskFilter(blur);
  paint.setAlphaf(alpha);
  canvas.drawPath(path, paint);
  blur.dispose();
}

function drawCandlelight({ canvas, lantern }: Easel, { flare, flameLean }: Pose) {
  'worklet';
  const reach = CANDLE.reach * (1 + 0.16 * flare);
  canvas.save();
  canvas.translate(7 * flameLean, CANDLE.y - 3 * flare);
  canvas.scale(reach, reach);
  canvas.drawPaint(lantern.paints.candle);
  canvas.restore();
}

function drawEyes({ skia, canvas, lantern }: Easel, eye: ShapedEye, gaze: Gaze) {
  'worklet';
  const { paints } = lantern;
  const { width, height } = lantern.eye.pupil;
  const y = eye.pupil.y + PUPIL_TRAVEL.y * gaze.y;
  for (const restX of [-eye.pupil.x, eye.pupil.x]) {
    const x = restX + PUPIL_TRAVEL.x * gaze.x;
    drawBall(canvas, paints.eyeball, restX, eye.pupil.y, 28, 28);
    drawBall(canvas, paints.pupil, x, y, width, height);
    canvas.drawCircle(x - 0.34 * width, y - 0.36 * height, 0.25 * width, paints.glint);
  }

  const lids = pathOf(skia, [eye.lid, mirror(eye.lid)]);
  canvas.save();
  canvas.translate(0, 1.8);
  canvas.drawPath(lids, paints.shadow);
  canvas.restore();
  canvas.drawPath(lids, paints.lid);
  lids.dispose();
}

function drawTongue({ canvas, lantern }: Easel, mouth: ShapedMouth, raised: number) {
  'worklet';
  const length = 0.84 * raised * (mouth.bottom - mouth.top);
  if (length > 1)
    drawBall(canvas, lantern.paints.tongue, 0, mouth.bottom, 0.42 * mouth.halfWidth, length);
}

function drawWalls({ skia, canvas, lantern }: Easel, holes: Outline[], pose: Pose, gaze: Gaze) {
  'worklet';
  const shift = { x: -2.5 * gaze.x, y: VIEW_SHIFT_Y - gaze.y };
  const { positions, textures, colors } = wallsOf(holes, shift, lantern.shades, 0.02 * pose.flare);
  const strip = skia.MakeVertices(TRIANGLE_STRIP, positions, textures, colors);
  canvas.drawVertices(strip, MODULATE, lantern.paints.wall);
  strip.dispose();
}

/** Draws one face around the canvas's origin, from the back of the pumpkin to its skin. */
export function drawFace(easel: Easel, pose: Pose, gaze: Gaze, glow: number): void {
  'worklet';
  const { skia, canvas, lantern } = easel;
  const eye = shapeEye(lantern.eye, pose);
  const mouth = shapeMouth(lantern.mouth, pose.mouth);
  const holes = [
    eye.outline,
    mirror(eye.outline),
    eye.brow,
    mirror(eye.brow),
    mouth.outline,
  ].concat(lantern.nose.outlines);
  const carving = pathOf(skia, holes);

  if (glow > 0) {
    const strength = 0.88 + 0.12 * pose.flare;
    drawBlurred(easel, carving, lantern.paints.halo, HALO_BLUR * glow, strength * glow);
    drawBlurred(easel, carving, lantern.paints.rim, RIM_BLUR * glow, 0.6 * strength);
  }

  canvas.save();
  canvas.clipPath(carving, INTERSECT, true);
  drawCandlelight(easel, pose);
  drawEyes(easel, eye, gaze);
  drawTongue(easel, mouth, pose.mouth.tongue);
  drawWalls(easel, holes, pose, gaze);
  canvas.restore();
  carving.dispose();
}
