import { useRef } from 'react';

import { clamp } from '../../lib/curves';
import type { Playback } from '../playback/usePlayback';

/** A drag this far sideways is a scrub, and not a tap or a scroll. */
export const DRAG_SLOP: [number, number] = [-4, 4];

/** The sound is held during a drag, so each move only sets the clock and reads nothing from disk. */
export function useScrubbing(playback: Playback, durationMs: number) {
  const resumes = useRef(false);
  return {
    hold() {
      resumes.current = playback.playing;
      playback.pause();
    },
    moveTo(tMs: number) {
      playback.seek(clamp(tMs, 0, durationMs));
    },
    release() {
      if (resumes.current) playback.play();
      resumes.current = false;
    },
  };
}
