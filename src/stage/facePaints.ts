import type { SkColor } from '@shopify/react-native-skia';

import { lit } from './light';
import { mixPaints, type Paints } from './paints';
import type { SkiaApi } from './skia';
import type { Face } from '../show/pumpkin';
import { EYE_STYLES, type EyeStyle } from './styles/eyes';
import { MOUTH_STYLES, type MouthStyle } from './styles/mouths';
import { NOSE_STYLES, type NoseStyle } from './styles/noses';

/** A face made ready to draw. Its paints are made once, since shaders are costly to make. */
export interface FacePaint {
  eye: EyeStyle;
  nose: NoseStyle;
  mouth: MouthStyle;
  /** Its color at even steps of heat. */
  shades: SkColor[];
  paints: Paints;
}

const SHADE_COUNT = 64;

/** Hand the result to `disposeFacePaints` when done, to free its paints. */
export function createFacePaints(skia: SkiaApi, faces: readonly Face[]): FacePaint[] {
  return faces.map((face) => {
    const color = skia.Color(face.glowColor);
    return {
      eye: EYE_STYLES[face.eyeStyle],
      nose: NOSE_STYLES[face.noseStyle],
      mouth: MOUTH_STYLES[face.mouthStyle],
      shades: Array.from({ length: SHADE_COUNT }, (_, shade) => lit(color, shade / SHADE_COUNT)),
      paints: mixPaints(skia, color),
    };
  });
}

export function disposeFacePaints(facePaints: readonly FacePaint[]): void {
  'worklet';
  for (const { paints } of facePaints) Object.values(paints).forEach((paint) => paint.dispose());
}
