import type { SkCanvas } from '@shopify/react-native-skia';

import { chance, wander } from '../../lib/curves';
import { drawBall } from '../drawBall';
import type { Scenery } from './scenery';

const LAP_MS = 17_000;
const WINGBEAT_MS = 420;

const FIREFLIES = 9;
const FIREFLY_DRIFT_MS = 3500;
const FIREFLY_BLINK_MS = 1300;

/** Bats or ghosts fly figures of eight across the moon. */
function drawFliers(canvas: SkCanvas, { setting: { moon }, flier }: Scenery, tMs: number) {
  'worklet';
  flier.sizes.forEach((ownSize, index) => {
    const lap = 2 * Math.PI * (tMs / LAP_MS) + 1.9 * index;
    const flap = Math.sin(2 * Math.PI * (tMs / WINGBEAT_MS) + 2 * index);
    const size = (moon.radius / 150) * ownSize;
    canvas.save();
    canvas.translate(
      moon.x + moon.radius * (1.9 * Math.sin(lap) - 0.7),
      moon.y + moon.radius * 0.45 * Math.sin(2 * lap + index) + 2 * flap,
    );
    canvas.rotate(18 * Math.cos(lap), 0, 0);
    canvas.scale(size, size);
    canvas.drawPath(flier.body, flier.paint);
    canvas.scale(0.9 + 0.1 * flap, 0.8 + 0.45 * flap);
    canvas.drawPath(flier.wings, flier.paint);
    canvas.restore();
  });
}

function drawFireflies(canvas: SkCanvas, { setting, firefly }: Scenery, tMs: number) {
  'worklet';
  for (let index = 0; index < FIREFLIES; index++) {
    const drift = tMs / FIREFLY_DRIFT_MS + chance(1, index);
    const x = (setting.width * (index + 0.5)) / FIREFLIES + 90 * wander(3 * index, drift);
    const y = setting.horizonY - 30 + 130 * wander(3 * index + 1, drift + 0.5);
    firefly.setAlphaf(0.55 + 0.45 * wander(3 * index + 2, tMs / FIREFLY_BLINK_MS));
    drawBall(canvas, firefly, x, y, 22, 22);
  }
}

/** Draws what moves between a place's backdrop and its pumpkins. */
export function drawWildlife(canvas: SkCanvas, scenery: Scenery, tMs: number): void {
  'worklet';
  drawFliers(canvas, scenery, tMs);
  drawFireflies(canvas, scenery, tMs);
}
