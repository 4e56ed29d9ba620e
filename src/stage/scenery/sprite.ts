import type { MipmapMode, SkCanvas, SkImage, SkPaint, SkRect } from '@shopify/react-native-skia';

import { paintImage } from '../paintImage';
import { CLAMP, type SkiaApi, SMOOTH } from '../skia';
import { type Brush, createBrush } from './brush';

/** A picture that is painted once and drawn in every frame. */
export interface Sprite {
  image: SkImage;
  pixels: SkRect;
  /** Where it is drawn. */
  bounds: SkRect;
}

const NO_MIPMAPS: MipmapMode.None = 0;

export function paintSprite(
  skia: SkiaApi,
  bounds: SkRect,
  pixelsPerUnit: number,
  paint: (brush: Brush) => void,
): Sprite {
  const width = Math.round(bounds.width * pixelsPerUnit);
  const height = Math.round(bounds.height * pixelsPerUnit);
  const image = paintImage(skia, { width, height }, (canvas) => {
    canvas.scale(width / bounds.width, height / bounds.height);
    canvas.translate(-bounds.x, -bounds.y);
    paint(createBrush(skia, canvas));
  });
  return { image, pixels: { x: 0, y: 0, width, height }, bounds };
}

/** Takes over the sprite, as a paint that shows it within its bounds. */
export function textureOf(skia: SkiaApi, { image, pixels, bounds }: Sprite): SkPaint {
  const [scaleX, scaleY] = [bounds.width / pixels.width, bounds.height / pixels.height];
  const toBounds = skia.Matrix([scaleX, 0, bounds.x, 0, scaleY, bounds.y, 0, 0, 1]);
  const shader = image.makeShaderOptions(CLAMP, CLAMP, SMOOTH, NO_MIPMAPS, toBounds);
  const paint = skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  image.dispose();
  return paint;
}

export function drawSprite(
  canvas: SkCanvas,
  { image, pixels, bounds }: Sprite,
  paint?: SkPaint,
): void {
  'worklet';
  canvas.drawImageRectOptions(image, pixels, bounds, SMOOTH, NO_MIPMAPS, paint ?? null);
}
