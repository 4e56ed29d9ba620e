import type { SkCanvas } from '@shopify/react-native-skia';

import { chance, wander } from '../../lib/curves';
import { drawBall } from '../drawBall';
import type { PorchSet } from './porch';
import { drawSprite } from './sprite';

const BATS = 3;
const BAT_LAP_MS = 17_000;
const WINGBEAT_MS = 420;

const FIREFLIES = 9;
const FIREFLY_DRIFT_MS = 3500;
const FIREFLY_BLINK_MS = 1300;

/** Bats fly figures of eight across the moon. */
function drawBats(canvas: SkCanvas, { sky: { moon }, bat }: PorchSet, tMs: number) {
  'worklet';
  for (let index = 0; index < BATS; index++) {
    const lap = 2 * Math.PI * (tMs / BAT_LAP_MS) + 1.9 * index;
    const flap = Math.sin(2 * Math.PI * (tMs / WINGBEAT_MS) + 2 * index);
    const size = (moon.radius / 150) * (1 - 0.2 * index);
    canvas.save();
    canvas.translate(
      moon.x + moon.radius * (1.9 * Math.sin(lap) - 0.7),
      moon.y + moon.radius * 0.45 * Math.sin(2 * lap + index) + 2 * flap,
    );
    canvas.rotate(18 * Math.cos(lap), 0, 0);
    canvas.scale(size, size);
    canvas.drawPath(bat.body, bat.paint);
    canvas.scale(0.9 + 0.1 * flap, 0.8 + 0.45 * flap);
    canvas.drawPath(bat.wings, bat.paint);
    canvas.restore();
  }
}

function drawFireflies(canvas: SkCanvas, { sky, firefly }: PorchSet, tMs: number) {
  'worklet';
  for (let index = 0; index < FIREFLIES; index++) {
    const drift = tMs / FIREFLY_DRIFT_MS + chance(1, index);
    const x = (sky.width * (index + 0.5)) / FIREFLIES + 90 * wander(3 * index, drift);
    const y = sky.horizonY - 30 + 130 * wander(3 * index + 1, drift + 0.5);
    firefly.setAlphaf(0.55 + 0.45 * wander(3 * index + 2, tMs / FIREFLY_BLINK_MS));
    drawBall(canvas, firefly, x, y, 22, 22);
  }
}

/** Draws all of the porch look but the pumpkins, which go over it. */
export function drawPorch(canvas: SkCanvas, porch: PorchSet, tMs: number): void {
  'worklet';
  drawSprite(canvas, porch.backdrop);
  drawBats(canvas, porch, tMs);
  drawFireflies(canvas, porch, tMs);
}
