import type { PathCommand, SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';
import { drawBall } from './drawBall';
import type { Lantern } from './lantern';
import { mirror, type Outline } from './outline';
import { LID_RADIUS, type ShapedEye, shapeEye } from './shapeEye';
import { type ShapedMouth, shapeMouth } from './shapeMouth';
import {
  CLOSE,
  INTERSECT,
  LINE,
  MODULATE,
  MOVE,
  NORMAL_BLUR,
  type SkiaApi,
  TRIANGLE_STRIP,
} from './skia';
import type { NoseStyle } from './styles/noses';
import { type Hole, wallsOf } from './walls';

/** What one face is drawn with. */
interface Easel {
  skia: SkiaApi;
  canvas: SkCanvas;
  lantern: Lantern;
}

// Blur radii: light in the air around the face, and light soaking through the rind beside a cut.
const HALO_BLUR = 12;
const RIM_BLUR = 2.6;

const CANDLE = { y: 64, reach: 150 };
const FLAME = { width: 12, height: 23 };
const EYEBALL_RADIUS = 29;
const LASH_WIDTH = 1.5;
const PUPIL_TRAVEL = { x: 9, y: 6 };

/** Pumpkins are seen from a little above, which shows the floor of each cut. */
const VIEW_SHIFT_Y = -5.5;

/** A mouth open this far shows the rind's whole thickness. */
const FULL_DEPTH_FROM = 38;

function pathOf(skia: SkiaApi, outlines: Outline[]): SkPath {
  'worklet';
  const commands: PathCommand[] = [];
  for (const outline of outlines) {
    outline.forEach(({ x, y }, index) => commands.push([index === 0 ? MOVE : LINE, x, y]));
    if (outline.length > 0) commands.push([CLOSE]);
  }
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error('Skia refused an outline');
  return path;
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
  canvas.translate(5 * flameLean, CANDLE.y);
  canvas.scale(reach, reach);
  canvas.drawPaint(lantern.paints.candlelight);
  canvas.restore();

  // The flame stretches and leans from its wick.
  const height = FLAME.height * (1 + 0.2 * flare);
  canvas.save();
  canvas.translate(0, CANDLE.y + FLAME.height);
  canvas.skew(-0.14 * flameLean, 0);
  drawBall(canvas, lantern.paints.flame, 0, -height, FLAME.width, height);
  canvas.restore();
}

function drawEyes({ skia, canvas, lantern }: Easel, eye: ShapedEye, gaze: Gaze) {
  'worklet';
  const { paints } = lantern;
  const { width, height } = lantern.eye.pupil;
  const y = eye.pupil.y + PUPIL_TRAVEL.y * gaze.y;
  for (const restX of [-eye.pupil.x, eye.pupil.x]) {
    const x = restX + PUPIL_TRAVEL.x * gaze.x;
    drawBall(canvas, paints.eyeball, restX, eye.pupil.y, EYEBALL_RADIUS, EYEBALL_RADIUS);
    drawBall(canvas, paints.iris, x, y, width, height);
    drawBall(canvas, paints.pupil, x, y - 0.07 * height, 0.68 * width, 0.72 * height);
    canvas.drawCircle(x - 0.34 * width, y - 0.36 * height, 0.25 * width, paints.glint);
  }
}

function drawLids({ skia, canvas, lantern }: Easel, eye: ShapedEye) {
  'worklet';
  const lid = pathOf(skia, [eye.lid]);
  for (const side of [-1, 1]) {
    canvas.save();
    canvas.translate(side * eye.centre.x, eye.centre.y + LASH_WIDTH);
    canvas.scale(side * LID_RADIUS, LID_RADIUS);
    canvas.drawPath(lid, lantern.paints.lash);
    canvas.translate(0, -LASH_WIDTH / LID_RADIUS);
    canvas.drawPath(lid, lantern.paints.lid);
    canvas.restore();
  }
  lid.dispose();
}

function drawTongue({ canvas, lantern }: Easel, mouth: ShapedMouth, raised: number) {
  'worklet';
  const length = 0.8 * raised * (mouth.bottom - mouth.top);
  if (length > 1)
    drawBall(canvas, lantern.paints.tongue, 0, mouth.bottom, 0.42 * mouth.halfWidth, length);
}

function drawWalls({ skia, canvas, lantern }: Easel, holes: Hole[], pose: Pose, gaze: Gaze) {
  'worklet';
  const shift = { x: -2.5 * gaze.x, y: VIEW_SHIFT_Y - gaze.y };
  const walls = wallsOf(holes, { shift, shades: lantern.shades, warmth: 0.02 * pose.flare });
  const strip = skia.MakeVertices(TRIANGLE_STRIP, walls.positions, walls.textures, walls.colors);
  canvas.drawVertices(strip, MODULATE, lantern.paints.wall);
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
export function drawFace(easel: Easel, pose: Pose, gaze: Gaze, glow: number): void {
  'worklet';
  const { skia, canvas, lantern } = easel;
  const { halo, rim, skin } = lantern.paints;
  const eye = shapeEye(lantern.eye, pose);
  const mouth = shapeMouth(lantern.mouth, pose.mouth);
  const holes = holesOf(eye, lantern.nose, mouth);
  const carving = pathOf(
    skia,
    holes.map(({ outline }) => outline),
  );

  if (glow > 0) {
    const strength = 0.86 + 0.14 * pose.flare;
    drawBlurred(easel, carving, halo, HALO_BLUR * glow, strength * glow);
    drawBlurred(easel, carving, rim, RIM_BLUR * glow, 0.8 * strength);
  }
  canvas.save();
  canvas.clipPath(carving, INTERSECT, true);
  drawCandlelight(easel, pose);
  drawEyes(easel, eye, gaze);
  drawLids(easel, eye);
  drawTongue(easel, mouth, pose.mouth.tongue);
  drawWalls(easel, holes, pose, gaze);
  canvas.restore();
  canvas.drawPath(carving, skin);
  carving.dispose();
}
