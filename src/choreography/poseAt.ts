import { easeMouth, type Mouth, mouthOf, PAUSING_MOUTH, RESTING_MOUTH, SETTLED_MS } from './mouth';
import { FRAME_MS, LEAD_MS } from './mouthTiming';
import { type Note, type Pose, strikePose } from './pose';
import { bitOf, type Score } from './score';
import { beatsAt } from '../analysis/beatTimes';
import { FULLY_OPEN, type Viseme, VISEMES } from '../analysis/types';
import { easeInOut } from '../lib/curves';

const SETTLED_FRAMES = Math.ceil(SETTLED_MS / FRAME_MS);

/** How long heads take to turn to a new singer. */
const TURN_FRAMES = Math.round(300 / FRAME_MS);

/** Eyes answer to this much of the song before and after, or they would jump at each syllable. */
const NOTE_FRAMES = Math.round(200 / FRAME_MS);

/** Undefined while the pumpkin with this bit isn't singing. */
function visemeAt({ singers, visemes }: Score, bit: number, frame: number): Viseme | undefined {
  'worklet';
  return (singers[frame] ?? 0) & bit ? VISEMES[visemes[frame] ?? 0] : undefined;
}

/** Replays the last moments of the track, so the mouth has no memory and seeking is exact. */
function mouthAt(score: Score, bit: number, position: number): Mouth {
  'worklet';
  const current = Math.floor(position);
  let mouth = RESTING_MOUTH;
  for (let frame = current - SETTLED_FRAMES; frame <= current; frame++) {
    const viseme = visemeAt(score, bit, frame);
    const openness = (score.openness[frame] ?? 0) / FULLY_OPEN;
    const target = viseme === 'rest' ? PAUSING_MOUTH : mouthOf(viseme ?? 'rest', openness);
    mouth = easeMouth(mouth, target, (frame < current ? 1 : position - current) * FRAME_MS);
  }
  return mouth;
}

function noteAt(score: Score, bit: number, position: number): Note {
  'worklet';
  const note = { open: 0, wide: 0 };
  for (let frame = Math.ceil(position - NOTE_FRAMES); frame < position + NOTE_FRAMES; frame++) {
    const viseme = visemeAt(score, bit, frame);
    if (!viseme) continue;
    const weight = (1 - Math.abs(frame - position) / NOTE_FRAMES) / NOTE_FRAMES;
    note[viseme === 'ee' ? 'wide' : 'open'] += (weight * (score.openness[frame] ?? 0)) / FULLY_OPEN;
  }
  return note;
}

function spotlightOn({ watched }: Score, bit: number, current: number): number {
  'worklet';
  let frames = 0;
  for (let frame = current - TURN_FRAMES + 1; frame <= current; frame++) {
    if ((watched[frame] ?? 0) & bit) frames++;
  }
  return easeInOut(frames / TURN_FRAMES);
}

/**
 * The pose of each pumpkin, `tMs` into the song. While the song is paused, an `aliveMs` that runs
 * on keeps the eyes blinking and the candles flickering.
 */
export function poseAt(score: Score, tMs: number, aliveMs?: number): Pose[] {
  'worklet';
  const { beatsMs, eyes, seed } = score;
  // A frame is centered on its time, so it begins half a frame sooner.
  const position = (tMs + LEAD_MS) / FRAME_MS + 0.5;
  const frame = Math.floor(position);
  const spotlight = score.sways.map((_, index) => spotlightOn(score, bitOf(index + 1), frame));
  const beats = beatsAt(beatsMs, tMs);
  const moment = { tMs: aliveMs ?? tMs, seed, eyes, beats, spotlight };

  return score.sways.map((sways, index) => {
    const pumpkin = index + 1;
    const bit = bitOf(pumpkin);
    const singing = visemeAt(score, bit, frame) !== undefined;
    const mouth = mouthAt(score, bit, position);
    const note = noteAt(score, bit, position);
    return strikePose({ pumpkin, singing, mouth, note, sways }, moment);
  });
}
