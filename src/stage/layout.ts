import { clamp } from '../lib/curves';
import type { Layout, Placement } from '../show/layout';
import type { Pumpkin } from '../show/pumpkin';
import type { Show } from '../show/show';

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
    return {
      // Its center stays on the stage, where it can still be tapped.
      x: stage.width * clamp(across + pumpkin.offsetX, 0, 1),
      y: stage.height * clamp(down + pumpkin.offsetY, 0, 1),
      size: size * pumpkin.scale,
      stretch: 1,
      rotationDeg: 0,
    };
  });
  return { placements, brightness: 1, glow: 1, mirrored: false };
}

/**
 * The show's own alignment, else the porch's, else the line-up. A pumpkin that an alignment
 * doesn't cover takes its place in the line-up.
 */
export function projectorLayout(
  show: Pick<Show, 'pumpkins' | 'pumpkinCount' | 'stageLayout'>,
  porchLayout: Layout | null,
): Layout {
  const linedUp = lineUp(show.pumpkins, show.pumpkinCount);
  const aligned = show.stageLayout ?? porchLayout ?? linedUp;
  const placements = linedUp.placements.map((spot, index) => aligned.placements[index] ?? spot);
  return { ...aligned, placements };
}

/** The box that a face fills, before it is rotated. */
export function sizeOf({ size, stretch }: Placement): Size {
  return { width: size * stretch, height: size };
}
