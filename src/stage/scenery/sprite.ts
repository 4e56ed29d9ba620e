import type { FilterMode, MipmapMode, SkCanvas, SkImage, SkRect } from '@shopify/react-native-skia';

import type { SkiaApi } from '../skia';
import { type Brush, createBrush } from './brush';

/** A picture that is painted once and drawn in every frame. */
export interface Sprite {
  image: SkImage;
  pixels: SkRect;
  /** Where it is drawn. */
  bounds: SkRect;
}

const SMOOTH: FilterMode.Linear = 1;
const NO_MIPMAPS: MipmapMode.None = 0;

/** Paints on the CPU, so that any thread and any GPU context can draw the result. */
export function paintSprite(
  skia: SkiaApi,
  bounds: SkRect,
  pixelsPerUnit: number,
  paint: (brush: Brush) => void,
): Sprite {
  const width = Math.round(bounds.width * pixelsPerUnit);
  const height = Math.round(bounds.height * pixelsPerUnit);
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia couldn't make a ${width} by ${height} sprite`);
  const canvas = surface.getCanvas();
  canvas.scale(width / bounds.width, height / bounds.height);
  canvas.translate(-bounds.x, -bounds.y);
  paint(createBrush(skia, canvas));
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return { image, pixels: { x: 0, y: 0, width, height }, bounds };
}

export function drawSprite(canvas: SkCanvas, { image, pixels, bounds }: Sprite): void {
  'worklet';
  canvas.drawImageRectOptions(image, pixels, bounds, SMOOTH, NO_MIPMAPS);
}
