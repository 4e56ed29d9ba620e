import type { SkCanvas } from '@shopify/react-native-skia';

import type { Body } from './body';
import { drawRind, drawStem } from './drawRind';
import { PUMPKIN } from './paintPumpkin';
import { type Posture, postureOf } from './posture';
import type { Pose } from '../../choreography/pose';
import { drawBall } from '../drawBall';
import { drawFace } from '../drawFace';
import type { FacePaint } from '../facePaints';
import { directionOf } from '../gaze';
import { turnedHead } from '../head';
import type { SkiaApi } from '../skia';

export interface BodiesFrame {
  bodies: readonly Body[];
  facePaints: readonly FacePaint[];
  poses: readonly Pose[];
}

/** A drawn pumpkin has more room for its face than an Align outline does. */
const FACE_SCALE = 1.1;

/** A shadow would be gone under a pumpkin this high. */
const SHADOW_REACH = 90;

function drawShadow(canvas: SkCanvas, { seat, shadow }: Body, { x, height, scaleX }: Posture) {
  'worklet';
  const nearness = 1 - height / SHADOW_REACH;
  const size = seat.width * (0.5 + 0.5 * nearness);
  const centerX = seat.x + (x * seat.width) / PUMPKIN.width;
  shadow.setAlphaf(nearness);
  drawBall(canvas, shadow, centerX, seat.y - 0.025 * size, 0.56 * size * scaleX, 0.11 * size);
}

/** The light on the ground swings with the face, and floods out as the mouth opens. */
function drawSpill(canvas: SkCanvas, { seat, spill }: Body, pose: Pose, posture: Posture) {
  'worklet';
  const open = Math.max(pose.mouth.openness, pose.gape);
  const reach = seat.width * (0.52 + 0.12 * open);
  const depth = Math.min(0.3 * reach, 0.62 * seat.groundInFront);
  const aside = posture.x / PUMPKIN.width + 0.12 * pose.turn - 0.02 * pose.flameLean;
  spill.setAlphaf(Math.min(1, 0.52 + 0.08 * pose.flare + 0.4 * open) * Math.max(0, 1 - pose.dim));
  drawBall(canvas, spill, seat.x + aside * seat.width, seat.y + 0.7 * depth, reach, depth);
}

/** Moves the canvas to the pumpkin's center, in its face's own units. */
function moveToBody(canvas: SkCanvas, { seat, placement }: Body, posture: Posture) {
  'worklet';
  const scale = seat.width / PUMPKIN.width;
  canvas.translate(seat.x + scale * posture.x, seat.y - scale * posture.height);
  canvas.scale(scale * posture.scaleX, scale * posture.scaleY);
  canvas.translate(0, -PUMPKIN.bottom);
  canvas.rotate(placement.rotationDeg + posture.leanDeg, 0, 0);
  canvas.scale(placement.stretch, 1);
}

/** Draws whole pumpkins, with their faces and shadows, over the scenery on the canvas. */
export function drawBodies(skia: SkiaApi, canvas: SkCanvas, frame: BodiesFrame): void {
  'worklet';
  const placements = frame.bodies.map(({ placement }) => placement);
  const backToFront = frame.bodies
    .flatMap((body, index) => {
      const pose = frame.poses[index];
      const facePaint = frame.facePaints[index];
      return pose && facePaint ? { body, pose, facePaint, posture: postureOf(pose) } : [];
    })
    .sort((a, b) => a.body.seat.y - b.body.seat.y);

  for (const { body, pose, posture } of backToFront) {
    drawShadow(canvas, body, posture);
    drawSpill(canvas, body, pose, posture);
  }
  for (const { body, pose, facePaint, posture } of backToFront) {
    const head = turnedHead(pose, directionOf(pose.facing, body.placement, placements));
    const watched = directionOf(pose.watching, body.placement, placements);
    canvas.save();
    moveToBody(canvas, body, posture);
    drawRind(skia, canvas, body, head, pose.dim);
    drawStem(canvas, body, head, pose.stemDeg);
    canvas.scale(FACE_SCALE, FACE_SCALE);
    drawFace({ skia, canvas, facePaint }, pose, head, watched, 1);
    canvas.restore();
  }
}
