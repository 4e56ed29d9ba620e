import { type Sound, soundsOfWord } from './sounds';
import type { Work } from './work';
import { wordsOf } from '../lines';
import type { Pronounce } from '../pronouncing/pronounce';
import type { UntimedLine } from '../readStanzas';

/** A line of nothing but "oh", "ah" and "whoa" is sung on long notes. */
const CALL = /^\W*(?:o+h*|a+[hw]+|who+a+h*|woah)\W*$/i;

const NAMES_ARTIST = / [-–—] |(?:^| )[Bb]y [A-Z]|\b[Ll]yrics\b/;
const TITLE_CASE = /^\W*(?:[A-Z\d]\S* (?:(?:a|an|and|in|of|on|the|to) )*)*\(?[A-Z]\S*$/;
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

/** The lines on top that are written like a title or an artist, unless all of the text is. */
function countTitleLines(stanzas: UntimedLine[][]): number {
  const top = stanzas.flat().slice(0, MOST_TITLE_LINES + 1);
  const firstSung = top.findIndex(({ text }, index) => {
    const standsApart = index === 0 && stanzas[0]?.length === 1 && /^\W*[A-Z]/.test(text);
    const isShort = wordsOf(text).length <= MOST_TITLE_WORDS;
    return !(isShort && (standsApart || NAMES_ARTIST.test(text) || TITLE_CASE.test(text)));
  });
  return Math.max(0, firstSung);
}
