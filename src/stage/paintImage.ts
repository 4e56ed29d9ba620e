import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from './layout';
import type { SkiaApi } from './skia';

/** Paints on the CPU, so that any thread and any GPU context can draw it. The caller disposes of it. */
export function paintImage(skia: SkiaApi, size: Size, paint: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia couldn't make a ${size.width} by ${size.height} picture`);
  try {
    paint(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
