/** Faces are carved in a square of this side, centered on 0, with y downward. */
export const FACE_SIZE = 200;

export interface Point {
  x: number;
  y: number;
}

/** The edge of one hole, clockwise. */
export type Outline = Point[];

/** A corner, and how far the cut from it to the next one bows outward. */
type Corner = [x: number, y: number, bow?: number];

/** Curves are cut in straight strokes, none further than this from the true curve. */
const CURVE_TOLERANCE = 0.14;

/** The outline through these corners, which are given clockwise. */
export function cut(...corners: Corner[]): Outline {
  return corners.flatMap(([x, y, bow = 0], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length] ?? [x, y];
    const [dx, dy] = [nextX - x, nextY - y];
    const strokes = Math.max(1, Math.ceil(Math.sqrt(Math.abs(bow) / CURVE_TOLERANCE)));
    return Array.from({ length: strokes }, (_, stroke) => {
      const along = stroke / strokes;
      const out = (4 * along * (1 - along) * bow) / Math.hypot(dx, dy);
      return { x: x + dx * along + dy * out, y: y + dy * along - dx * out };
    });
  });
}

export function oval(radiusX: number, radiusY: number): Outline {
  const radius = Math.max(radiusX, radiusY);
  const strokes = Math.ceil(Math.PI * Math.sqrt(radius / (2 * CURVE_TOLERANCE)));
  return Array.from({ length: strokes }, (_, stroke) => {
    const angle = (2 * Math.PI * stroke) / strokes;
    return { x: radiusX * Math.sin(angle), y: -radiusY * Math.cos(angle) };
  });
}

/** The same hole on the other side of the face. */
export function mirror(outline: Outline): Outline {
  'worklet';
  return outline.map(({ x, y }) => ({ x: -x, y })).reverse();
}
