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

/** The nearer edge, if it is within reach. */
export function edgeNear(range: Span, tMs: number, reachMs: number): Edge | null {
  const edge = tMs < (range.startMs + range.endMs) / 2 ? 'startMs' : 'endMs';
  return Math.abs(tMs - range[edge]) <= reachMs ? edge : null;
}
