import { clamp } from '../../lib/curves';
import type { Span } from '../../lib/spans';

export interface Range extends Span {
  onChange: (range: Span) => void;
  /** If given, it hears of a handle's moves, and `onChange` only of where it is let go. */
  onDrag?: (range: Span) => void;
}

export type Edge = keyof Span;

/** Edges move in whole seconds, as they are shown, and stay at least one apart. */
export const RANGE_STEP_MS = 1000;

export function moveEdge(
  { startMs, endMs }: Span,
  edge: Edge,
  toMs: number,
  durationMs: number,
): Span {
  const tMs = Math.round(toMs / RANGE_STEP_MS) * RANGE_STEP_MS;
  if (edge === 'startMs')
    return { startMs: Math.max(0, Math.min(tMs, endMs - RANGE_STEP_MS)), endMs };
  if (toMs >= durationMs) return { startMs, endMs: durationMs };
  return { startMs, endMs: Math.min(durationMs, Math.max(tMs, startMs + RANGE_STEP_MS)) };
}

/** The same length of the song, some whole seconds earlier or later. */
export function moveWhole({ startMs, endMs }: Span, byMs: number, durationMs: number): Span {
  const steppedMs = Math.round(byMs / RANGE_STEP_MS) * RANGE_STEP_MS;
  const movedMs = clamp(steppedMs, -startMs, durationMs - endMs);
  return { startMs: startMs + movedMs, endMs: endMs + movedMs };
}

/** What a finger takes hold of. The edges leave the middle half of even a narrow range free. */
export function partNear({ startMs, endMs }: Span, tMs: number, reachMs: number) {
  const inwardMs = Math.min(reachMs, (endMs - startMs) / 4);
  if (tMs < startMs - reachMs || tMs > endMs + reachMs) return null;
  if (tMs <= startMs + inwardMs) return 'startMs';
  return tMs >= endMs - inwardMs ? 'endMs' : 'whole';
}
