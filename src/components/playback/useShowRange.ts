import { useState } from 'react';

import type { Span } from '../../lib/spans';
import { excerptOf } from '../../playback/excerpt';
import type { StagedShow } from '../../playback/showOnStage';
import { useApp } from '../app/useApp';
import type { Range } from '../timeline/range';

/** Enough of the song to hear how it fades out. */
const RUN_UP_MS = 4000;

/** A show's start and end, for a timeline. Moving either takes the playhead there. */
export function useShowRange({ show, analysis }: Pick<StagedShow, 'show' | 'analysis'>): Range {
  const { performance, shows } = useApp();
  const { startMs, endMs } = excerptOf(analysis.durationMs, show.range);
  // Kept here during a drag, since each stored change has the acting planned afresh.
  const [dragged, setDragged] = useState<Span>();
  return {
    ...(dragged ?? { startMs, endMs }),
    onDrag: setDragged,
    onChange(range) {
      setDragged(undefined);
      const isWhole = range.startMs === 0 && range.endMs === analysis.durationMs;
      shows.trim(show, isWhole ? null : range);
      const endMoved = range.startMs === startMs;
      performance.seek(endMoved ? Math.max(startMs, range.endMs - RUN_UP_MS) : range.startMs);
    },
  };
}
