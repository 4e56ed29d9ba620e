import type { SkPaint, SkPath } from '@shopify/react-native-skia';

import { clamp } from '../../lib/curves';
import type { Pumpkin } from '../../show/pumpkin';
import type { Aspect } from '../../show/render';
import type { SkiaApi } from '../skia';
import { type Brush, downward, paintOf, pathOf } from './brush';
import { paintNight, type Sky } from './paintNight';
import { paintCobweb, paintLights } from './paintTrimmings';
import { paintRailing, paintSteps } from './paintWoodwork';
import { SCENE_SIZES, type Seating, seatPumpkins } from './seating';
import { paintSprite, type Sprite } from './sprite';
import { type Body, createBody, disposeBody } from '../body/body';

/** The night scene and its pumpkins, with all that holds still painted ahead. */
export interface PorchSet {
  sky: Sky;
  backdrop: Sprite;
  bodies: Body[];
  bat: { body: SkPath; wings: SkPath; paint: SkPaint };
  firefly: SkPaint;
}

const BAT_BODY = 'M-5 -14 L-2 -9 H2 L5 -14 Q9 2 0 13 Q-9 2 -5 -14';
const BAT_WINGS =
  'M0 -3 Q14 -4 18 -20 Q38 -20 50 -2 Q38 -8 33 4 Q23 -4 17 8 Q8 2 0 9 Q-8 2 -17 8 Q-23 -4 -33 4 Q-38 -8 -50 -2 Q-38 -20 -18 -20 Q-14 -4 0 -3';

function skyOver(aspect: Aspect, { steps, unit }: Seating): Sky {
  const { width } = SCENE_SIZES[aspect];
  const floorY = steps[0]?.backY ?? 0;
  const horizonY = floorY - clamp(0.62 * unit, 170, 280);
  const radius = clamp(0.2 * horizonY, 70, 150);
  return {
    width,
    floorY,
    horizonY,
    moon: {
      x: 0.86 * width - radius,
      y: 130 + radius + Math.max(0, 0.3 * (horizonY - 600)),
      radius,
    },
  };
}

function paintBackdrop(brush: Brush, aspect: Aspect, sky: Sky, { seats, steps }: Seating) {
  const { width, height } = SCENE_SIZES[aspect];
  paintNight(brush, sky);
  paintRailing(brush, width, sky.horizonY + 50, sky.floorY);
  paintSteps(brush, { width, height }, steps);
  paintCobweb(brush, width);
  paintLights(brush, width);
  brush.box(
    0,
    0.86 * height,
    width,
    0.14 * height,
    downward(0.86 * height, height, { 0: '#07061000', 100: '#070610A0' }),
  );
  for (const { x, y, width: size } of seats) {
    brush.oval([x, y - 0.36 * size], [0.85 * size, 0.72 * size], {
      40: '#FF7A1E38',
      70: '#FF7A1E10',
      100: '#FF7A1E00',
    });
  }
}

/** Hand the result to `disposePorch` when done, to free its pictures. */
export function buildPorch(
  skia: SkiaApi,
  aspect: Aspect,
  pumpkins: Pumpkin[],
  pixelsPerUnit: number,
): PorchSet {
  const seating = seatPumpkins(
    aspect,
    pumpkins.map(({ scale }) => scale),
  );
  const sky = skyOver(aspect, seating);
  const bodies = pumpkins.flatMap(({ face }, index) => {
    const seat = seating.seats[index];
    return seat ? createBody(skia, face, seat, index, pixelsPerUnit) : [];
  });

  return {
    sky,
    backdrop: paintSprite(skia, { x: 0, y: 0, ...SCENE_SIZES[aspect] }, pixelsPerUnit, (brush) =>
      paintBackdrop(brush, aspect, sky, seating),
    ),
    bodies,
    bat: {
      body: pathOf(skia, BAT_BODY),
      wings: pathOf(skia, BAT_WINGS),
      paint: paintOf(skia, '#07081A'),
    },
    firefly: paintOf(skia, {
      center: [0, 0],
      radius: 1,
      stops: { 10: '#FFF6C0', 24: '#FFD25070', 100: '#FFB64800' },
    }),
  };
}

export function disposePorch({ backdrop, bodies, bat, firefly }: PorchSet): void {
  'worklet';
  bodies.forEach(disposeBody);
  for (const held of [backdrop.image, bat.body, bat.wings, bat.paint, firefly]) held.dispose();
}
