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

export function liveMouthAt(face: LiveFace, nowMs: number): Mouth {
  'worklet';
  return easeMouth(face.from, mouthOf(face.viseme, face.openness), nowMs - face.heardAtMs);
}

export function followVoice(face: LiveFace, voice: Voice, nowMs: number): LiveFace {
  return { ...voice, from: liveMouthAt(face, nowMs), heardAtMs: nowMs };
}
