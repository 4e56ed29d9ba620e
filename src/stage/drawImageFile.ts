import type { MipmapMode, SkCanvas, SkRect } from '@shopify/react-native-skia';

import type { Size } from './layout';
import { type SkiaApi, SMOOTH } from './skia';

const AVERAGED: MipmapMode.Linear = 2;

/** Decodes a JPEG or a PNG, and draws it where `place` puts a picture of its size. */
export function drawImageFile(
  skia: SkiaApi,
  canvas: SkCanvas,
  file: Uint8Array,
  place: (size: Size) => SkRect,
): void {
  const data = skia.Data.fromBytes(file);
  const image = skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error("Skia couldn't read a picture");
  const size = { width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, { x: 0, y: 0, ...size }, place(size), SMOOTH, AVERAGED);
  image.dispose();
  data.dispose();
}
