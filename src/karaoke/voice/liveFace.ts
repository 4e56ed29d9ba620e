import type { Voice } from './liveMouth';
import { hearSinging, NO_SINGING, type Singing } from '../../choreography/live/hearSinging';
import { easeMouth, type Mouth, mouthOf, RESTING_MOUTH } from '../../choreography/mouth';

/** What the UI thread needs to draw any frame until the next buffer arrives. */
export interface LiveFace extends Voice {
  /** Where the mouth had got to when this sound was heard. */
  from: Mouth;
  heardAtMs: number;
  singing: Singing;
}

export const RESTING_FACE: LiveFace = {
  viseme: 'rest',
  openness: 0,
  level: 0,
  turn: 0,
  from: RESTING_MOUTH,
  heardAtMs: 0,
  singing: NO_SINGING,
};

/** A voice that is this many times as open as the mouth has struck a new note. */
const NEW_NOTE_RISE = 2;

export function liveMouthAt(face: LiveFace, nowMs: number): Mouth {
  'worklet';
  return easeMouth(face.from, mouthOf(face.viseme, face.openness), nowMs - face.heardAtMs);
}

/** A show's mouth sets off ahead of the note. A live one is late already, so it opens at once. */
export function followVoice(face: LiveFace, voice: Voice, nowMs: number): LiveFace {
  const drawn = liveMouthAt(face, nowMs);
  const heard = mouthOf(voice.viseme, voice.openness);
  const from = heard.openness > NEW_NOTE_RISE * drawn.openness ? heard : drawn;
  return { ...voice, from, heardAtMs: nowMs, singing: hearSinging(face.singing, voice, nowMs) };
}
