import { bitOf } from './acts';
import { easeMouth, type Mouth, mouthOf, PAUSING_MOUTH, RESTING_MOUTH, SETTLED_MS } from './mouth';
import { FRAME_MS, LEAD_MS } from './mouthTiming';
import { type Note, SILENT, type Voice } from './pose';
import type { Actor, Score } from './score';
import { FULLY_OPEN, VISEMES } from '../analysis/types';

const SETTLED_FRAMES = Math.ceil(SETTLED_MS / FRAME_MS);

/** Eyes answer to this much of the song before and after, or they would jump at each syllable. */
const NOTE_FRAMES = Math.round(200 / FRAME_MS);

/** A soloist is true to the sound. Among others, each singer has its own timing and size. */
function mouthWanted(score: Score, actor: Actor, bit: number, frame: number): Mouth {
  'worklet';
  const singers = score.singers[frame] ?? 0;
  if (!(singers & bit)) return RESTING_MOUTH;
  const alone = singers === bit;
  const heard = alone ? frame : frame - Math.round(actor.lagMs / FRAME_MS);
  const viseme = VISEMES[score.visemes[heard] ?? 0] ?? 'rest';
  const openness = ((alone ? 1 : actor.voice) * (score.openness[heard] ?? 0)) / FULLY_OPEN;
  return viseme === 'rest' ? PAUSING_MOUTH : mouthOf(viseme, Math.min(1, openness));
}

/** Replays the last moments of the track, so the mouth has no memory and seeking is exact. */
function mouthAt(score: Score, actor: Actor, bit: number, position: number): Mouth {
  'worklet';
  const current = Math.floor(position);
  let mouth = RESTING_MOUTH;
  for (let frame = current - SETTLED_FRAMES; frame <= current; frame++) {
    const wanted = mouthWanted(score, actor, bit, frame);
    if (wanted === mouth) continue;
    mouth = easeMouth(mouth, wanted, (frame < current ? 1 : position - current) * FRAME_MS);
  }
  return mouth;
}

function noteAt({ singers, visemes, openness }: Score, bit: number, position: number): Note {
  'worklet';
  const note = { open: 0, wide: 0 };
  for (let frame = Math.ceil(position - NOTE_FRAMES); frame < position + NOTE_FRAMES; frame++) {
    if (!((singers[frame] ?? 0) & bit)) continue;
    const weight = (1 - Math.abs(frame - position) / NOTE_FRAMES) / NOTE_FRAMES;
    const kind = VISEMES[visemes[frame] ?? 0] === 'ee' ? 'wide' : 'open';
    note[kind] += (weight * (openness[frame] ?? 0)) / FULLY_OPEN;
  }
  return note;
}

/** What the pumpkin at this index is singing, `tMs` into the song. */
export function voiceAt(score: Score, index: number, tMs: number): Voice {
  'worklet';
  const actor = score.actors[index];
  if (!actor) return SILENT;
  const bit = bitOf(index + 1);
  // A frame is centered on its time, so it begins half a frame sooner.
  const position = (tMs + LEAD_MS) / FRAME_MS + 0.5;
  return {
    singing: ((score.singers[Math.floor(position)] ?? 0) & bit) > 0,
    mouth: mouthAt(score, actor, bit, position),
    note: noteAt(score, bit, position),
  };
}
