import { adjustByGesture, type Alignment, MIN_SIZE } from './alignment';
import { type FaceFrame, framesOf } from './faceFrames';

/** In screen points. A handle stands this far outside its outline, so no touch on a face takes it. */
export const HANDLE_REACH = 22;

/** In stage units, as seen on the screen. */
interface Point {
  x: number;
  y: number;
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

function handleAt(frame: FaceFrame, point: Point, reach: number) {
  const { x, y } = fromCenter(frame, point);
  const toWidth = Math.hypot(Math.abs(x) - frame.width / 2 - reach, y);
  const toHeight = Math.hypot(x, Math.abs(y) - frame.height / 2 - reach);
  if (Math.min(toWidth, toHeight) >= reach) return undefined;
  return toWidth < toHeight ? 'width' : 'height';
}

/** Takes hold of what is under a finger. Empty stage holds the chosen face, like a trackpad. */
export function grab(alignment: Alignment, point: Point, reach: number): Alignment {
  const frames = framesOf(alignment.layout);
  const chosen = frames[alignment.pumpkin - 1];
  if (!chosen || isInside(chosen, point)) return { ...alignment, grip: 'face' };

  const touched = frames.findLastIndex((frame) => isInside(frame, point));
  if (touched >= 0) return { ...alignment, grip: 'face', pumpkin: touched + 1 };
  return { ...alignment, grip: handleAt(chosen, point, reach) ?? 'face' };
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
    return adjustByGesture(alignment, { right: move.x, down: move.y });
  }
  const to = fromCenter(frame, point);
  const from = fromCenter(frame, { x: point.x - move.x, y: point.y - move.y });
  const stretch =
    grip === 'width'
      ? { wider: growth(frame.width, from.x, to.x) }
      : { taller: growth(frame.height, from.y, to.y) };
  return adjustByGesture(alignment, stretch);
}

export function release(alignment: Alignment): Alignment {
  return { ...alignment, grip: 'face', inGesture: false };
}
