import type { SkPaint } from '@shopify/react-native-skia';

import { type Ground, SHADOW, spillOf } from './ground';
import { paintPumpkin, paintStem, PUMPKIN, stemBounds } from './paintPumpkin';
import type { Placement } from '../../show/layout';
import type { Face } from '../../show/pumpkin';
import { FACE_SIZE } from '../outline';
import { paintOf } from '../scenery/brush';
import type { Seat } from '../scenery/seating';
import { paintSprite, type Sprite, textureOf } from '../scenery/sprite';
import type { SkiaApi } from '../skia';

/** A drawn pumpkin, but for its face and its rind. */
export interface Body extends Ground {
  placement: Placement;
  stem: Sprite;
}

// No two pumpkins grow alike, or sit quite straight.
const STRETCHES = [1, 0.92, 1.04, 0.95, 1.03, 0.94];
const LEANS_DEG = [-1, 2, -1.5, 2.5, -2.5, 1.5];

/** The texture that all these pumpkins share, in a face's own units. The caller disposes of it. */
export function createRind(skia: SkiaApi, seats: Seat[], pixelsPerUnit: number): SkPaint {
  const scale = Math.max(...seats.map(({ width }) => width)) / PUMPKIN.width;
  const sprite = paintSprite(skia, PUMPKIN.rindBounds, scale * pixelsPerUnit, paintPumpkin);
  return textureOf(skia, sprite);
}

/** Hand the result to `disposeBody` when done. */
export function createBody(
  skia: SkiaApi,
  { glowColor }: Face,
  seat: Seat,
  index: number,
  pixelsPerUnit: number,
): Body {
  const scale = seat.width / PUMPKIN.width;
  const sharpness = scale * pixelsPerUnit;
  const round = (stops: Record<number, string>) =>
    paintOf(skia, { center: [0, 0], radius: 1, stops });
  return {
    seat,
    placement: {
      x: seat.x,
      y: seat.y - scale * PUMPKIN.bottom,
      size: scale * FACE_SIZE,
      stretch: STRETCHES[index] ?? 1,
      rotationDeg: LEANS_DEG[index] ?? 0,
    },
    stem: paintSprite(skia, stemBounds(index), sharpness, (brush) => paintStem(brush, index)),
    shadow: round(SHADOW),
    spill: round(spillOf(glowColor)),
  };
}

export function disposeBody({ stem, shadow, spill }: Body): void {
  'worklet';
  for (const held of [stem.image, shadow, spill]) held.dispose();
}
