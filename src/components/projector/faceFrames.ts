import type { Box } from './clearSpot';
import type { Layout } from '../../show/layout';
import { type Size, sizeOf, STAGE } from '../../stage/layout';

/** The box that a face fills, about its center. It is in stage units, as seen on the screen. */
export interface FaceFrame extends Size {
  x: number;
  y: number;
  rotationDeg: number;
}

/** Screen points to a stage unit. */
export const scaleOn = ({ width, height }: Size) =>
  Math.min(width / STAGE.width, height / STAGE.height);

export function framesOf({ placements, mirrored }: Layout): FaceFrame[] {
  return placements.map((placement) => ({
    ...sizeOf(placement),
    x: mirrored ? STAGE.width - placement.x : placement.x,
    y: placement.y,
    rotationDeg: mirrored ? -placement.rotationDeg : placement.rotationDeg,
  }));
}

/** A sliver at a frame's edge is dark. Counting it would chase buttons onto another face's eyes. */
const LIT_SHARE = 0.94;

/** The upright box around each face's oval, on a stage that fills this screen. */
export function faceBoxes(layout: Layout, screen: Size): Box[] {
  const scale = scaleOn(screen);
  return framesOf(layout).map((frame) => {
    const radians = (frame.rotationDeg * Math.PI) / 180;
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    const width = LIT_SHARE * scale * Math.hypot(frame.width * cos, frame.height * sin);
    const height = LIT_SHARE * scale * Math.hypot(frame.width * sin, frame.height * cos);
    return {
      left: (screen.width - width) / 2 + scale * (frame.x - STAGE.width / 2),
      top: (screen.height - height) / 2 + scale * (frame.y - STAGE.height / 2),
      width,
      height,
    };
  });
}
