import { PHRASE_GAP_MS } from './phrases';
import { divide, joinSpans, meanOver, percentile, type Span, spansAbove, toFrames } from './series';

/** A frame is judged against the strongest syllable within a second and a half of it. */
const SYLLABLE_FRAMES = toFrames(250);
const NEARBY_SYLLABLES = 6;
const FALL_IN_ODDS_AT_A_BREAK = 4;
const LOWEST_ODDS = 0;

/** A stop consonant or a snatched breath shorter than this is part of the singing. */
const BREAK_FRAMES = toFrames(PHRASE_GAP_MS);

const LONGEST_EDGE_FRAMES = toFrames(170);
const LOWEST_ODDS_AT_AN_EDGE = -2.5;

/** Judged whole, a sung line would carry the solo that it runs into. */
const LONGEST_STRETCH_FRAMES = toFrames(3500);
/** A stretch is singing when its odds, summed over its frames, pass a bar by this much. */
const PROOF = 8;
const HIGH_BAR = 3.5;
/** Enough for a stretch that lies beside sure singing. */
const LOW_BAR = 1;
const BESIDE_FRAMES = toFrames(2000);
/** How far below a song's clearest syllable its bar lies, if that is under the high one. */
const BELOW_CLEAREST = 1.7;

/**
 * When somebody sings, as opposed to an instrument leaking into the stem or an echo dying away.
 * It takes each frame's log-odds of singing from the separator and from the mouth model.
 */
export function findSinging(inMix: Float32Array, inStem: Float32Array): Span[] {
  const odds = inMix.map((mix, frame) => (mix + (inStem[frame] ?? 0)) / 2);
  const stretches = findCandidates(odds).flatMap((span) => divide(span, LONGEST_STRETCH_FRAMES));
  const lines = joinSpans(keepConvincing(stretches, odds), BREAK_FRAMES);
  return withSoftEdges(lines, odds);
}

/** Between two clear lines, an echo keeps the odds above even, but well below theirs. */
function findCandidates(odds: Float32Array): Span[] {
  const nearby = strongestNearby(odds);
  const margins = odds.map((own, frame) => {
    const strongest = nearby[Math.floor(frame / SYLLABLE_FRAMES)] ?? 0;
    return own - Math.max(LOWEST_ODDS, strongest - FALL_IN_ODDS_AT_A_BREAK);
  });
  return joinSpans(spansAbove(margins, 0), BREAK_FRAMES);
}

function syllableMeans(values: Float32Array): number[] {
  return Array.from({ length: Math.ceil(values.length / SYLLABLE_FRAMES) }, (_, index) =>
    meanOver(values, { start: index * SYLLABLE_FRAMES, end: (index + 1) * SYLLABLE_FRAMES }),
  );
}

/** For each syllable's worth of frames, the highest mean of any nearby. */
function strongestNearby(values: Float32Array): number[] {
  const means = syllableMeans(values);
  return means.map((_, index) =>
    Math.max(...means.slice(Math.max(0, index - NEARBY_SYLLABLES), index + NEARBY_SYLLABLES + 1)),
  );
}

/** A lead guitar keeps the models unsure for a long time; a sung line makes them sure somewhere. */
function keepConvincing(spans: Span[], odds: Float32Array): Span[] {
  const bar = barFor(odds);
  const sure = spans.map((span) => (passes(odds, span, bar) ? span : undefined));
  return spans.filter((span, index) => {
    const sinceSure = span.start - (sure[index - 1]?.end ?? -Infinity);
    const untilSure = (sure[index + 1]?.start ?? Infinity) - span.end;
    const isBeside = Math.min(sinceSure, untilSure) < BESIDE_FRAMES;
    return sure[index] ?? (isBeside && passes(odds, span, LOW_BAR));
  });
}

/** A scream or a choir never makes the models sure, but keeps them hopeful for most of the song. */
function barFor(odds: Float32Array): number {
  const syllables = syllableMeans(odds);
  if (percentile(syllables, 0.5) < LOW_BAR) return HIGH_BAR;
  return Math.min(HIGH_BAR, Math.max(LOW_BAR, Math.max(...syllables) - BELOW_CLEAREST));
}

function passes(odds: Float32Array, { start, end }: Span, bar: number): boolean {
  let proof = 0;
  for (let frame = start; frame < end && proof < PROOF; frame++) {
    proof += Math.max(0, (odds[frame] ?? 0) - bar);
  }
  return proof >= PROOF;
}

/**
 * The models are slow to believe a line's first consonant and its fading last note. Each line
 * grows to take those in, but never so far that it closes a break.
 */
function withSoftEdges(lines: Span[], odds: Float32Array): Span[] {
  const mayBeSung = (frame: number) => (odds[frame] ?? -Infinity) > LOWEST_ODDS_AT_AN_EDGE;
  let previousEnd = -Infinity;
  return lines.map(({ start, end }, index) => {
    // The next line's first consonant matters more than this one's echo, so it is left room.
    const nextStart = (lines[index + 1]?.start ?? Infinity) - LONGEST_EDGE_FRAMES;
    const earliest = Math.max(start - LONGEST_EDGE_FRAMES, previousEnd + BREAK_FRAMES);
    const latest = Math.min(end + LONGEST_EDGE_FRAMES, nextStart - BREAK_FRAMES);
    while (start > earliest && mayBeSung(start - 1)) start--;
    while (end < latest && mayBeSung(end)) end++;
    previousEnd = end;
    return { start, end };
  });
}
