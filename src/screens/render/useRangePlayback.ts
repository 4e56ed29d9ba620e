import { useEffect } from 'react';

import { useApp } from '../../components/app/useApp';
import { type Playback, usePlayback } from '../../components/playback/usePlayback';
import { useAtPlayhead } from '../../components/timeline/usePlayhead';
import { clamp } from '../../lib/curves';
import type { Span } from '../../lib/spans';

/** The show's playback, kept within a range. Once that has played out, it waits at the start. */
export function useRangePlayback({ startMs, endMs }: Span): Playback {
  const playback = usePlayback(useApp().performance);
  const { play, pause, seek, positionMs } = playback;
  // A range that ends with its song is left by way of 0:00, to which the player rewinds.
  const isOutside = (tMs: number) => tMs < startMs || tMs >= endMs;
  const hasLeft = useAtPlayhead(playback, isOutside);

  useEffect(() => seek(startMs), [seek, startMs]);
  useEffect(() => {
    if (!hasLeft) return;
    pause();
    seek(startMs);
  }, [hasLeft, pause, seek, startMs]);

  return {
    ...playback,
    play() {
      if (isOutside(positionMs())) seek(startMs);
      play();
    },
    seek: (tMs) => seek(clamp(tMs, startMs, endMs - 1)),
  };
}
