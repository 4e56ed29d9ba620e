import type { SkImage } from '@shopify/react-native-skia';
import sharp from 'sharp';

// No frame comes twice, and each drawing process has a core to itself.
sharp.cache(false);
sharp.concurrency(1);

/** A phone's Skia compresses in native code. Node's is WebAssembly, and several times slower at it. */
export function nativeJpeg(image: SkImage, quality: number): Promise<Uint8Array> {
  const pixels = image.readPixels();
  if (!pixels) throw new Error("Skia couldn't read a frame's pixels");
  const raw = { width: image.width(), height: image.height(), channels: 4 } as const;
  return sharp(pixels, { raw }).removeAlpha().jpeg({ quality, optimizeCoding: false }).toBuffer();
}
