import { type Sound, soundsOfWord } from './sounds';
import type { Work } from './work';
import { wordsOf } from '../lines';
import type { Pronounce } from '../pronouncing/pronounce';
import type { UntimedLine } from '../readStanzas';

/** A line of nothing but "oh", "ah" and "whoa" is sung on long notes. */
const CALL = /^\W*(?:o+h*|a+[hw]+|who+a+h*|woah)\W*$/i;

const TITLE =
  / [-–—] | by [A-Z]|\b[Ll]yrics\b|^by |^\W*(?:[A-Z\d]\S* (?:[a-z]{1,4} ){0,2})*\(?[A-Z]\S*$/;
const MOST_TITLE_WORDS = 12;
const MOST_TITLE_LINES = 3;

export interface WrittenWord {
  text: string;
  singers: number[];
  pronunciation: string;
  sounds: Sound[];
  /** The largest part of the text that it is the first word of. */
  opens: 'stanza' | 'line' | null;
  endsLine: boolean;
  isHeld: boolean;
  looksLikeTitle: boolean;
}

export function* writtenWords(stanzas: UntimedLine[][], pronounce: Pronounce): Work<WrittenWord[]> {
  const titleLines = countTitleLines(stanzas);
  const lines = stanzas.flatMap((stanza) =>
    stanza.map((line, index) => ({ ...line, opens: index === 0 ? 'stanza' : 'line' }) as const),
  );
  const words: WrittenWord[] = [];
  for (const [number, line] of lines.entries()) {
    const texts = wordsOf(line.text);
    const isHeld = texts.every((text) => CALL.test(text));
    for (const [index, text] of texts.entries()) {
      const [pronunciation = ''] = pronounce(text);
      words.push({
        text,
        singers: line.singers,
        pronunciation,
        sounds: soundsOfWord(pronunciation),
        opens: index === 0 ? line.opens : null,
        endsLine: index === texts.length - 1,
        isHeld,
        looksLikeTitle: number < titleLines,
      });
      yield 0;
    }
  }
  return words;
}

/** A title and an artist are short lines on top, which stand apart or are written like one. */
function countTitleLines(stanzas: UntimedLine[][]): number {
  const looks = stanzas.flatMap((stanza) => {
    const standsApart = stanza.length === 1 && stanzas.length > 1;
    return stanza.map(
      ({ text }) => wordsOf(text).length <= MOST_TITLE_WORDS && (standsApart || TITLE.test(text)),
    );
  });
  return [...looks.slice(0, Math.min(MOST_TITLE_LINES, looks.length - 1)), false].indexOf(false);
}
