import { fitOf, LEAST_LINE_FIT } from './fit';
import { followText, type HeardWord } from './followText';
import { groupLines, type SungWord, withFaintLines, withoutFalseRepeats } from './heardLines';
import { refine } from './refine';
import { scoreSounds, type SoundScores } from './scoreSounds';
import { FRAMES_PER_STEP, STEP_MS } from './sounds';
import { asPart, type Work } from './work';
import type { WrittenWord } from './writtenWords';
import { singingLogOdds } from '../../analysis/phones';
import type { Analysis } from '../../analysis/types';
import { totalMs } from '../../lib/spans';
import type { LyricLine } from '../../show/direction';
import { LONGEST_LINE_MS } from '../lines';

/** A row with more words than this, sung for longer than a line, is several lines run together. */
const MOST_WORDS_IN_LINE = 14;

/** A song's own words fit 0.15 or more better than they do backward, and other words 0.07 at most. */
const LEAST_LEAD_OVER_BACKWARD = 0.11;

/** Other words fit 0.26 at most, but for the luck that a few of them can have. */
const convincingFit = (wordCount: number) => 0.28 + 1.2 / Math.sqrt(wordCount);

/** A few lines have a whole song to choose their places from, and fit this much better for it. */
const EXCERPT_LUCK = 0.1;

/** The lines in the order that they are sung, with every word timed. Null if they aren't this song's. */
export function* timeWords(written: WrittenWord[], analysis: Analysis): Work<LyricLine[] | null> {
  const { phones: track, phrases } = analysis;
  const scores = yield* asPart(0, 0.1, scoreSounds(track));
  const heard = withFaintLines(yield* asPart(0.1, 0.7, followText(written, scores)), written);
  const placed = yield* asPart(0.7, 0.9, refine(heard, scores, phrases));
  if (!placed) return null;

  const words = heard.flatMap((word, index) => {
    const place = placed[index];
    return place ? [{ ...word, ...place }] : [];
  });
  const lines = withoutFalseRepeats(groupLines(words), track);
  if (!(yield* asPart(0.9, 1, soundsRight(lines, scores, analysis)))) return null;
  return lines
    .flatMap(splitIfLong)
    .map((line) => ({ ...lyricLineOf(line), unsure: fitOf(line, track) < LEAST_LINE_FIT }));
}

/** Any words fit a little, since each goes where it fits best. Said backward, they show how much. */
function* soundsRight(
  lines: SungWord[][],
  scores: SoundScores,
  { phones: track, phrases }: Analysis,
): Work<boolean> {
  yield 0;
  const words = lines.flat();
  const wordsMs = totalMs(words);
  const singing = scores.filter((_, step) => singingLogOdds(track, step * FRAMES_PER_STEP) > 0);
  const isExcerpt = wordsMs < (singing.length * STEP_MS) / 3;
  const fit = fitOf(words, track) - (isExcerpt ? EXCERPT_LUCK : 0);
  if (fit >= convincingFit(words.length)) return true;
  const backward = yield* refine(lines.flatMap(saidBackward), scores, phrases);
  return fit - fitOf(backward ?? [], track) >= LEAST_LEAD_OVER_BACKWARD;
}

/** A line's sounds in reverse, at the same times. */
function saidBackward(line: readonly HeardWord[]): HeardWord[] {
  return line.map(({ word, step }, index) => {
    const sounds = [...(line.at(-1 - index)?.word.sounds ?? [])].reverse();
    return { word: { ...word, sounds }, step };
  });
}

/** Splits at the longest pause that leaves a few words on each side. */
function splitIfLong(words: SungWord[]): SungWord[][] {
  const sungMs = (words.at(-1)?.endMs ?? 0) - (words[0]?.startMs ?? 0);
  if (words.length <= MOST_WORDS_IN_LINE || sungMs <= LONGEST_LINE_MS) return [words];
  const waits = words.map((word, index) =>
    index < 3 || index > words.length - 3 ? 0 : word.startMs - (words[index - 1]?.startMs ?? 0),
  );
  const cut = waits.indexOf(Math.max(...waits));
  return [words.slice(0, cut), words.slice(cut)].flatMap(splitIfLong);
}

function lyricLineOf(words: readonly SungWord[]): LyricLine {
  return {
    tMs: words[0]?.startMs ?? 0,
    text: words.map(({ word }) => word.text).join(' '),
    singers: words[0]?.word.singers ?? [],
    words: words.map(({ word, startMs, endMs }) => ({ text: word.text, startMs, endMs })),
    pronunciations: words.map(({ word }) => word.pronunciation),
  };
}
