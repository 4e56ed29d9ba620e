import { BREAK, FRAMES_PER_STEP, isVowel, PAUSE, soundsOf } from './sounds';
import type { Work } from './work';
import {
  PHONE_FRAME_BYTES,
  phoneFrameCount,
  PHONES,
  type PhoneTrack,
  STEPS_PER_NAT,
} from '../../analysis/phones';

/** A row for each step, with how well each sound fits it: a log-likelihood in points. */
export type SoundScores = Int16Array[];
export const POINTS_PER_NAT = 32;

/** Singers bend phones, and the model confuses them, so each borrows from its own family. */
// prettier-ignore
const FAMILIES = [
  'aa ae ah aw ay a', 'ao ow oy o', 'eh ey er e', 'ih iy y i', 'uh uw w u',
  'm n ng', 'b d g dh v', 'p t k', 's z sh ch jh f th', 'l r', 'hh',
].map(soundsOf);
const BORROWED = PHONES.map((_, sound) => (isVowel(sound) ? 0.12 : 0.025));

/** Each step of a consonant or a pause costs this many nats, since it is vowels that are held. */
const HOLDING_COST = 0.4;
const STEP_COSTS = PHONES.map((_, sound) => (isVowel(sound) ? 0 : HOLDING_COST));

/** The least chance of each kind of sound, however sure the model is of another. */
const LEAST = { phone: 0.004, pause: 0.005, break: 0.06 };
const SILENCE = PHONES.indexOf('sil');
const SILENCE_WEIGHT = 2;

/** The chance that a track's byte stands for, softened because the model is too sure of itself. */
const CHANCES = Array.from({ length: 256 }, (_, byte) => Math.exp((-0.8 * byte) / STEPS_PER_NAT));
const SAMPLED_FRAMES = 500;

export function* scoreSounds(track: PhoneTrack): Work<SoundScores> {
  const frameCount = phoneFrameCount(track);
  const weights = rarityOfPhones(track);
  const scores: SoundScores = [];
  for (let frame = 0; frame < frameCount; frame += FRAMES_PER_STEP) {
    scores.push(scoreFrame(chancesAt(track, frame), weights));
    yield frame / frameCount;
  }
  return scores;
}

function scoreFrame(chances: Float32Array, weights: Float32Array): Int16Array {
  const row = new Int16Array(BREAK + 1);
  for (let phone = 0; phone < chances.length; phone++) {
    const chance = (chances[phone] ?? 0) * (weights[phone] ?? 1) + LEAST.phone;
    row[phone] = POINTS_PER_NAT * (Math.log(chance) - (STEP_COSTS[phone] ?? 0));
  }
  const silence = SILENCE_WEIGHT * (chances[SILENCE] ?? 0);
  row[PAUSE] = POINTS_PER_NAT * (Math.log(silence + LEAST.pause) - HOLDING_COST);
  row[BREAK] = POINTS_PER_NAT * Math.log(silence + LEAST.break);
  return row;
}

function chancesAt(track: PhoneTrack, frame: number): Float32Array {
  const chances = new Float32Array(PHONES.length);
  const offset = frame * PHONE_FRAME_BYTES;
  for (let phone = 0; phone < chances.length; phone++) {
    chances[phone] = CHANCES[track[offset + phone] ?? 0] ?? 0;
  }
  for (const family of FAMILIES) {
    let total = 0;
    for (const phone of family) total += chances[phone] ?? 0;
    for (const phone of family)
      chances[phone] = (chances[phone] ?? 0) + total * (BORROWED[phone] ?? 0);
  }
  return chances;
}

/** A phone that the model hears all through this song says less each time than a rare one. */
function rarityOfPhones(track: PhoneTrack): Float32Array {
  const frameCount = phoneFrameCount(track);
  let totals = new Float32Array(PHONES.length).fill(0.1);
  for (let frame = 0; frame < frameCount; frame += Math.ceil(frameCount / SAMPLED_FRAMES)) {
    const chances = chancesAt(track, frame).fill(0, SILENCE, SILENCE + 1);
    totals = totals.map((total, phone) => total + (chances[phone] ?? 0));
  }
  const mean = totals.reduce((sum, total) => sum + total) / totals.length;
  return totals.map((total) => Math.sqrt(mean / total));
}
