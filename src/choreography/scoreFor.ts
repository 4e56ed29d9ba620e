import { castSong, type Cue } from './casting';
import type { EyeSettings } from './eyes';
import { closeLipsEarly, FRAME_MS, holdShapes } from './mouthTiming';
import { bitOf, type Score } from './score';
import type { Analysis } from '../analysis/types';
import type { Direction } from '../show/direction';
import type { Show } from '../show/show';

// Listeners turn as a singer draws breath, and don't look away at every pause.
const WATCH_BEFORE_MS = 300;
const WATCH_AFTER_MS = 1000;

interface Production {
  show: Pick<Show, 'pumpkinCount' | 'shareMode'>;
  analysis: Analysis;
  direction?: Direction;
  eyes: EyeSettings;
}

/** A show's cues and score. The editor, the projector and videos all ask here, so they all match. */
export function scoreFor({ show, analysis, direction, eyes }: Production): {
  cues: Cue[];
  score: Score;
} {
  const { pumpkinCount, shareMode } = show;
  const { mouth, phrases } = analysis;
  const cues = castSong({ phrases, shareMode, pumpkinCount, direction });
  const frames = mouth.visemes.length;
  const noSinging = phrases.length === 0;
  const score: Score = {
    visemes: holdShapes(closeLipsEarly(mouth.visemes)),
    openness: mouth.openness,
    singers: castTrack(cues, frames),
    watched: castTrack(cues, frames, WATCH_BEFORE_MS, WATCH_AFTER_MS),
    sways: Array.from(
      { length: pumpkinCount },
      (_, index) => noSinging || (shareMode === 'solo' && index > 0),
    ),
    beatsMs: Uint32Array.from(analysis.beatsMs),
    eyes,
    // Any whole number will do that differs between songs and never changes for one.
    seed: Math.round(analysis.durationMs),
  };
  return { cues, score };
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
