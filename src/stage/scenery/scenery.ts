import type { SkPaint, SkPath } from '@shopify/react-native-skia';

import { type Brush, downward, paintOf, pathOf } from './brush';
import { paintGraveyard } from './graveyard/paintGraveyard';
import { paintPhoto } from './paintPhoto';
import { paintPatch } from './patch/paintPatch';
import { paintPorch } from './porch/paintPorch';
import type { Setting } from './setting';
import { paintSprite, type Sprite } from './sprite';
import type { Face } from '../../show/pumpkin';
import type { Place } from '../../show/render';
import { type Body, createBody, createRind, disposeBody } from '../body/body';
import { paintGround } from '../body/ground';
import type { SkiaApi } from '../skia';

/** A place and its pumpkins, with all that holds still painted ahead. */
export interface Scenery {
  setting: Setting;
  backdrop: Sprite;
  bodies: Body[];
  rind: SkPaint;
  flier: { body: SkPath; wings: SkPath; paint: SkPaint; sizes: number[] };
  firefly: SkPaint;
}

const BAT = {
  body: 'M-5 -14 L-2 -9 H2 L5 -14 Q9 2 0 13 Q-9 2 -5 -14',
  wings:
    'M0 -3 Q14 -4 18 -20 Q38 -20 50 -2 Q38 -8 33 4 Q23 -4 17 8 Q8 2 0 9 Q-8 2 -17 8 Q-23 -4 -33 4 Q-38 -8 -50 -2 Q-38 -20 -18 -20 Q-14 -4 0 -3',
  color: '#07081A',
  sizes: [1, 0.8, 0.6],
};

/** Its eyes and mouth wind the other way, which leaves them open. */
const GHOST = {
  body:
    'M-32 -16 A32 34 0 0 1 32 -16 Q32 24 44 50 Q30 56 22 44 Q14 60 2 46 Q-10 58 -16 42 Q-26 50 -33 42Z ' +
    'M-12 -30 a5 8 0 1 0 0.1 0Z M12 -30 a5 8 0 1 0 0.1 0Z M0 -8 a6 8 0 1 0 0.1 0Z',
  wings: 'M28 -4 Q46 -6 54 -22 Q66 -6 30 18Z M-28 -4 Q-46 -6 -54 -22 Q-66 -6 -30 18Z',
  color: '#A8DCD4',
  sizes: [1.15],
};

const PLACES = {
  porch: { paint: paintPorch, flier: BAT, firefly: '#FFD250' },
  graveyard: { paint: paintGraveyard, flier: GHOST, firefly: '#7CFFC8' },
  patch: { paint: paintPatch, flier: BAT, firefly: '#FFD250' },
} satisfies Record<Place, unknown>;

/** Darkens the foot of the picture, and warms the air around each pumpkin. */
function paintLighting(brush: Brush, { width, height, seats }: Setting) {
  const shadeY = 0.86 * height;
  const shade = downward(shadeY, height, { 0: '#07061000', 100: '#07061090' });
  brush.box(0, shadeY, width, height - shadeY, shade);
  for (const { x, y, width: size } of seats) {
    brush.oval([x, y - 0.36 * size], [0.85 * size, 0.72 * size], {
      40: '#FF7A1E38',
      70: '#FF7A1E10',
      100: '#FF7A1E00',
    });
  }
}

/** `behind` is a place, or a photo's file. Hand the result to `disposeScenery` when done. */
export function buildScenery(
  skia: SkiaApi,
  behind: Place | Uint8Array,
  setting: Setting,
  faces: readonly Face[],
  pixelsPerUnit: number,
): Scenery {
  const { width, height, seats } = setting;
  const isPlace = typeof behind === 'string';
  const { paint, flier, firefly } = PLACES[isPlace ? behind : 'porch'];
  const seated = faces.flatMap((face, index) => {
    const seat = seats[index];
    return seat ? { face, seat } : [];
  });

  return {
    setting,
    backdrop: paintSprite(skia, { x: 0, y: 0, width, height }, pixelsPerUnit, (brush) => {
      if (isPlace) paint(brush, setting);
      else paintPhoto(skia, brush, setting, behind);
      paintLighting(brush, setting);
      for (const { face, seat } of seated) paintGround(brush, seat, face.glowColor);
    }),
    bodies: seated.map(({ face, seat }, index) =>
      createBody(skia, face, seat, index, pixelsPerUnit),
    ),
    rind: createRind(skia, seats, pixelsPerUnit),
    flier: {
      body: pathOf(skia, flier.body),
      wings: pathOf(skia, flier.wings),
      paint: paintOf(skia, flier.color),
      sizes: flier.sizes,
    },
    firefly: paintOf(skia, {
      center: [0, 0],
      radius: 1,
      stops: { 10: '#FFF6C0', 24: `${firefly}70`, 100: `${firefly}00` },
    }),
  };
}

export function disposeScenery({ backdrop, bodies, rind, flier, firefly }: Scenery): void {
  'worklet';
  bodies.forEach(disposeBody);
  for (const held of [backdrop.image, rind, flier.body, flier.wings, flier.paint, firefly])
    held.dispose();
}
