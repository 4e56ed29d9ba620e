import { easeMouth, type Mouth, mouthOf, RESTING_MOUTH } from '../../choreography/mouth';
import type { Voice } from './liveMouth';

/** What the UI thread needs to draw any frame until the next buffer arrives. */
export interface LiveFace extends Voice {
  /** Where the mouth had got to when this sound was heard. */
  from: Mouth;
  heardAtMs: number;
}

export const RESTING_FACE: LiveFace = {
  viseme: 'rest',
  openness: 0,
  level: 0,
  turn: 0,
  from: RESTING_MOUTH,
  heardAtMs: 0,
};

/** A sound is about this old when it is handed over, so the mouth is drawn that far into its move. */
const HEAD_START_MS = 8;

function easedMouth(face: LiveFace, nowMs: number): Mouth {
  'worklet';
  return easeMouth(face.from, mouthOf(face.viseme, face.openness), nowMs - face.heardAtMs);
}

export function liveMouthAt(face: LiveFace, nowMs: number): Mouth {
  'worklet';
  return easedMouth(face, nowMs + HEAD_START_MS);
}

export function followVoice(face: LiveFace, voice: Voice, nowMs: number): LiveFace {
  return { ...voice, from: easedMouth(face, nowMs), heardAtMs: nowMs };
}
