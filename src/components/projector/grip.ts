import { adjust, type Alignment, MIN_SIZE } from './alignment';
import type { Layout } from '../../show/layout';
import { sizeOf, STAGE } from '../../stage/layout';

/** In stage units, as seen on the screen. */
interface Point {
  x: number;
  y: number;
}

export interface FaceFrame extends Point {
  width: number;
  height: number;
  rotationDeg: number;
}

/** The box around each face, as seen on the screen. */
export function framesOf({ placements, mirrored }: Layout): FaceFrame[] {
  return placements.map((placement) => ({
    ...sizeOf(placement),
    x: mirrored ? STAGE.width - placement.x : placement.x,
    y: placement.y,
    rotationDeg: mirrored ? -placement.rotationDeg : placement.rotationDeg,
  }));
}

/** Where a point lies along a turned face's own axes. */
function fromCenter(frame: FaceFrame, point: Point): Point {
  const radians = (frame.rotationDeg * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const [x, y] = [point.x - frame.x, point.y - frame.y];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

function isInside(frame: FaceFrame, point: Point): boolean {
  const { x, y } = fromCenter(frame, point);
  return Math.abs(x) <= frame.width / 2 && Math.abs(y) <= frame.height / 2;
}

/** The middle of a face moves it, even if the face is so small that its handles are in reach. */
function handleAt(frame: FaceFrame, point: Point, reach: number) {
  const { x, y } = fromCenter(frame, point);
  const toWidth = Math.hypot(Math.abs(x) - frame.width / 2, y);
  const toHeight = Math.hypot(x, Math.abs(y) - frame.height / 2);
  if (Math.min(toWidth, toHeight) > Math.min(reach, Math.hypot(x, y))) return undefined;
  return toWidth < toHeight ? 'width' : 'height';
}

/** Takes hold of what is under a finger. Empty stage holds the chosen face, like a trackpad. */
export function grab(alignment: Alignment, point: Point, reach: number): Alignment {
  const frames = framesOf(alignment.layout);
  const chosen = frames[alignment.pumpkin - 1];
  const handle = chosen && handleAt(chosen, point, reach);
  if (handle) return { ...alignment, grip: handle };

  const touched = frames.findLastIndex((frame) => isInside(frame, point));
  const keepsChosen = touched < 0 || (chosen && isInside(chosen, point));
  return { ...alignment, grip: 'face', pumpkin: keepsChosen ? alignment.pumpkin : touched + 1 };
}

/** A face stretches about its center, so both edges move. */
function growth(length: number, from: number, to: number): number {
  return Math.max(MIN_SIZE, length + 2 * (Math.abs(to) - Math.abs(from))) / length;
}

/** Follows a finger that has just made `move`, and is now at `point`. */
export function drag(alignment: Alignment, point: Point, move: Point): Alignment {
  const { grip, layout, pumpkin } = alignment;
  const frame = framesOf(layout)[pumpkin - 1];
  if (!frame || grip === 'face') {
    return adjust(alignment, { right: move.x, down: move.y }, 'gesture');
  }
  const to = fromCenter(frame, point);
  const from = fromCenter(frame, { x: point.x - move.x, y: point.y - move.y });
  const stretch =
    grip === 'width'
      ? { wider: growth(frame.width, from.x, to.x) }
      : { taller: growth(frame.height, from.y, to.y) };
  return adjust(alignment, stretch, 'gesture');
}

export function release(alignment: Alignment): Alignment {
  return { ...alignment, grip: 'face', run: undefined };
}
