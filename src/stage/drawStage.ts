import type { SkCanvas } from '@shopify/react-native-skia';

import { drawFace } from './drawFace';
import type { FacePaint } from './facePaints';
import { directionOf } from './gaze';
import { movedHead } from './head';
import { STAGE } from './layout';
import { FACE_SIZE } from './outline';
import type { SkiaApi } from './skia';
import type { Pose } from '../choreography/pose';
import type { Layout, Placement } from '../show/layout';

export interface StageFrame {
  facePaints: readonly FacePaint[];
  layout: Layout;
  poses: readonly Pose[];
}

/** Moves the canvas to a pumpkin's place and lean, in units of which its face is `FACE_SIZE` wide. */
function moveToPumpkin(canvas: SkCanvas, placement: Placement, pose: Pose): void {
  'worklet';
  const scale = placement.size / FACE_SIZE;
  canvas.translate(placement.x, placement.y);
  canvas.rotate(placement.rotationDeg, 0, 0);
  canvas.scale(scale * placement.stretch, scale);
  canvas.rotate(pose.swayDeg + pose.tiltDeg, 0, 0);
}

/**
 * Draws the faces over whatever is on the canvas, in the layout's units. The editor, the
 * projector, videos and still pictures all come from here.
 */
export function drawStage(skia: SkiaApi, canvas: SkCanvas, frame: StageFrame): void {
  'worklet';
  const { placements, brightness, glow, mirrored } = frame.layout;
  canvas.save();
  if (mirrored) {
    canvas.translate(STAGE.width, 0);
    canvas.scale(-1, 1);
  }
  placements.forEach((placement, index) => {
    const facePaint = frame.facePaints[index];
    const pose = frame.poses[index];
    // When the count changes, the three reach the UI thread one at a time.
    if (!facePaint || !pose) return;
    const head = movedHead(pose, directionOf(pose.facing, placement, placements));
    const watched = directionOf(pose.watching, placement, placements);
    canvas.save();
    moveToPumpkin(canvas, placement, pose);
    drawFace({ skia, canvas, facePaint }, pose, head, watched, glow);
    canvas.restore();
  });
  canvas.restore();
  if (brightness < 1) canvas.drawColor(Float32Array.of(0, 0, 0, 1 - brightness));
}
