import { type ActTrack, bitOf } from './acts';
import type { Expression } from './expression';
import { addMove } from './move';
import { MOVE_NAMES, MOVES } from './moves';
import type { Actor } from './score';
import { easeInOut } from '../lib/curves';

/** What one pumpkin's acts add up to, at one moment. */
export interface Acting {
  actor: Actor;
  expression: Expression;
  /** How far its eyes, and its head, are turned to each pumpkin: from 0 to 1. */
  watching: number[];
  facing: number[];
  swayDeg: number;
  stemDeg: number;
}

/** No actor is further ahead of the others, or behind them. */
const MOST_LAG_MS = 50;

// Eyes dart, and the head follows them: there, and back again.
const EYES_TURN_MS = 150;
const HEAD_TURN_MS = 480;

export function startActing(actors: readonly Actor[]): Acting[] {
  'worklet';
  return actors.map((actor) => ({
    actor,
    expression: { ...actor.stance },
    watching: new Array<number>(actors.length).fill(0),
    facing: new Array<number>(actors.length).fill(0),
    swayDeg: 0,
    stemDeg: 0,
  }));
}

function firstNotOver({ allOverMs }: ActTrack, tMs: number): number {
  'worklet';
  let low = 0;
  let high = allOverMs.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((allOverMs[middle] ?? 0) <= tMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A new look takes over from those that began before it. */
function turnToward(shares: number[], toward: number, share: number) {
  'worklet';
  for (let index = 0; index < shares.length; index++) {
    shares[index] = (1 - share) * (shares[index] ?? 0) + (toward & bitOf(index + 1) ? share : 0);
  }
}

/** Turns a pumpkin to those whose bits are in `toward`. */
export function addLook(
  { watching, facing }: Acting,
  toward: number,
  sinceMs: number,
  untilMs: number,
): void {
  'worklet';
  const eyesUntilMs = untilMs - (HEAD_TURN_MS - EYES_TURN_MS);
  const eyes = easeInOut(sinceMs / EYES_TURN_MS) * easeInOut(eyesUntilMs / EYES_TURN_MS);
  turnToward(watching, toward, eyes);
  turnToward(facing, toward, easeInOut(sinceMs / HEAD_TURN_MS) * easeInOut(untilMs / HEAD_TURN_MS));
}

/** Adds the acts that are under way at `tMs`, scaled for each pumpkin by `sizes` if it is given. */
export function playActs(cast: Acting[], track: ActTrack, tMs: number, sizes?: number[]): void {
  'worklet';
  for (let act = firstNotOver(track, tMs - MOST_LAG_MS); act < track.move.length; act++) {
    const startMs = track.startMs[act] ?? 0;
    const endMs = track.endMs[act] ?? 0;
    const name = MOVE_NAMES[track.move[act] ?? 0];
    if (startMs > tMs + MOST_LAG_MS) return;
    if (!name || endMs < tMs - MOST_LAG_MS) continue;

    const who = track.who[act] ?? 0;
    const toward = track.toward[act] ?? 0;
    const speed = track.speed[act] ?? 1;
    const lengthMs = speed * (endMs - startMs);
    for (let index = 0; index < cast.length; index++) {
      const acting = cast[index];
      if (!acting || !(who & bitOf(index + 1))) continue;
      const sinceMs = speed * (tMs - acting.actor.lagMs - startMs);
      const size = (track.size[act] ?? 1) * (sizes?.[index] ?? 1);
      addMove(acting.expression, MOVES[name], sinceMs, lengthMs, size, track.side[act] ?? 1);
      if (toward) addLook(acting, toward, sinceMs, lengthMs - sinceMs);
    }
  }
}
