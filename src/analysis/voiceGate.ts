import { PHRASE_GAP_MS } from './phrases';
import { type FrameRange, joinRanges, meanOver, rangesAbove, toFrames } from './series';

/** A faint or fading voice gets log-odds this low. So does a lead guitar. */
const POSSIBLE_ODDS = -2.5;
/** What tells them apart is that singing reaches these odds for a syllable somewhere. */
const SURE_ODDS = 2;
const SYLLABLE_FRAMES = toFrames(250);

/** Between two clear lines an echo keeps the odds up, but this far below the lines' own. */
const FALL_IN_ODDS_AT_A_BREAK = 4.5;
const NEARBY_SYLLABLES = 6;

/** A stop consonant or a snatched breath shorter than this is part of the singing. */
const BREAK_FRAMES = toFrames(PHRASE_GAP_MS);
const LEAD_IN_FRAMES = toFrames(170);
const TAIL_FRAMES = toFrames(80);

/** When somebody sings, from each frame's log-odds that they do. */
export function findSinging(odds: Float32Array): FrameRange[] {
  const possible = joinRanges(rangesAbove(marginsOverABreak(odds), 0), BREAK_FRAMES);
  const sure = possible.filter(({ start, end }) =>
    syllableMeans(odds.subarray(start, end)).some((mean) => mean > SURE_ODDS),
  );
  return withSoftEdges(sure, odds);
}

function marginsOverABreak(odds: Float32Array): Float32Array {
  const breakOdds = syllableMeans(odds).map((_, index, means) => {
    const nearby = means.slice(Math.max(0, index - NEARBY_SYLLABLES), index + NEARBY_SYLLABLES + 1);
    return Math.max(POSSIBLE_ODDS, Math.max(...nearby) - FALL_IN_ODDS_AT_A_BREAK);
  });
  return odds.map((own, frame) => own - (breakOdds[Math.floor(frame / SYLLABLE_FRAMES)] ?? 0));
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
