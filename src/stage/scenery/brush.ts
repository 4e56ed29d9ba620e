import type { BlendMode, SkCanvas, SkPaint, SkPath, StrokeCap } from '@shopify/react-native-skia';

import { setBlur } from '../setBlur';
import { CLAMP, INTERSECT, type SkiaApi, STROKE } from '../skia';

const ROUND: StrokeCap.Round = 1;
const SOURCE_ATOP: BlendMode.SrcATop = 9;

type Point = [x: number, y: number];

/** Colors by how far along they lie, in percent. */
export type Stops = Record<number, string>;

/** A CSS color, or a straight or round gradient. */
export type Ink =
  | string
  | { from: Point; to: Point; stops: Stops }
  | { center: Point; radius: number; stops: Stops };

export type Brush = ReturnType<typeof createBrush>;

export const downward = (top: number, bottom: number, stops: Stops): Ink => ({
  from: [0, top],
  to: [0, bottom],
  stops,
});

export function paintOf(skia: SkiaApi, ink: Ink): SkPaint {
  const paint = skia.Paint();
  if (typeof ink === 'string') {
    paint.setColor(skia.Color(ink));
    return paint;
  }
  const point = ([x, y]: Point) => ({ x, y });
  const colors = Object.values(ink.stops).map((color) => skia.Color(color));
  const places = Object.keys(ink.stops).map((percent) => Number(percent) / 100);
  const shader =
    'center' in ink
      ? skia.Shader.MakeRadialGradient(point(ink.center), ink.radius, colors, places, CLAMP)
      : skia.Shader.MakeLinearGradient(point(ink.from), point(ink.to), colors, places, CLAMP);
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

export function pathOf(skia: SkiaApi, svgPath: string): SkPath {
  const path = skia.Path.MakeFromSVGString(svgPath);
  if (!path) throw new Error(`Skia refused the path ${svgPath}`);
  return path;
}

/** Paints shapes given as SVG paths, and frees each of Skia's objects after use. */
export function createBrush(skia: SkiaApi, canvas: SkCanvas) {
  function withPaint(ink: Ink, blur: number, draw: (paint: SkPaint) => void) {
    const paint = paintOf(skia, ink);
    if (blur > 0) setBlur(skia, paint, blur);
    draw(paint);
    paint.dispose();
  }

  function withPath(svgPath: string, draw: (path: SkPath) => void) {
    const path = pathOf(skia, svgPath);
    draw(path);
    path.dispose();
  }

  /** Runs `paint` with the origin at (x, y), scaled. */
  function at([x, y]: Point, [scaleX, scaleY]: Point, paint: () => void) {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(scaleX, scaleY);
    paint();
    canvas.restore();
  }

  return {
    canvas,
    at,

    fill(svgPath: string, ink: Ink, blur = 0) {
      withPaint(ink, blur, (paint) => withPath(svgPath, (path) => canvas.drawPath(path, paint)));
    },

    stroke(svgPath: string, width: number, ink: Ink, blur = 0) {
      withPaint(ink, blur, (paint) => {
        paint.setStyle(STROKE);
        paint.setStrokeCap(ROUND);
        paint.setStrokeWidth(width);
        withPath(svgPath, (path) => canvas.drawPath(path, paint));
      });
    },

    box(x: number, y: number, width: number, height: number, ink: Ink) {
      withPaint(ink, 0, (paint) => canvas.drawRect({ x, y, width, height }, paint));
    },

    /** An ellipse, in one color or in rings from its center out. */
    oval(center: Point, radii: Point, color: string | Stops) {
      const ink: Ink =
        typeof color === 'string' ? color : { center: [0, 0], radius: 1, stops: color };
      at(center, radii, () => withPaint(ink, 0, (paint) => canvas.drawCircle(0, 0, 1, paint)));
    },

    /** Lays ink over all that is painted so far, and nowhere else. */
    glaze(ink: Ink) {
      withPaint(ink, 0, (paint) => {
        paint.setBlendMode(SOURCE_ATOP);
        canvas.drawPaint(paint);
      });
    },

    within(svgPath: string, paint: () => void) {
      canvas.save();
      withPath(svgPath, (path) => canvas.clipPath(path, INTERSECT, true));
      paint();
      canvas.restore();
    },
  };
}
