import { joinSpans, meanOver, percentile, type Span, spansAbove, toFrames } from './series';

/** What is known of each frame: two models' log-odds of singing, and the vocal stem's RMS. */
export interface Clues {
  inMix: Float32Array;
  inStem: Float32Array;
  loudness: Float32Array;
}

/** The mouth model listens for words, so instruments fool it less often than the separator. */
const TRUST_IN_STEM = 0.6;

/** A frame is judged against the strongest syllable within a second and a half of it. */
const SYLLABLE_FRAMES = toFrames(250);
const NEARBY_SYLLABLES = 6;
const FALL_IN_ODDS_AT_A_BREAK = 4;
const LOWEST_ODDS = -1;
/** Below this share of the nearby level, a sound is more and more likely to be an echo. */
const ECHO_LEVEL = 0.3;
const MOST_ECHO_DOUBT = 2;

/** A stop consonant or a snatched breath shorter than this is part of the singing. */
const BRIDGED_FRAMES = toFrames(350);
/** The models are slow to believe the first and last consonant of a line. */
const EDGE_FRAMES = toFrames(33);

/** A stretch is singing when its odds, summed over its frames, pass a bar by this much. */
const PROOF = 8;
const BAR = { alone: 3, besideSinging: 1.5, faint: 4 };
const BESIDE_FRAMES = toFrames(1000);
/** What leaks into the stem is mostly quieter than this share of the song's full voice. */
const FAINT_LEVEL = 0.14;

/** When somebody sings, as opposed to an instrument leaking into the stem or an echo dying away. */
export function findSinging({ inMix, inStem, loudness }: Clues): Span[] {
  const odds = inMix.map((mix, frame) => mix + TRUST_IN_STEM * ((inStem[frame] ?? 0) - mix));
  return keepConvincing(findCandidates(odds, loudness), odds, loudness).map(({ start, end }) => ({
    start: Math.max(start - EDGE_FRAMES, 0),
    end: Math.min(end + EDGE_FRAMES, odds.length),
  }));
}

function findCandidates(odds: Float32Array, loudness: Float32Array): Span[] {
  const nearbyOdds = strongestNearby(odds);
  const nearbyLoudness = strongestNearby(loudness);
  const margins = odds.map((own, frame) => {
    const syllable = Math.floor(frame / SYLLABLE_FRAMES);
    const needed = Math.max(LOWEST_ODDS, (nearbyOdds[syllable] ?? 0) - FALL_IN_ODDS_AT_A_BREAK);
    const fall = (ECHO_LEVEL * (nearbyLoudness[syllable] ?? 0)) / (loudness[frame] ?? 0);
    const doubt = fall > 1 ? Math.min(Math.log(fall), MOST_ECHO_DOUBT) : 0;
    return own - doubt - needed;
  });
  return joinSpans(spansAbove(margins, 0), BRIDGED_FRAMES);
}

/** For each syllable's worth of frames, the highest mean of any nearby. */
function strongestNearby(values: Float32Array): number[] {
  const means = Array.from({ length: Math.ceil(values.length / SYLLABLE_FRAMES) }, (_, index) =>
    meanOver(values, { start: index * SYLLABLE_FRAMES, end: (index + 1) * SYLLABLE_FRAMES }),
  );
  return means.map((_, index) =>
    Math.max(...means.slice(Math.max(0, index - NEARBY_SYLLABLES), index + NEARBY_SYLLABLES + 1)),
  );
}

/** A lead guitar keeps the models unsure for a long time; a sung line makes them sure somewhere. */
function keepConvincing(spans: Span[], odds: Float32Array, loudness: Float32Array): Span[] {
  const faint = FAINT_LEVEL * percentile(loudness, 0.95);
  const sure = spans.map((span) =>
    passes(odds, span, meanOver(loudness, span) < faint ? BAR.faint : BAR.alone) ? span : undefined,
  );
  return spans.filter((span, index) => {
    const sinceSure = span.start - (sure[index - 1]?.end ?? -Infinity);
    const untilSure = (sure[index + 1]?.start ?? Infinity) - span.end;
    const isBeside = Math.min(sinceSure, untilSure) < BESIDE_FRAMES;
    return sure[index] ?? (isBeside && passes(odds, span, BAR.besideSinging));
  });
}

function passes(odds: Float32Array, { start, end }: Span, bar: number): boolean {
  let proof = 0;
  for (let frame = start; frame < end && proof < PROOF; frame++) {
    proof += Math.max(0, (odds[frame] ?? 0) - bar);
  }
  return proof >= PROOF;
}
