import { useMemo, useState } from 'react';

import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { type Direction, emptyDirection } from '../../show/direction';

export type Directing = ReturnType<typeof useDirecting>;

/** A show's direction, and changes to it that are saved at once and can be undone. */
export function useDirecting(showId: string) {
  const { library, shows } = useApp();
  const empty = useMemo(() => emptyDirection(showId), [showId]);
  const direction = useRecord(library.directions, showId) ?? empty;
  // Both have their nearest step first.
  const [past, setPast] = useState<Direction[]>([]);
  const [future, setFuture] = useState<Direction[]>([]);

  function direct(changes: Partial<Direction>) {
    // Read afresh, since a file picker may call this long after the render that made it.
    const current = library.directions.get(showId) ?? empty;
    setPast((steps) => [current, ...steps]);
    setFuture([]);
    shows.direct({ ...current, ...changes });
  }

  function undo() {
    const [previous, ...earlier] = past;
    if (!previous) return;
    setPast(earlier);
    setFuture([direction, ...future]);
    shows.direct(previous);
  }

  function redo() {
    const [next, ...later] = future;
    if (!next) return;
    setPast([direction, ...past]);
    setFuture(later);
    shows.direct(next);
  }

  return { direction, direct, undo, redo, canUndo: past.length > 0, canRedo: future.length > 0 };
}
