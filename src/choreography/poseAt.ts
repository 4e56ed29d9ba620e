import { FULLY_OPEN, VISEMES } from '../analysis/types';
import { easeInOut } from './curves';
import { easeMouth, type Mouth, mouthOf, RESTING_MOUTH, SETTLED_MS } from './mouth';
import { FRAME_MS, LEAD_MS } from './mouthTiming';
import { type Pose, strikePose } from './pose';
import { bitOf, type Score } from './score';

const SETTLED_FRAMES = Math.ceil(SETTLED_MS / FRAME_MS);

/** How long heads take to turn to a new singer. */
const TURN_FRAMES = Math.round(300 / FRAME_MS);

/** Replays the last moments of the track, so the mouth has no memory and seeking is exact. */
function mouthAt(score: Score, bit: number, position: number): Mouth {
  'worklet';
  const current = Math.floor(position);
  let mouth = RESTING_MOUTH;
  for (let frame = Math.max(0, current - SETTLED_FRAMES); frame <= current; frame++) {
    const sings = (score.singers[frame] ?? 0) & bit;
    const viseme = sings ? VISEMES[score.visemes[frame] ?? 0] : undefined;
    const target = mouthOf(viseme ?? 'rest', (score.openness[frame] ?? 0) / FULLY_OPEN);
    mouth = easeMouth(mouth, target, (frame < current ? 1 : position - current) * FRAME_MS);
  }
  return mouth;
}

function spotlightOn({ watched }: Score, bit: number, current: number): number {
  'worklet';
  let frames = 0;
  for (let frame = current - TURN_FRAMES + 1; frame <= current; frame++) {
    if ((watched[frame] ?? 0) & bit) frames++;
  }
  return easeInOut(frames / TURN_FRAMES);
}

/** The pose of each pumpkin, `tMs` into the song. */
export function poseAt(score: Score, tMs: number): Pose[] {
  'worklet';
  // A frame is centred on its time, so it begins half a frame sooner.
  const position = (tMs + LEAD_MS) / FRAME_MS + 0.5;
  const frame = Math.floor(position);
  const spotlight = score.sways.map((_, index) => spotlightOn(score, bitOf(index + 1), frame));
  const moment = { tMs, seed: score.seed, eyes: score.eyes, beat: score.beat, spotlight };

  return score.sways.map((sways, index) => {
    const pumpkin = index + 1;
    const bit = bitOf(pumpkin);
    const singing = ((score.singers[frame] ?? 0) & bit) !== 0;
    return strikePose({ pumpkin, singing, mouth: mouthAt(score, bit, position), sways }, moment);
  });
}
