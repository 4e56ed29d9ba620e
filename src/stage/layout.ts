import { clamp } from '../lib/curves';
import type { Layout, Placement } from '../show/layout';
import type { Placing, Pumpkin } from '../show/pumpkin';

export interface Size {
  width: number;
  height: number;
}

/** Faces are placed in this fixed space, so a layout is the same on every screen. */
export const STAGE: Size = { width: 1920, height: 1080 };

/** Leaves room around a face for its glow and its sway. */
const FACE_SHARE_OF_SPOT = 0.86;

/** Pumpkins stand side by side, unless another row makes them this much bigger. */
const WORTH_ANOTHER_ROW = 1.15;

function spotSize(count: number, rows: number, { width, height }: Size): number {
  return Math.min(width / Math.ceil(count / rows), height / rows);
}

function rowsFor(count: number, stage: Size): number {
  let best = 1;
  for (let rows = 2; rows <= count; rows++) {
    if (spotSize(count, rows, stage) > WORTH_ANOTHER_ROW * spotSize(count, best, stage))
      best = rows;
  }
  return best;
}

export function movedFrom(spot: Placement, placing: Placing, { width, height } = STAGE): Placement {
  return {
    ...spot,
    // Its center stays on the stage, where it can still be tapped.
    x: clamp(spot.x + width * placing.offsetX, 0, width),
    y: clamp(spot.y + height * placing.offsetY, 0, height),
    size: spot.size * placing.scale,
  };
}

/** The first `count` pumpkins in centered rows, each then moved and scaled as its owner asked. */
export function lineUp(pumpkins: readonly Pumpkin[], count: number, stage = STAGE): Layout {
  const rows = rowsFor(count, stage);
  const columns = Math.ceil(count / rows);
  const size = FACE_SHARE_OF_SPOT * spotSize(count, rows, stage);

  const placements = pumpkins.slice(0, count).map((pumpkin, index): Placement => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, count - row * columns);
    const across = 0.5 + ((index % columns) - (inRow - 1) / 2) / columns;
    const down = (row + 0.5) / rows;
    const spot = {
      x: stage.width * across,
      y: stage.height * down,
      size,
      stretch: 1,
      rotationDeg: 0,
    };
    return movedFrom(spot, pumpkin, stage);
  });
  return { placements, brightness: 1, glow: 1, mirrored: false };
}

/** The box that a face fills, before it is rotated. */
export function sizeOf({ size, stretch }: Placement): Size {
  return { width: size * stretch, height: size };
}
