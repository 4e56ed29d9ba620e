import { chance, easeInOut, mix } from '../lib/curves';
import type { Settings } from '../show/settings';

export type EyeSettings = Pick<Settings, 'blink' | 'glance' | 'followSinger'>;

/** Where the pupils point: each from -1 to 1, rightward and downward. */
export interface Gaze {
  x: number;
  y: number;
}

interface Interval {
  minMs: number;
  maxMs: number;
}

const BLINK_EVERY: Interval = { minMs: 2000, maxMs: 6000 };
const GLANCE_EVERY: Interval = { minMs: 1500, maxMs: 4000 };

// A lid drops faster than it lifts, and stays down for a frame even of a 30 Hz video.
const LID_DROP_MS = 70;
const LID_DOWN_MS = 40;
const LID_LIFT_MS = 140;

/** Eyes dart; a slow slide looks mechanical. */
const DART_MS = 140;
const HEAD_FOLLOWS_MS = 650;

/**
 * The latest of a series of randomly spaced events. Each falls early in a slot of its own, so it
 * is found without going through the ones before it.
 */
function latestEvent({ minMs, maxMs }: Interval, seed: number, tMs: number) {
  'worklet';
  const slotMs = (minMs + maxMs) / 2;
  const playMs = (maxMs - minMs) / 2;
  const ownMs = tMs + chance(seed, -1) * slotMs;
  const slot = Math.floor(ownMs / slotMs);
  const count = ownMs >= slot * slotMs + chance(seed, slot) * playMs ? slot : slot - 1;
  return { count, sinceMs: ownMs - count * slotMs - chance(seed, count) * playMs };
}

/** How far the lids are down, from 0 to 1. */
export function blinkAt(seed: number, tMs: number): number {
  'worklet';
  const { sinceMs } = latestEvent(BLINK_EVERY, seed, tMs);
  const liftingMs = sinceMs - LID_DROP_MS - LID_DOWN_MS;
  return easeInOut(sinceMs / LID_DROP_MS) - easeInOut(liftingMs / LID_LIFT_MS);
}

function glanceTarget(seed: number, count: number): Gaze {
  'worklet';
  return { x: 1.6 * chance(~seed, 2 * count) - 0.8, y: chance(~seed, 2 * count + 1) - 0.55 };
}

/** `headX` is `x` as the head follows it, more slowly. */
export function glanceAt(seed: number, tMs: number): Gaze & { headX: number } {
  'worklet';
  const { count, sinceMs } = latestEvent(GLANCE_EVERY, seed, tMs);
  const from = glanceTarget(seed, count - 1);
  const to = glanceTarget(seed, count);
  const share = easeInOut(sinceMs / DART_MS);
  const headX = mix(from.x, to.x, easeInOut(sinceMs / HEAD_FOLLOWS_MS));
  return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share), headX };
}
