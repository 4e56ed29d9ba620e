import { joinSpans, meanOver, type Span, toFrames } from './series';

/** A gap in the singing this long ends a phrase. */
export const PHRASE_GAP_MS = 350;

/** Below even odds, because only about one voice in five that the model trained on was a group. */
const SEVERAL_ODDS = -1.25;

export interface PhraseSpan extends Span {
  voiceCount: 1 | 2;
}

/** `several` is each frame's log-odds that more than one voice sings. */
export function findPhrases(singing: Span[], several: Float32Array): PhraseSpan[] {
  return joinSpans(singing, toFrames(PHRASE_GAP_MS)).map((span) => ({
    ...span,
    voiceCount: meanOver(several, span) > SEVERAL_ODDS ? 2 : 1,
  }));
}
