import type { MipmapMode, SkCanvas, SkImage, SkRect } from '@shopify/react-native-skia';

import type { Size } from './layout';
import { type SkiaApi, SMOOTH } from './skia';

const AVERAGED: MipmapMode.Linear = 2;

/** Opens a JPEG or a PNG. The caller disposes of it. */
export function openImageFile(skia: SkiaApi, file: Uint8Array): SkImage {
  const data = skia.Data.fromBytes(file);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error("Skia couldn't read a picture");
  return image;
}

/** Draws a JPEG or a PNG where `place` puts a picture of its size. */
export function drawImageFile(
  skia: SkiaApi,
  canvas: SkCanvas,
  file: Uint8Array,
  place: (size: Size) => SkRect,
): void {
  const image = openImageFile(skia, file);
  const size = { width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, { x: 0, y: 0, ...size }, place(size), SMOOTH, AVERAGED);
  image.dispose();
}
