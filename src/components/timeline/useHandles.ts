import { useRef } from 'react';

import { type Edge, moveEdge, moveWhole, partNear, type Range } from './range';
import type { Span } from '../../lib/spans';

interface Grip {
  part: Edge | 'whole';
  atMs: number;
  /** The range as it was then. */
  from: Span;
}

/** Drags a timeline's range by an edge or as a whole. Without a range there is nothing to grab. */
export function useHandles(range: Range | undefined, durationMs: number) {
  const held = useRef<Grip | null>(null);

  const draggedTo = ({ part, atMs, from }: Grip, tMs: number) =>
    part === 'whole'
      ? moveWhole(from, tMs - atMs, durationMs)
      : moveEdge(from, part, tMs, durationMs);

  function reportIfMoved(moved: Span, report?: Range['onChange']) {
    if (moved.startMs !== range?.startMs || moved.endMs !== range.endMs) report?.(moved);
  }

  return {
    grabNear(atMs: number, reachMs: number) {
      const part = range && partNear(range, atMs, reachMs);
      const isStuck = part === 'whole' && range?.startMs === 0 && range.endMs >= durationMs;
      held.current = part && !isStuck ? { part, atMs, from: range } : null;
    },
    isHeld: () => held.current !== null,
    move(edge: Edge, toMs: number) {
      if (range) reportIfMoved(moveEdge(range, edge, toMs, durationMs), range.onChange);
    },
    drag(toMs: number) {
      if (held.current)
        reportIfMoved(draggedTo(held.current, toMs), range?.onDrag ?? range?.onChange);
    },
    release(atMs: number) {
      if (held.current && range?.onDrag) range.onChange(draggedTo(held.current, atMs));
    },
  };
}
