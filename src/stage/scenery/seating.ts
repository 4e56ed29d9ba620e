import type { Aspect } from '../../show/render';
import { type Size, STAGE } from '../layout';

/** Scenes are drawn at these sizes, and scaled to the video or the screen. */
export const SCENE_SIZES: Record<Aspect, Size> = {
  landscape: STAGE,
  portrait: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
};

/** Where one pumpkin touches the boards, and how wide it is. */
export interface Seat {
  x: number;
  y: number;
  width: number;
  /** How far its step reaches in front of it. */
  boardsInFront: number;
}

/** A porch step, from the back of its tread to the front. The top one is the porch's floor. */
export interface Step {
  backY: number;
  frontY: number;
}

export interface Seating {
  /** In reading order, as in the editor's line-up. */
  seats: Seat[];
  /** From the top down. */
  steps: Step[];
  /** The widest pumpkin's width, to which the porch is built. */
  unit: number;
}

/** For one to six pumpkins, how many sit on each step, from the top down. */
const ROWS: Record<Aspect, number[][]> = {
  landscape: [[1], [2], [3], [4], [2, 3], [3, 3]],
  square: [[1], [2], [1, 2], [2, 2], [2, 3], [1, 2, 3]],
  portrait: [[1], [1, 1], [1, 2], [1, 2, 1], [2, 1, 2], [1, 2, 1, 2]],
};

/** As shares of the height: the band that pumpkins may fill. Apps cover a tall video's foot. */
const BANDS: Record<Aspect, { top: number; bottom: number }> = {
  landscape: { top: 0.26, bottom: 0.875 },
  square: { top: 0.3, bottom: 0.89 },
  portrait: { top: 0.22, bottom: 0.86 },
};

const USABLE_WIDTH = 0.93;

/** When pumpkins don't fill their band, most of the spare room goes to the sky. */
const SPARE_ROOM_BELOW = 0.2;

// The rest are in pumpkin widths.
const PUMPKIN_HEIGHT = 0.86;
const PITCH = { least: 1.06, most: 1.36 };
/** Low enough to make a heap, and high enough that no pumpkin hides the face behind it. */
const RISE = 0.76;
const TREAD_BEHIND = 0.2;
const TREAD_IN_FRONT = 0.15;

/** Seats pumpkins of the given scales on the porch steps. */
export function seatPumpkins(aspect: Aspect, scales: number[]): Seating {
  const { width, height } = SCENE_SIZES[aspect];
  const band = BANDS[aspect];
  const rows = ROWS[aspect][scales.length - 1] ?? [scales.length];

  const spots = rows.flatMap((_, row) => columnsOf(rows, row).map((column) => ({ row, column })));
  const columns = 2 * Math.max(...spots.map(({ column }) => column)) + 1;
  const columnWidth = (width * USABLE_WIDTH) / columns;
  const high = (rows.length - 1) * RISE + PUMPKIN_HEIGHT;
  const bandHeight = height * (band.bottom - band.top);
  const unit = Math.min(columnWidth / PITCH.least, bandHeight / high);
  const lowestY = height * band.bottom - SPARE_ROOM_BELOW * (bandHeight - high * unit);
  const pitch = Math.min(columnWidth, PITCH.most * unit);
  const rowY = (row: number) => lowestY - (rows.length - 1 - row) * RISE * unit;
  const frontY = (row: number) =>
    row === rows.length - 1 ? height : rowY(row) + TREAD_IN_FRONT * unit;

  const largest = Math.max(...scales);
  return {
    unit,
    seats: spots.map(({ row, column }, index) => ({
      x: width / 2 + column * pitch,
      y: rowY(row),
      width: unit * Math.sqrt((scales[index] ?? largest) / largest),
      boardsInFront: frontY(row) - rowY(row),
    })),
    steps: rows.map((_, row) => ({
      backY: rowY(row) - TREAD_BEHIND * unit,
      frontY: frontY(row),
    })),
  };
}

/** Places from the center line. Two equal rows shift apart, so each peeks between the other. */
function columnsOf(rows: number[], row: number): number[] {
  const count = rows[row] ?? 0;
  const staggered = rows.length === 2 && rows[0] === rows[1];
  const shift = staggered ? 0.25 - row / 2 : 0;
  return Array.from({ length: count }, (_, place) => place - (count - 1) / 2 + shift);
}
