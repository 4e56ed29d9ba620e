import type { HeardVoice } from './hearStems';
import { cutIntoLines } from './lineCuts';
import { joinRanges, meanOver, type FrameRange, toFrames } from './series';

/** A gap in the singing this long ends a phrase. */
export const PHRASE_GAP_MS = 350;

/** Well below even odds: the model is sure of a solo, and doubtful of a close duet. */
const SEVERAL_ODDS = -2.5;
/** A loud echo sounds like a second singer, so the odds must be higher by this times its gain. */
const ODDS_PER_ECHO = 14;

export interface PhraseRange extends FrameRange {
  voiceCount: 1 | 2;
}

/** For each frame; `several` is the log-odds of more than one voice. */
type Clues = Pick<HeardVoice, 'lineStarts' | 'loudness' | 'echo'> & { several: Float32Array };

/** A phrase is one pumpkin's turn. It ends at a gap, or where a new line starts. */
export function findPhrases(singing: FrameRange[], clues: Clues): PhraseRange[] {
  return joinRanges(singing, toFrames(PHRASE_GAP_MS))
    .flatMap((unbroken) => cutIntoLines(unbroken, clues))
    .map((line) => {
      const threshold = SEVERAL_ODDS + ODDS_PER_ECHO * meanOver(clues.echo, line);
      return { ...line, voiceCount: meanOver(clues.several, line) > threshold ? 2 : 1 };
    });
}
