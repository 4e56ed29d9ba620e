import type { Aspect } from '../../show/render';
import { type Size, STAGE } from '../layout';

/** Scenes are drawn at these sizes, and scaled to the video or the screen. */
export const SCENE_SIZES: Record<Aspect, Size> = {
  landscape: STAGE,
  portrait: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
};

/** The heights between which the pumpkins sit, stems and all. */
export interface Band {
  top: number;
  bottom: number;
}

/** Where one pumpkin touches the ground, and how wide it is. */
export interface Seat {
  x: number;
  y: number;
  width: number;
  /** How far its step reaches in front of it. */
  groundInFront: number;
}

/** The flat top of a step, a tomb or a row of bales, from its back to its front. */
export interface Step {
  backY: number;
  frontY: number;
}

export interface Seating {
  /** In reading order, as in the editor's line-up. */
  seats: Seat[];
  /** From the top down. The last is the ground. */
  steps: Step[];
  /** The widest pumpkin's width, to which the place is built. */
  unit: number;
}

/** For one to six pumpkins, the ways to share them among steps, from the top down. */
const ARRANGEMENTS = [
  [[1]],
  [[2], [1, 1]],
  [[3], [1, 2]],
  [[4], [2, 2], [1, 2, 1]],
  [[5], [2, 3], [2, 1, 2]],
  [[6], [3, 3], [1, 2, 3], [2, 2, 2]],
];

/** Each further step has to make the pumpkins this much bigger. */
const WORTH_A_STEP = 1.03;

const USABLE_WIDTH = 0.9;

/** Of the scene's width. Any larger, and a few pumpkins would hide the place. */
const LARGEST: Record<Aspect, number> = { landscape: 0.27, portrait: 0.66, square: 0.52 };

/** When pumpkins don't fill their band, most of the spare room goes to the sky. */
const SPARE_ROOM_BELOW = 0.25;

/** More bare ground than this is broken by one more step. */
const MOST_GROUND = 380;
const LAST_RISER = 150;

// The rest are in pumpkin widths.
const PUMPKIN_HEIGHT = 1.02;
const PITCH = { least: 1.06, most: 1.36 };
/** Low enough to make a heap, and high enough that no pumpkin hides the face behind it. */
const RISE = 0.76;
const TREAD_BEHIND = 0.2;
const TREAD_IN_FRONT = 0.15;

/** Seats pumpkins of the given scales on steps, as large as the band allows. */
export function seatPumpkins(aspect: Aspect, scales: number[], band: Band): Seating {
  const { width, height } = SCENE_SIZES[aspect];
  const { rows, spots, unit, pitch, heapHeight } = (ARRANGEMENTS[scales.length - 1] ?? [])
    .map((arrangement) => fit(arrangement, aspect, band))
    .reduce((best, next) => (next.unit > WORTH_A_STEP * best.unit ? next : best));

  const lowestY = band.bottom - SPARE_ROOM_BELOW * (band.bottom - band.top - heapHeight);
  const rowY = (row: number) => lowestY - (rows.length - 1 - row) * RISE * unit;
  const isRaised = height - lowestY > MOST_GROUND;
  const frontY = (row: number) =>
    isRaised || row < rows.length - 1 ? rowY(row) + TREAD_IN_FRONT * unit : height;

  const steps = rows.map((_, row) => ({
    backY: rowY(row) - TREAD_BEHIND * unit,
    frontY: frontY(row),
  }));
  if (isRaised) steps.push({ backY: frontY(rows.length - 1) + LAST_RISER, frontY: height });

  const largest = Math.max(...scales);
  const seats = spots.map(({ row, column }, index) => ({
    x: width / 2 + column * pitch,
    y: rowY(row),
    width: unit * Math.sqrt((scales[index] ?? largest) / largest),
    groundInFront: frontY(row) - rowY(row),
  }));
  return { unit, seats, steps };
}

function fit(rows: number[], aspect: Aspect, band: Band) {
  const { width } = SCENE_SIZES[aspect];
  const spots = rows.flatMap((_, row) => columnsOf(rows, row).map((column) => ({ row, column })));
  const columns = 2 * Math.max(...spots.map(({ column }) => column)) + 1;
  const columnWidth = (width * USABLE_WIDTH) / columns;
  const high = (rows.length - 1) * RISE + PUMPKIN_HEIGHT;
  const unit = Math.min(
    columnWidth / PITCH.least,
    (band.bottom - band.top) / high,
    LARGEST[aspect] * width,
  );
  const pitch = Math.min(columnWidth, PITCH.most * unit);
  return { rows, spots, unit, pitch, heapHeight: high * unit };
}

/** Places from the center line. Equal rows shift apart, so each peeks between the next. */
function columnsOf(rows: number[], row: number): number[] {
  const count = rows[row] ?? 0;
  const staggered = rows.length > 1 && rows.every((other) => other === count);
  const shift = staggered ? 0.25 - (row % 2) / 2 : 0;
  return Array.from({ length: count }, (_, place) => place - (count - 1) / 2 + shift);
}
