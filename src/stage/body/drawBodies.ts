import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Body } from './body';
import { drawRind, drawStem } from './drawRind';
import { drawShadow, drawSpill } from './ground';
import { PUMPKIN } from './paintPumpkin';
import { type Posture, postureOf } from './posture';
import type { Pose } from '../../choreography/pose';
import { drawFace } from '../drawFace';
import type { FacePaint } from '../facePaints';
import { directionOf } from '../gaze';
import { turnedHead } from '../head';
import type { SkiaApi } from '../skia';

export interface BodiesFrame {
  bodies: readonly Body[];
  rind: SkPaint;
  facePaints: readonly FacePaint[];
  poses: readonly Pose[];
}

/** A drawn pumpkin has more room for its face than an Align outline does. */
const FACE_SCALE = 1.1;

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
    drawRind(skia, canvas, frame.rind, head, pose.dim);
    drawStem(canvas, body, head, pose.stemDeg);
    canvas.scale(FACE_SCALE, FACE_SCALE);
    drawFace({ skia, canvas, facePaint }, pose, head, watched, 1);
    canvas.restore();
  }
}
