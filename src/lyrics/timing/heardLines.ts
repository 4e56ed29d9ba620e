import { fitOf } from './fit';
import type { HeardWord } from './followText';
import type { PlacedWord } from './placeWords';
import type { WrittenWord } from './writtenWords';
import type { PhoneTrack } from '../../analysis/phones';

export type SungWord = HeardWord & PlacedWord;

/** Recordings leave out whole verses. A line or two that seem to be missing are only faint. */
const MOST_FAINT_LINES = 2;
/** So few words that are missing from the very top are a title, even with only one capital. */
const MOST_WORDS_OF_PLAIN_TITLE = 5;

const LEAST_REPEAT_FIT = 0.33;
/** Fewer words fit that well by luck, or are an echo. */
const LEAST_REPEAT_WORDS = 5;

export function groupLines<Word extends HeardWord>(words: readonly Word[]): Word[][] {
  const ends = words.flatMap(({ word }, index) => (word.endsLine ? [index + 1] : []));
  return ends.map((end, index) => words.slice(ends[index - 1], end));
}

/** Puts such lines back after the word that they follow in the text. */
export function withFaintLines(heard: HeardWord[], written: WrittenWord[]): HeardWord[] {
  const firstHeard = new Map([...heard].reverse().map((hearing) => [hearing.word, hearing]));
  const faintAfter = new Map<HeardWord | undefined, WrittenWord[]>();
  let previous: HeardWord | undefined;
  let missing: WrittenWord[] = [];
  written.forEach((word, index) => {
    const next = written[index + 1];
    if (firstHeard.has(word)) {
      previous = firstHeard.get(word);
      missing = [];
    } else if (!word.looksLikeTitle) {
      missing.push(word);
      const isLast = !next || firstHeard.has(next);
      if (isLast && isFaint(missing, next)) faintAfter.set(previous, missing);
    }
  });
  const faint = (after: HeardWord | undefined, step = 0) =>
    (faintAfter.get(after) ?? []).map((word) => ({ word, step }));
  const opening = faint(undefined, heard[0]?.step);
  return [
    ...(isPlainTitle(opening.map(({ word }) => word)) ? [] : opening),
    ...heard.flatMap((hearing) => [hearing, ...faint(hearing, hearing.step)]),
  ];
}

function isPlainTitle(opening: WrittenWord[]): boolean {
  const [first] = opening;
  if (!first || first.isHeld) return false;
  return opening.length <= MOST_WORDS_OF_PLAIN_TITLE && first.text !== first.text.toLowerCase();
}

/** Lines of "oh" and "ah" don't count, since they are often far back in the mix. */
function isFaint(missing: WrittenWord[], next?: WrittenWord): boolean {
  const lines = missing.filter((word) => word.endsLine && !word.isHeld).length;
  const isStanza = missing[0]?.opens === 'stanza' && next?.opens !== 'line';
  if (!isStanza) return lines <= MOST_FAINT_LINES;
  // A line on its own is no verse, but at the very end it may be a footer.
  return lines <= (next ? 1 : 0);
}

/**
 * Where the text leaves a verse out, the search fills it with any lines that sound a little alike.
 * So a line is kept where it fits best, and elsewhere only if it and the repeats around it fit well.
 */
export function withoutFalseRepeats(lines: SungWord[][], track: PhoneTrack): SungWord[][] {
  const byFit = lines
    .map((line) => ({ line, fit: fitOf(line, track) }))
    .sort((a, b) => a.fit - b.fit);
  const best = new Map(byFit.map(({ line }) => [line[0]?.word, line]));
  const isRepeat = (line: SungWord[]) => best.get(line[0]?.word) !== line;
  return lines.filter((line, index) => {
    if (!isRepeat(line)) return true;
    const around = lines
      .slice(Math.max(0, index - 1), index + 2)
      .filter(isRepeat)
      .flat();
    return around.length >= LEAST_REPEAT_WORDS && fitOf(around, track) >= LEAST_REPEAT_FIT;
  });
}
