import { drawGlow } from './drawGlow';
import { drawCandle, drawEye, drawTongue } from './drawInside';
import { type FaceCanvas, trace } from './faceCanvas';
import { type Head, onHead } from './head';
import { shade } from './light';
import type { Outline } from './outline';
import { type ShapedEye, shapeEye } from './shapeEye';
import { type ShapedMouth, shapeMouth } from './shapeMouth';
import { INTERSECT, MODULATE, TRIANGLE_STRIP } from './skia';
import type { NoseStyle } from './styles/noses';
import { type Hole, wallsOf } from './walls';
import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';

/** Pumpkins are seen from a little above, which shows the floor of each cut. */
const VIEW_SHIFT_Y = -5.2;

/** As a head turns, the inside of the rind lags behind the skin by this share. */
const TURN_LAG = 0.08;

/** A mouth open this far shows the rind's whole thickness. */
const FULL_DEPTH_FROM = 38;

/** However many things draw the eyes, the pupils stay in sight. */
const FURTHEST_GAZE = 1.4;

function drawWalls({ skia, canvas, facePaint }: FaceCanvas, holes: Hole[], pose: Pose, head: Head) {
  'worklet';
  const shift = { x: -TURN_LAG * head.turnX, y: VIEW_SHIFT_Y - TURN_LAG * head.turnY };
  const walls = wallsOf(holes, { shift, shades: facePaint.shades, warmth: 0.02 * pose.flare });
  const strip = skia.MakeVertices(TRIANGLE_STRIP, walls.positions, walls.textures, walls.colors);
  canvas.drawVertices(strip, MODULATE, facePaint.paints.wall);
  strip.dispose();
}

function holesOf(head: Head, eyes: ShapedEye[], nose: NoseStyle, mouth: ShapedMouth): Hole[] {
  'worklet';
  const placed = (flat: Outline) => flat.map(({ x, y }) => onHead(head, x, y));
  const mouthDepth = Math.min(1, (mouth.bottom - mouth.top) / FULL_DEPTH_FROM);
  return [{ outline: placed(mouth.outline), depth: mouthDepth }].concat(
    eyes.map(({ outline, shut }) => ({ outline, depth: 0.9 - 0.7 * shut })),
    eyes.map(({ brow }) => ({ outline: brow, depth: 0.3 })),
    nose.outlines.map((outline) => ({ outline: placed(outline), depth: 0.75 })),
  );
}

/**
 * Draws one face around the canvas's origin, from the back of the pumpkin to its skin. `watched` is
 * the direction of whoever it is looking at.
 */
export function drawFace(
  faceCanvas: FaceCanvas,
  pose: Pose,
  head: Head,
  watched: Gaze,
  glow: number,
): void {
  'worklet';
  const { canvas, facePaint } = faceCanvas;
  const gaze = {
    x: FURTHEST_GAZE * Math.tanh((watched.x + pose.lookX) / FURTHEST_GAZE),
    y: FURTHEST_GAZE * Math.tanh((watched.y + pose.lookY) / FURTHEST_GAZE),
  };
  const eyes = [-1, 1].map((side) => shapeEye(facePaint.eye, side, pose, head, gaze));
  const mouth = shapeMouth(facePaint.mouth, pose.mouth, pose);
  const holes = holesOf(head, eyes, facePaint.nose, mouth);
  const carving = trace(
    faceCanvas,
    holes.map(({ outline }) => outline),
  );

  if (glow > 0) drawGlow(faceCanvas, carving, pose, glow);
  canvas.save();
  canvas.clipPath(carving, INTERSECT, true);
  drawCandle(faceCanvas, pose);
  for (const eye of eyes) drawEye(faceCanvas, eye);
  drawTongue(faceCanvas, head, mouth, pose.mouth.tongue);
  drawWalls(faceCanvas, holes, pose, head);
  if (pose.dim > 0) canvas.drawColor(shade(Math.max(0, 1 - pose.dim) ** 1.4), MODULATE);
  canvas.restore();
  canvas.drawPath(carving, facePaint.paints.skin);
  carving.dispose();
}
