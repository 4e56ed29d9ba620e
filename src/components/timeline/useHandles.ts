import { useRef } from 'react';

import { type Edge, edgeNear, moveEdge, type Range } from './range';

/** The two handles of a timeline's range. Without a range there is never one to grab. */
export function useHandles(range: Range | undefined, durationMs: number) {
  const held = useRef<Edge | null>(null);

  function move(edge: Edge, toMs: number, report?: Range['onChange']) {
    if (!range) return;
    const moved = moveEdge(range, edge, toMs, durationMs);
    if (moved[edge] !== range[edge]) report?.(moved);
  }

  return {
    grabNear(tMs: number, reachMs: number) {
      held.current = range ? edgeNear(range, tMs, reachMs) : null;
    },
    heldEdge: () => held.current,
    move: (edge: Edge, toMs: number) => move(edge, toMs, range?.onChange),
    drag: (edge: Edge, toMs: number) => move(edge, toMs, range?.onDrag ?? range?.onChange),
    release(atMs: number) {
      if (held.current && range?.onDrag)
        range.onChange(moveEdge(range, held.current, atMs, durationMs));
    },
  };
}
