import type { SkPaint, SkPath } from '@shopify/react-native-skia';

import { clamp } from '../../lib/curves';
import type { Layout, Placement } from '../../show/layout';
import type { Pumpkin } from '../../show/pumpkin';
import type { Aspect } from '../../show/render';
import { FACE_SIZE } from '../outline';
import type { SkiaApi } from '../skia';
import { type Brush, downward, paintOf, pathOf } from './brush';
import { paintNight, type Sky } from './paintNight';
import { paintPumpkin, PUMPKIN } from './paintPumpkin';
import { paintCobweb, paintLights } from './paintTrimmings';
import { paintRailing, paintSteps } from './paintWoodwork';
import { SCENE_SIZES, type Seat, type Seating, seatPumpkins } from './seating';
import { paintSprite, type Sprite } from './sprite';

export interface Body {
  /** Which pumpkin this is, counted from 0. */
  index: number;
  seat: Seat;
  placement: Placement;
  sprite: Sprite;
  /** The light that its face throws on the boards, on a circle of radius 1. */
  spill: SkPaint;
}

/** The night scene under the faces, with all that holds still painted ahead. */
export interface PorchSet {
  layout: Layout;
  sky: Sky;
  backdrop: Sprite;
  /** From the back to the front. */
  bodies: Body[];
  bat: { body: SkPath; wings: SkPath; paint: SkPaint };
  firefly: SkPaint;
}

// No two pumpkins grow alike, or sit quite straight.
const STRETCHES = [1, 0.92, 1.04, 0.95, 1.03, 0.94];
const LEANS_DEG = [-1, 2, -1.5, 2.5, -2.5, 1.5];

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
    brush.oval([x, y - 0.025 * size], [0.56 * size, 0.11 * size], {
      55: '#050208F0',
      100: '#05020800',
    });
  }
}

function bodyOf(
  skia: SkiaApi,
  { face }: Pumpkin,
  seat: Seat,
  index: number,
  pixelsPerUnit: number,
): Body {
  const scale = seat.width / PUMPKIN.width;
  const color = face.glowColor;
  return {
    index,
    seat,
    placement: {
      x: seat.x,
      y: seat.y - scale * PUMPKIN.bottom,
      size: scale * FACE_SIZE,
      stretch: STRETCHES[index] ?? 1,
      rotationDeg: LEANS_DEG[index] ?? 0,
    },
    sprite: paintSprite(skia, PUMPKIN.bounds, scale * pixelsPerUnit, (brush) =>
      paintPumpkin(brush, index),
    ),
    spill: paintOf(skia, {
      center: [0, 0],
      radius: 1,
      stops: { 0: `${color}D0`, 45: `${color}60`, 100: `${color}00` },
    }),
  };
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
  const bodies = pumpkins.flatMap((pumpkin, index) => {
    const seat = seating.seats[index];
    return seat ? bodyOf(skia, pumpkin, seat, index, pixelsPerUnit) : [];
  });
  const placements = bodies.map(({ placement }) => placement);

  return {
    layout: { placements, brightness: 1, glow: 1, mirrored: false },
    sky,
    backdrop: paintSprite(skia, { x: 0, y: 0, ...SCENE_SIZES[aspect] }, pixelsPerUnit, (brush) =>
      paintBackdrop(brush, aspect, sky, seating),
    ),
    bodies: bodies.sort((a, b) => a.seat.y - b.seat.y),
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
  const ofBodies = bodies.flatMap(({ sprite, spill }) => [sprite.image, spill]);
  for (const held of [backdrop.image, bat.body, bat.wings, bat.paint, firefly, ...ofBodies])
    held.dispose();
}
