import { PHRASE_GAP_MS } from './phrases';
import { type FrameRange, joinRanges, meanOver, percentile, rangesAbove, toFrames } from './series';

const SEPARATOR_SHARE = 0.25;

/** A faint or fading voice gets log-odds this low. So does a lead guitar. */
const POSSIBLE_ODDS = -1.5;
/** What tells them apart: a sung line has a likely syllable, and its verse has a sure one. */
const LIKELY_ODDS = 1;
const SURE_ODDS = 2.5;
const SYLLABLE_FRAMES = toFrames(250);
const VERSE_GAP_FRAMES = toFrames(2000);
/** An ordinary voice reaches these odds somewhere in its song. */
const CLEAR_ODDS = 3.5;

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
  const reaches = (wanted: number) => (range: FrameRange) =>
    Math.max(...syllableMeans(odds.subarray(range.start, range.end))) > wanted;

  const possible = joinRanges(rangesAbove(marginsOverABreak(odds), 0), BREAK_FRAMES);
  const lines = possible.filter(reaches(LIKELY_ODDS));
  const verses = joinRanges(lines, VERSE_GAP_FRAMES).filter(reaches(SURE_ODDS));
  const isInAVerse = ({ start }: FrameRange) =>
    verses.some((verse) => verse.start <= start && start < verse.end);
  return withSoftEdges(hasUnclearVoice(odds) ? lines : lines.filter(isInAVerse), odds);
}

/** A scream or a choir is never clear, but keeps the odds above even for most of the song. */
function hasUnclearVoice(odds: Float32Array): boolean {
  const syllables = syllableMeans(odds);
  return percentile(syllables, 0.5) > 0 && Math.max(...syllables) < CLEAR_ODDS;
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
