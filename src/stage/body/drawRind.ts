import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Body } from './body';
import { PUMPKIN } from './paintPumpkin';
import type { Head } from '../head';
import type { Point } from '../outline';
import { drawSprite } from '../scenery/sprite';
import { MODULATE, type SkiaApi, TRIANGLES } from '../skia';

const CELLS = 6;

const { width: WIDTH, height: HEIGHT } = PUMPKIN.rindBounds;

/** The exponent of the superellipse that just holds a pumpkin. An ellipse's is 2. */
const SQUARENESS = 2.5;

/** A net over the rind, row by row. Its corners are pulled in, since clear pixels cost as much as any. */
const KNOTS: Point[] = Array.from({ length: (CELLS + 1) ** 2 }, (_, knot) => {
  const across = (2 * (knot % (CELLS + 1))) / CELLS - 1;
  const down = (2 * Math.floor(knot / (CELLS + 1))) / CELLS - 1;
  const [wide, tall] = [Math.abs(across), Math.abs(down)];
  const reach = (wide ** SQUARENESS + tall ** SQUARENESS) ** (1 / SQUARENESS);
  const pull = reach > 0 ? Math.max(wide, tall) / reach : 0;
  return { x: (pull * across * WIDTH) / 2, y: (pull * down * HEIGHT) / 2 };
});

/** The knots of two triangles for each cell. */
const CORNERS = Array.from({ length: CELLS ** 2 }, (_, cell) => {
  const above = cell + Math.floor(cell / CELLS);
  const below = above + CELLS + 1;
  return [above, above + 1, below, above + 1, below + 1, below];
}).flat();

/** The ribs turn with the face, while the pumpkin's outline stays where it is. */
export function drawRind(
  skia: SkiaApi,
  canvas: SkCanvas,
  rind: SkPaint,
  head: Head,
  dim: number,
): void {
  'worklet';
  const turned = KNOTS.map(({ x, y }) => {
    const across = (2 * x) / WIDTH;
    const down = (2 * y) / HEIGHT;
    const nearness = Math.max(0, 1 - across * across - down * down);
    return { x: x + nearness * head.turnX, y: y + nearness * head.turnY };
  });
  // With its candle low, a pumpkin has only the moon to be seen by.
  const moonlit = Float32Array.of(1 - dim, 1 - 0.9 * dim, 1, 1);
  const shades = dim > 0 ? KNOTS.map(() => moonlit) : undefined;
  const net = skia.MakeVertices(TRIANGLES, turned, KNOTS, shades, CORNERS);
  canvas.drawVertices(net, MODULATE, rind);
  net.dispose();
}

/** A stem bends from its foot. It rides toward the viewer in a bow, and away as the head tips back. */
export function drawStem(canvas: SkCanvas, body: Body, head: Head, bendDeg: number): void {
  'worklet';
  const bend = (bendDeg * Math.PI) / 180;
  canvas.save();
  canvas.translate(0.28 * head.turnX, PUMPKIN.stemFootY + 0.28 * head.turnY);
  canvas.skew(-Math.tan(bend), 0);
  canvas.scale(1, Math.cos(bend));
  canvas.translate(0, -PUMPKIN.stemFootY);
  drawSprite(canvas, body.stem);
  canvas.restore();
}
