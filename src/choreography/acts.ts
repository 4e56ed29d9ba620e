import { MOVE_NAMES, type MoveName, MOVES } from './moves';
import type { Span } from '../lib/spans';

/** One move, made by some pumpkins at some time. Planning a song is making a list of these. */
export interface Act extends Span {
  move: MoveName;
  who: readonly number[];
  /** Whom they look at meanwhile. A pumpkin that is told to look at itself faces the audience. */
  toward?: readonly number[];
  /** 1 unless given. */
  size?: number;
  /** -1 mirrors the move. */
  side?: number;
  /** 0.5 makes a loop and its fades take twice as long. */
  speed?: number;
}

/** Acts in order of their starts, as columns, so that the UI thread gets each column in one copy. */
export interface ActTrack {
  startMs: Float64Array;
  endMs: Float64Array;
  /** When this act and all before it are over. */
  allOverMs: Float64Array;
  /** Indexes into `MOVE_NAMES`. */
  move: Uint8Array;
  /** Sums of `bitOf` each pumpkin. */
  who: Uint8Array;
  toward: Uint8Array;
  size: Float32Array;
  side: Int8Array;
  speed: Float32Array;
}

const MOVE_INDEXES = new Map(MOVE_NAMES.map((name, index) => [name, index]));

export function bitOf(pumpkin: number): number {
  'worklet';
  return 1 << (pumpkin - 1);
}

export function bitsOf(pumpkins: readonly number[]): number {
  'worklet';
  let bits = 0;
  for (let index = 0; index < pumpkins.length; index++) bits |= bitOf(pumpkins[index] ?? 0);
  return bits;
}

/** One pumpkin's move, at its usual length. */
export function actOf(move: MoveName, pumpkin: number, startMs: number, more?: Partial<Act>): Act {
  return { move, who: [pumpkin], startMs, endMs: startMs + MOVES[move].ms, ...more };
}

export function trackOf(acts: readonly Act[]): ActTrack {
  const { length } = acts;
  const track = {
    startMs: new Float64Array(length),
    endMs: new Float64Array(length),
    allOverMs: new Float64Array(length),
    move: new Uint8Array(length),
    who: new Uint8Array(length),
    toward: new Uint8Array(length),
    size: new Float32Array(length),
    side: new Int8Array(length),
    speed: new Float32Array(length),
  };
  let allOverMs = -Infinity;
  [...acts]
    .sort((a, b) => a.startMs - b.startMs)
    .forEach(({ startMs, endMs, move, who, toward, size = 1, side = 1, speed = 1 }, index) => {
      allOverMs = Math.max(allOverMs, endMs);
      track.startMs[index] = startMs;
      track.endMs[index] = endMs;
      track.allOverMs[index] = allOverMs;
      track.move[index] = MOVE_INDEXES.get(move) ?? 0;
      track.who[index] = bitsOf(who);
      track.toward[index] = toward ? bitsOf(toward) : 0;
      track.size[index] = size;
      track.side[index] = side;
      track.speed[index] = speed;
    });
  return track;
}
