import { toWords, toWordsOrdinal } from 'number-to-words';

import { type Dictionary, lookUp } from './dictionary';
import { languageOf } from './language';
import { SOUND_OUT } from './spelling';
import { wordsOf } from '../lines';

/** Gives the phones of each word between spaces. Punctuation and other scripts have none. */
export type Pronounce = (line: string) => string[];

const APOSTROPHES = /[‘’ʼ`´]/g;
const LATIN_WORD = /[a-zß-öø-ɏ]+(?:'[a-zß-öø-ɏ]+)*/g;
const NUMBER = /(\d{1,3}(?:,\d{3}){1,3}|\d{1,9})(st|nd|rd|th)?/g;
const YEAR = /\b(1[1-9])([1-9]\d)\b/g;
const STRETCHED = /(.)\1{2,}/g;

/** Sung sounds that the dictionary lacks, or reads as abbreviations. */
const HUMS: [RegExp, string][] = [
  [/^o{2,}h*$/, 'uw'],
  [/^oh+$/, 'ow'],
  [/^a(a+h*|h+)$/, 'aa'],
  [/^[hm]+m$/, 'm'],
];

/** Pronounces lines in the language that these lyrics, taken whole, are written in. */
export function pronouncerFor(lyrics: string, dictionary: Dictionary): Pronounce {
  const language = languageOf(spokenWords(lyrics), dictionary);
  const say = (word: string) =>
    language === 'english' ? sayInEnglish(word, dictionary) : SOUND_OUT[language](word);
  return (line) =>
    wordsOf(line).map((word) => spokenWords(word).map(say).filter(Boolean).join(' '));
}

/** In lowercase and without punctuation, with numbers written out. */
function spokenWords(text: string): string[] {
  const spelled = text
    .normalize()
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replaceAll('&', ' and ')
    .replace(YEAR, '$1 $2')
    .replace(NUMBER, (_, digits: string, ordinal?: string) => {
      const number = Number(digits.replaceAll(',', ''));
      return ` ${ordinal ? toWordsOrdinal(number) : toWords(number)} `;
    });
  return spelled.match(LATIN_WORD) ?? [];
}

function sayInEnglish(word: string, dictionary: Dictionary): string {
  const find = (spelling: string) => lookUp(dictionary, spelling);
  const doubled = word.replace(STRETCHED, '$1$1');
  return (
    HUMS.find(([hum]) => hum.test(word))?.[1] ??
    find(doubled) ??
    find(word.replace(STRETCHED, '$1')) ??
    find(word.replace(/in$/, 'ing'))?.replace(/ng$/, 'n') ??
    SOUND_OUT.english(doubled)
  );
}
