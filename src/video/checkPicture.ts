import { drawImageFile } from '../stage/drawImageFile';
import { paintImage } from '../stage/paintImage';
import type { SkiaApi } from '../stage/skia';

/** Some Android encoders report success, and write a picture that is skewed or wrongly colored. */
export class BadPictureError extends Error {
  constructor() {
    super("The encoder's picture isn't the one that it was given");
  }
}

/** Pictures are compared as this many cells each way, which evens out the loss in compression. */
const CELLS = 48;
const BYTES_PER_CELL = 4;

/** Of 255. A decoder that guesses another color standard is off by up to about 35. */
const MOST_DIFFERENCE = 56;

/** Dark cells look alike however they are garbled, and most of the projector look is dark. */
const LIT_FROM = 72;
const MOST_WRONG_SHARE = 0.2;

function cellsOf(skia: SkiaApi, jpeg: Uint8Array): number[][] {
  const grid = { x: 0, y: 0, width: CELLS, height: CELLS };
  const image = paintImage(skia, grid, (canvas) => drawImageFile(skia, canvas, jpeg, () => grid));
  const bytes = Array.from(image.readPixels() ?? []);
  image.dispose();
  return Array.from({ length: CELLS * CELLS }, (_, cell) =>
    bytes.slice(cell * BYTES_PER_CELL, cell * BYTES_PER_CELL + 3),
  );
}

/** Whether two JPEGs have the same colors in the same places. */
export function looksAlike(skia: SkiaApi, source: Uint8Array, result: Uint8Array): boolean {
  const resultCells = cellsOf(skia, result);
  let lit = 0;
  let wrong = 0;
  cellsOf(skia, source).forEach((color, cell) => {
    const other = resultCells[cell] ?? [];
    if (Math.max(...color, ...other) < LIT_FROM) return;
    lit += 1;
    if (color.some((level, channel) => Math.abs(level - (other[channel] ?? 0)) > MOST_DIFFERENCE))
      wrong += 1;
  });
  return wrong <= MOST_WRONG_SHARE * lit;
}
