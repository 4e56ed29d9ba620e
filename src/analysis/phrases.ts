import { joinSpans, meanOver, type Span, toFrames } from './series';

/** A gap in the singing this long ends a phrase. */
export const PHRASE_GAP_MS = 350;

/** Well below even odds: the model is sure of a solo, and doubtful of a close duet. */
const SEVERAL_ODDS = -2.5;
/** A loud echo sounds like a second singer, so the odds must be higher by this times its gain. */
const ODDS_PER_ECHO = 14;

export interface PhraseSpan extends Span {
  voiceCount: 1 | 2;
}

/** For each frame, `several` is the log-odds of more than one voice, and `echo` the echo's gain. */
export function findPhrases(
  singing: Span[],
  several: Float32Array,
  echo: Float32Array,
): PhraseSpan[] {
  return joinSpans(singing, toFrames(PHRASE_GAP_MS)).map((span) => {
    const bar = SEVERAL_ODDS + ODDS_PER_ECHO * meanOver(echo, span);
    return { ...span, voiceCount: meanOver(several, span) > bar ? 2 : 1 };
  });
}
