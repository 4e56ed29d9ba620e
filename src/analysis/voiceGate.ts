import { PHRASE_GAP_MS } from './phrases';
import { type FrameRange, joinRanges, meanOver, percentile, rangesAbove, toFrames } from './series';

const SEPARATOR_SHARE = 0.25;

/** A faint or fading voice gets log-odds this low. So does a lead guitar. */
const POSSIBLE_ODDS = -1;
/** What tells them apart: a sung line has a likely syllable, and lies near a sure one. */
const LIKELY_ODDS = 1;
const SURE_ODDS = 3.35;
const LOWEST_SURE_ODDS = 2.5;
/** An ordinary voice reaches these odds somewhere in its song. */
const CLEAR_ODDS = 3.5;
const SYLLABLE_FRAMES = toFrames(250);
const SYLLABLES_FROM_SURE = 12;

/** Between two clear lines an echo keeps the odds up, but this far below the lines' own. */
const FALL_IN_ODDS_AT_A_BREAK = 4.5;
const NEARBY_SYLLABLES = 6;

/** A stop consonant or a snatched breath shorter than this is part of the singing. */
const BREAK_FRAMES = toFrames(PHRASE_GAP_MS);
const LEAD_IN_FRAMES = toFrames(170);
const TAIL_FRAMES = toFrames(80);

/** When somebody sings, from each frame's log-odds by the separator and by the mouth model. */
export function findSinging(inMix: Float32Array, inStem: Float32Array): FrameRange[] {
  const odds = inMix.map(
    (mix, frame) => SEPARATOR_SHARE * mix + (1 - SEPARATOR_SHARE) * (inStem[frame] ?? 0),
  );
  const possible = joinRanges(rangesAbove(marginsOverABreak(odds), 0), BREAK_FRAMES);
  const lines = possible.filter(({ start, end }) =>
    syllableMeans(odds.subarray(start, end)).some((mean) => mean > LIKELY_ODDS),
  );
  return withSoftEdges(lines, odds);
}

function marginsOverABreak(odds: Float32Array): Float32Array {
  const syllables = syllableMeans(odds);
  const sure = sureOdds(syllables);
  const breakOdds = syllables.map((_, index) => {
    const strongestWithin = (reach: number) =>
      Math.max(...syllables.slice(Math.max(0, index - reach), index + reach + 1));
    if (strongestWithin(SYLLABLES_FROM_SURE) < sure) return Infinity;
    return Math.max(POSSIBLE_ODDS, strongestWithin(NEARBY_SYLLABLES) - FALL_IN_ODDS_AT_A_BREAK);
  });
  return odds.map((own, frame) => own - (breakOdds[Math.floor(frame / SYLLABLE_FRAMES)] ?? 0));
}

/** Less is asked of a song whose voice is seldom clear. */
function sureOdds(syllables: number[]): number {
  // A scream or a choir is never clear, but keeps the odds above even for most of the song.
  if (percentile(syllables, 0.5) > 0 && Math.max(...syllables) < CLEAR_ODDS) return LIKELY_ODDS;
  return Math.min(SURE_ODDS, Math.max(LOWEST_SURE_ODDS, percentile(syllables, 0.75)));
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
