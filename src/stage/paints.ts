import type { SkColor, SkPaint, SkShader } from '@shopify/react-native-skia';

import { lit, shade } from './light';
import { CLAMP, MIRROR, MODULATE, type SkiaApi, STROKE } from './skia';
import { chance } from '../lib/curves';

export type Paints = ReturnType<typeof mixPaints>;

/** One ring of a round paint whose whole radius is 1. */
type Ring = [radius: number, heat: number, alpha?: number];

const KNIFE_MARKS = 16;
const ORIGIN = { x: 0, y: 0 };

/** Cut flesh: x runs along the cut, and y from the skin at 0 to a soft inner edge at 1. */
function fleshTexture(skia: SkiaApi): SkShader {
  const ridges = Array.from({ length: KNIFE_MARKS }, (_, mark) =>
    shade(1 - 0.17 * chance(1, mark) ** 2),
  );
  const marks = skia.Shader.MakeLinearGradient(ORIGIN, { x: 3, y: 0 }, ridges, null, MIRROR);
  const layers = skia.Shader.MakeLinearGradient(
    ORIGIN,
    { x: 0, y: 1 },
    [shade(0.8), shade(1), shade(1), shade(1, 0)],
    [0, 0.3, 0.85, 1],
    CLAMP,
  );
  const texture = skia.Shader.MakeBlend(MODULATE, marks, layers);
  marks.dispose();
  layers.dispose();
  return texture;
}

/** Everything that a face of this color is painted with. The caller disposes of each. */
export function mixPaints(skia: SkiaApi, color: SkColor) {
  function flat(heat: number): SkPaint {
    const paint = skia.Paint();
    paint.setColor(lit(color, heat));
    return paint;
  }

  function line(width: number, heat: number): SkPaint {
    const paint = flat(heat);
    paint.setStyle(STROKE);
    paint.setStrokeWidth(width);
    return paint;
  }

  /** Takes over the shader, which then lasts as long as the paint. */
  function shaded(shader: SkShader): SkPaint {
    const paint = skia.Paint();
    paint.setShader(shader);
    shader.dispose();
    return paint;
  }

  function round(...rings: Ring[]): SkPaint {
    const colors = rings.map(([, heat, alpha]) => lit(color, heat, alpha));
    const radii = rings.map(([radius]) => radius);
    return shaded(skia.Shader.MakeRadialGradient(ORIGIN, 1, colors, radii, CLAMP));
  }

  return {
    halo: flat(0.46),
    skin: line(0.8, 0.28),
    wall: shaded(fleshTexture(skia)),
    candlelight: round([0, 0.97], [0.12, 0.85], [0.27, 0.69], [0.5, 0.61], [1, 0.56]),
    flame: round([0.25, 1.3], [0.6, 1.02, 0.6], [1, 0.9, 0]),
    eyeball: round([0.15, 0.98, 0.95], [0.55, 0.8, 0.75], [1, 0.66, 0]),
    iris: round([0.5, 0.16], [0.8, 0.38], [0.9, 0.3], [1, 0.1]),
    pupil: flat(0),
    glint: flat(1.2),
    lid: round([0, 0.57], [0.55, 0.5], [1, 0.42]),
    lash: flat(0.17),
    tongue: round([0.2, 0.2], [0.72, 0.36], [0.92, 0.38], [1, 0.46]),
  };
}
