import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

/** Draws an ellipse with these radii, stretching a paint that was made for a circle of radius 1. */
export function drawBall(
  canvas: SkCanvas,
  paint: SkPaint,
  x: number,
  y: number,
  width: number,
  height: number,
): void {
  'worklet';
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(width, height);
  canvas.drawCircle(0, 0, 1, paint);
  canvas.restore();
}
