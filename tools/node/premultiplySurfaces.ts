import type { CanvasKit } from 'canvaskit-wasm';

const BYTES_PER_PIXEL = 4;

/** Gives Skia's surfaces on Node the pixel format of a phone's, which draws over twice as fast. */
export function premultiplySurfaces(kit: CanvasKit): void {
  const format = {
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Premul,
    colorSpace: kit.ColorSpace.SRGB,
  };
  kit.MakeSurface = (width, height) => {
    const pixels = kit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
    pixels.toTypedArray().fill(0);
    const size = { ...format, width, height };
    const surface = kit.MakeRasterDirectSurface(size, pixels, width * BYTES_PER_PIXEL);
    if (!surface) throw new Error(`Skia couldn't make a ${width} by ${height} surface`);
    surface.dispose = () => {
      surface.delete();
      kit.Free(pixels);
    };
    return surface;
  };
}
