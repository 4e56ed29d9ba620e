import type { Analysis, Beat } from '../analysis/types';
import type { ShareMode } from '../library/records/show';
import type { Cue } from './casting';
import type { EyeSettings } from './eyes';
import { closeLipsEarly, FRAME_MS, holdShapes } from './mouthTiming';

/**
 * All that is needed to pose a show at any moment. Its tracks are a byte a frame, so a moment is
 * looked up without a search, and the UI thread gets each track in one copy.
 */
export interface Score {
  visemes: Uint8Array;
  openness: Uint8Array;
  /** Who sings, as a sum of `bitOf` each pumpkin. */
  singers: Uint8Array;
  /** Whom the others watch, in the same form. */
  watched: Uint8Array;
  /** For each pumpkin on stage, whether it sways while it isn't singing. */
  sways: boolean[];
  beat: Beat;
  eyes: EyeSettings;
  seed: number;
}

interface Performance {
  analysis: Analysis;
  cues: readonly Cue[];
  pumpkinCount: number;
  shareMode: ShareMode;
  eyes: EyeSettings;
  /** A whole number. The same seed gives the same blinks, glances and flicker. */
  seed: number;
}

// Listeners turn as a singer draws breath, and don't look away at every pause.
const WATCH_BEFORE_MS = 300;
const WATCH_AFTER_MS = 1000;

export function bitOf(pumpkin: number): number {
  'worklet';
  return 1 << (pumpkin - 1);
}

const frameAt = (ms: number) => Math.max(0, Math.round(ms / FRAME_MS));

/** Each cue's singers, frame by frame, spread this far into the gaps on either side of it. */
function castTrack(cues: readonly Cue[], frames: number, beforeMs = 0, afterMs = 0): Uint8Array {
  const track = new Uint8Array(frames);
  let lastEndMs = 0;
  for (const { startMs, endMs, singers } of cues) {
    const bits = singers.reduce((sum, pumpkin) => sum | bitOf(pumpkin), 0);
    track.fill(bits, frameAt(Math.max(lastEndMs, startMs - beforeMs)), frameAt(endMs + afterMs));
    lastEndMs = endMs;
  }
  return track;
}

export function buildScore({
  analysis,
  cues,
  pumpkinCount,
  shareMode,
  eyes,
  seed,
}: Performance): Score {
  const { visemes, openness } = analysis.mouth;
  const noSinging = analysis.phrases.length === 0;
  return {
    visemes: holdShapes(closeLipsEarly(visemes)),
    openness,
    singers: castTrack(cues, visemes.length),
    watched: castTrack(cues, visemes.length, WATCH_BEFORE_MS, WATCH_AFTER_MS),
    sways: Array.from(
      { length: pumpkinCount },
      (_, index) => noSinging || (shareMode === 'solo' && index > 0),
    ),
    beat: analysis.beat,
    eyes,
    seed,
  };
}
