import { type Channel, CHANNELS, type Expression, SIDED_CHANNELS } from './expression';
import { easeInOut } from '../lib/curves';

/** A channel's extremes, by how far through the move they come, in percent. It eases between them. */
type Keys = Record<number, number>;

/** A gesture or a dance, as it is written in the tables. */
export interface MoveSheet extends Partial<Record<Channel, Keys | number>> {
  /** Its usual length. A move that is held or looped has none. */
  ms?: number;
  /** It grows from nothing over this long, and dies away likewise. */
  fadeMs?: number;
  /** The keys repeat this often. Without it they span the move, from 0 and back to 0. */
  loopMs?: number;
}

interface Key {
  /** From 0 to 1. */
  at: number;
  value: number;
}

interface Curve {
  channel: Channel;
  sided: boolean;
  keys: Key[];
}

/** A move made ready to play. Its times are 0 where the sheet gives none. */
export interface Move {
  ms: number;
  fadeMs: number;
  loopMs: number;
  curves: Curve[];
}

function keysOf(written: Keys | number, loops: boolean): Key[] {
  if (typeof written === 'number') return [{ at: 0, value: written }];
  const keys = Object.entries(loops ? written : { 0: 0, 100: 0, ...written }).map(
    ([percent, value]) => ({ at: Number(percent) / 100, value }),
  );
  if (!loops) return keys;
  const inLap = (lap: number) => (key: Key) => ({ ...key, at: key.at + lap });
  return [...keys.slice(-1).map(inLap(-1)), ...keys, ...keys.slice(0, 1).map(inLap(1))];
}

export function moveFrom(sheet: MoveSheet): Move {
  const { ms = 0, fadeMs = 0, loopMs = 0 } = sheet;
  const curves = CHANNELS.flatMap((channel) => {
    const written = sheet[channel];
    if (written === undefined) return [];
    return { channel, sided: SIDED_CHANNELS.includes(channel), keys: keysOf(written, loopMs > 0) };
  });
  return { ms, fadeMs, loopMs, curves };
}

function valueAt(keys: Key[], progress: number): number {
  'worklet';
  let from = keys[0];
  let to = keys[1];
  for (let next = 2; to && to.at <= progress; next++) {
    from = to;
    to = keys[next];
  }
  if (!from || !to) return from?.value ?? 0;
  return from.value + (to.value - from.value) * easeInOut((progress - from.at) / (to.at - from.at));
}

/** Adds a move that began `sinceMs` ago and lasts `lengthMs`. A `side` of -1 mirrors it. */
export function addMove(
  expression: Expression,
  { fadeMs, loopMs, curves }: Move,
  sinceMs: number,
  lengthMs: number,
  size: number,
  side: number,
): void {
  'worklet';
  if (sinceMs < 0 || sinceMs >= lengthMs) return;
  const isFading = sinceMs < fadeMs || lengthMs - sinceMs < fadeMs;
  const fade = isFading
    ? easeInOut(sinceMs / fadeMs) * easeInOut((lengthMs - sinceMs) / fadeMs)
    : 1;
  // A loop's first lap starts once it has faded in.
  const laps = loopMs ? (sinceMs - fadeMs) / loopMs : sinceMs / lengthMs;
  const progress = laps - Math.floor(laps);
  for (const { channel, sided, keys } of curves) {
    expression[channel] += size * fade * (sided ? side : 1) * valueAt(keys, progress);
  }
}
