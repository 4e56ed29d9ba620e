import type { SkColor, SkPaint, SkShader } from '@shopify/react-native-skia';

import { chance } from '../choreography/curves';
import type { Face } from '../library/records/pumpkin';
import { lit } from './light';
import { CLAMP, MIRROR, MODULATE, type SkiaApi } from './skia';
import { EYE_STYLES, type EyeStyle } from './styles/eyes';
import { MOUTH_STYLES, type MouthStyle } from './styles/mouths';
import { NOSE_STYLES, type NoseStyle } from './styles/noses';

type Surface =
  'halo' | 'rim' | 'candle' | 'wall' | 'eyeball' | 'pupil' | 'glint' | 'lid' | 'shadow' | 'tongue';

/** A face made ready to draw. Its paints are made once, since shaders are costly to make. */
export interface Lantern {
  eye: EyeStyle;
  nose: NoseStyle;
  mouth: MouthStyle;
  /** Its colour at even steps of heat. */
  shades: SkColor[];
  paints: Record<Surface, SkPaint>;
}

const SHADE_COUNT = 64;
const KNIFE_MARKS = 16;
const ORIGIN = { x: 0, y: 0 };

const grey = (level: number, alpha = 1) => Float32Array.of(level, level, level, alpha);

function flatPaint(skia: SkiaApi, color: SkColor): SkPaint {
  const paint = skia.Paint();
  paint.setColor(color);
  return paint;
}

/** Takes over the shader, which then lasts as long as the paint. */
function shadedPaint(skia: SkiaApi, shader: SkShader): SkPaint {
  const paint = skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

/** Cut flesh: x runs along the cut, and y from the skin at 0 to a soft inner edge at 1. */
function fleshTexture(skia: SkiaApi): SkShader {
  const ridges = Array.from({ length: KNIFE_MARKS }, (_, mark) => grey(1 - 0.13 * chance(1, mark)));
  const marks = skia.Shader.MakeLinearGradient(ORIGIN, { x: 4, y: 0 }, ridges, null, MIRROR);
  const layers = skia.Shader.MakeLinearGradient(
    ORIGIN,
    { x: 0, y: 1 },
    [grey(0.8), grey(1), grey(1), grey(1, 0)],
    [0, 0.25, 0.86, 1],
    CLAMP,
  );
  const texture = skia.Shader.MakeBlend(MODULATE, marks, layers);
  marks.dispose();
  layers.dispose();
  return texture;
}

function lightLantern(skia: SkiaApi, face: Face): Lantern {
  const color = skia.Color(face.glowColor);
  const flat = (heat: number, alpha?: number) => flatPaint(skia, lit(color, heat, alpha));
  /** Rings of heat out to a radius of 1. */
  const radial = (...rings: [radius: number, heat: number, alpha?: number][]) => {
    const colors = rings.map(([, heat, alpha]) => lit(color, heat, alpha));
    const radii = rings.map(([radius]) => radius);
    return shadedPaint(skia, skia.Shader.MakeRadialGradient(ORIGIN, 1, colors, radii, CLAMP));
  };

  return {
    eye: EYE_STYLES[face.eyeStyle],
    nose: NOSE_STYLES[face.noseStyle],
    mouth: MOUTH_STYLES[face.mouthStyle],
    shades: Array.from({ length: SHADE_COUNT }, (_, shade) => lit(color, shade / SHADE_COUNT)),
    paints: {
      halo: flat(0.4),
      rim: flat(0.45),
      candle: radial([0, 1], [0.13, 0.88], [0.3, 0.73], [0.6, 0.61], [1, 0.5]),
      wall: shadedPaint(skia, fleshTexture(skia)),
      eyeball: radial([0.2, 0.92, 0.95], [0.6, 0.78, 0.6], [1, 0.66, 0]),
      pupil: radial([0.55, 0], [0.68, 0.2], [0.86, 0.33], [1, 0.14]),
      glint: flat(1),
      lid: flat(0.44),
      shadow: flat(0.16, 0.75),
      tongue: radial([0, 0.42], [0.7, 0.35], [1, 0.24]),
    },
  };
}

/** Hand the result to `putOutLanterns` when done, to free its paints. */
export function lightLanterns(skia: SkiaApi, faces: readonly Face[]): Lantern[] {
  return faces.map((face) => lightLantern(skia, face));
}

export function putOutLanterns(lanterns: readonly Lantern[]): void {
  'worklet';
  for (const { paints } of lanterns) Object.values(paints).forEach((paint) => paint.dispose());
}
