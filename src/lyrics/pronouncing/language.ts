import { type Dictionary, lookUp } from './dictionary';
import type { Language } from './spelling';

/** Frequent words that the other languages here don't share. */
const COMMON_WORDS: [Language, RegExp][] = [
  ['english', /^(the|and|you|your|my|of|it|is|that|we|with|i'm|don't)$/],
  ['french', /^(je|et|est|pas|dans|pour|une|qui|moi|toi|nous|vous|sur|mais|c'est|j'ai)$/],
  ['german', /^(ich|und|der|das|nicht|ist|ein|mich|dich|mir|wir|auf|zu)$/],
  ['spanish', /^(el|y|los|las|yo|por|una|con|del|para|pero|quiero)$/],
];

/** A language's common words make up a tenth or more of most of its songs. */
const LEAST_COMMON_SHARE = 0.04;

/** The dictionary has many foreign names, and so knows up to half of another language's words. */
const LEAST_ENGLISH_SHARE = 0.7;
const SAMPLE_WORDS = 100;

export function languageOf(words: readonly string[], dictionary: Dictionary): Language {
  const [likeliest] = COMMON_WORDS.map(([language, common]) => ({
    language,
    count: words.filter((word) => common.test(word)).length,
  })).sort((a, b) => b.count - a.count);
  if (likeliest && likeliest.count > LEAST_COMMON_SHARE * words.length) return likeliest.language;

  const sample = words.slice(0, SAMPLE_WORDS);
  const known = sample.filter((word) => lookUp(dictionary, word));
  return known.length >= LEAST_ENGLISH_SHARE * sample.length ? 'english' : 'other';
}
