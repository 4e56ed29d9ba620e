import { joinSpans, meanOver, percentile, type Span, spansAbove, toFrames } from './series';

/** What is known of each frame: two models' log-odds of singing, and the vocal stem's RMS. */
export interface Clues {
  inMix: Float32Array;
  inStem: Float32Array;
  loudness: Float32Array;
}

/** A stop consonant or a snatched breath this short is part of the singing. */
const BRIDGED_GAP_MS = 250;
const SHORTEST_MS = 150;
const LEAST_MEAN_ODDS = 1.5;
/** What leaks into the stem is far quieter than the song's real singing. */
const LEAST_SHARE_OF_FULL_VOICE = 0.12;

/** When somebody sings, as opposed to an instrument leaking into the stem or an echo dying away. */
export function findSinging({ inMix, inStem, loudness }: Clues): Span[] {
  const odds = inMix.map((value, frame) => (value + (inStem[frame] ?? 0)) / 2);
  const quietest = LEAST_SHARE_OF_FULL_VOICE * percentile(loudness, 0.95);
  return joinSpans(spansAbove(odds, 0), toFrames(BRIDGED_GAP_MS)).filter(
    (span) =>
      span.end - span.start >= toFrames(SHORTEST_MS) &&
      meanOver(odds, span) >= LEAST_MEAN_ODDS &&
      meanOver(loudness, span) > quietest,
  );
}
