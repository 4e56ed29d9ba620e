import { PHRASE_GAP_MS } from './phrases';
import { type FrameRange, joinRanges, meanOver, percentile, rangesAbove, toFrames } from './series';

/** A faint or fading voice gets log-odds this low. So does a lead guitar. */
const POSSIBLE_ODDS = -1.5;
/** What tells them apart: a sung line has clear syllables, and its song a sure one nearby. */
const USUAL_ODDS = { clear: 2.5, sure: 3.5 };
const CLEAR_WITHIN_MS = 3000;
const SURE_WITHIN_MS = 30_000;
/** Of a scream or a choir the models are never sure, but it mostly keeps the odds above this. */
const UNCLEAR_VOICE_ODDS = 1;
const SYLLABLE_MS = 250;
const SYLLABLE_FRAMES = toFrames(SYLLABLE_MS);

/** Between two lines an echo keeps the odds up, but this far below the lines' own. */
const FALL_AT_A_BREAK = { odds: 4.5, withinMs: 750 };

/** A stop consonant or a snatched breath shorter than this is part of the singing. */
const BREAK_FRAMES = toFrames(PHRASE_GAP_MS);
const LEAD_IN_FRAMES = toFrames(100);
const TAIL_FRAMES = toFrames(350);

/** When somebody sings, from each frame's log-odds by the separator and by the mouth model. */
export function findSinging(inMix: Float32Array, inStem: Float32Array): FrameRange[] {
  const odds = inMix.map((mix, frame) => (mix + (inStem[frame] ?? 0)) / 2);
  const syllables = syllableMeans(odds);
  const { clear, sure } = oddsAskedOf(syllables);
  const nearClear = isNear(syllables, clear, CLEAR_WITHIN_MS);
  const nearSure = isNear(syllables, sure, SURE_WITHIN_MS);
  const breakOdds = syllableMeans(inStem).map(
    (_, index, all) => strongestNear(all, index, FALL_AT_A_BREAK.withinMs) - FALL_AT_A_BREAK.odds,
  );
  const withoutBreaks = new Float32Array(odds.length).fill(-Infinity);
  breakOdds.forEach((lowest, syllable) => {
    if (!nearClear[syllable] || !nearSure[syllable]) return;
    const start = syllable * SYLLABLE_FRAMES;
    for (let frame = start; frame < start + SYLLABLE_FRAMES; frame++) {
      if ((inStem[frame] ?? 0) >= lowest) withoutBreaks[frame] = odds[frame] ?? 0;
    }
  });
  const possible = joinRanges(rangesAbove(withoutBreaks, POSSIBLE_ODDS), BREAK_FRAMES);
  const lines = possible.filter(({ start, end }) =>
    syllableMeans(odds.subarray(start, end)).some((mean) => mean > clear),
  );
  return withSoftEdges(lines, odds);
}

function oddsAskedOf(syllables: number[]): typeof USUAL_ODDS {
  const isUnclearVoice =
    percentile(syllables, 0.5) > UNCLEAR_VOICE_ODDS && Math.max(...syllables) <= USUAL_ODDS.sure;
  return isUnclearVoice ? { clear: UNCLEAR_VOICE_ODDS, sure: UNCLEAR_VOICE_ODDS } : USUAL_ODDS;
}

function isNear(syllables: number[], odds: number, withinMs: number): boolean[] {
  const reach = withinMs / SYLLABLE_MS;
  const near = syllables.map(() => false);
  for (const { start, end } of rangesAbove(Float32Array.from(syllables), odds)) {
    near.fill(true, Math.max(0, start - reach), end + reach);
  }
  return near;
}

function strongestNear(syllables: number[], index: number, withinMs: number): number {
  const reach = withinMs / SYLLABLE_MS;
  return Math.max(...syllables.slice(Math.max(0, index - reach), index + reach + 1));
}

function syllableMeans(values: Float32Array): number[] {
  return Array.from({ length: Math.ceil(values.length / SYLLABLE_FRAMES) }, (_, index) =>
    meanOver(values, { start: index * SYLLABLE_FRAMES, end: (index + 1) * SYLLABLE_FRAMES }),
  );
}

/**
 * The models are slow to believe a line's first consonant and its fading last note. Each line
 * grows to take those in, but never so far that it closes a break.
 */
function withSoftEdges(lines: FrameRange[], odds: Float32Array): FrameRange[] {
  const mayBeSung = (frame: number) => (odds[frame] ?? -Infinity) > POSSIBLE_ODDS;
  let previousEnd = -Infinity;
  return lines.map(({ start, end }, index) => {
    // The next line's first consonant matters more than this one's echo, so it is left room.
    const nextStart = (lines[index + 1]?.start ?? Infinity) - LEAD_IN_FRAMES;
    const earliest = Math.max(start - LEAD_IN_FRAMES, previousEnd + BREAK_FRAMES);
    const latest = Math.min(end + TAIL_FRAMES, nextStart - BREAK_FRAMES);
    while (start > earliest && mayBeSung(start - 1)) start--;
    while (end < latest && mayBeSung(end)) end++;
    previousEnd = end;
    return { start, end };
  });
}
