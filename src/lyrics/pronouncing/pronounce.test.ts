import fc from 'fast-check';

import { lookUp } from './dictionary';
import { pronouncerFor } from './pronounce';
import { nodeAssets } from '../../../tools/node/assets';
import { PHONES } from '../../analysis/phones';
import { wordsOf } from '../lines';

let dictionary;
beforeAll(async () => {
  dictionary = await nodeAssets.read('dictionary');
});

test('the first, the last and every hundredth word of the dictionary are found', () => {
  const rows = new TextDecoder().decode(dictionary).trimEnd().split('\n');
  const sample = [...rows.filter((_, index) => index % 100 === 0), rows.at(-1)];
  const words = sample.map((row) => wordsOf(row)[0]);
  expect(words.map((word) => `${word} ${lookUp(dictionary, word)}`)).toEqual(sample);
});

test.each([
  ['“Pumpkin,”', 'p ah m p k ih n'],
  ['Don’t', 'd ow n t'],
  ["howlin'", 'hh aw l ih n'],
  ['ooooh', 'uw'],
  ['niiiight', 'n ay t'],
  ['moooon', 'm uw n'],
  ['trick-or-treat', 't r ih k ao r t r iy t'],
  ['13', 'th er t iy n'],
  ['31st', 'th er d iy f er s t'],
  ['1962', 'n ay n t iy n s ih k s t iy t uw'],
  ['Zorblax', 'z ao r b l ae k s'],
  ['—', ''],
  ['南瓜', ''],
])('in English lyrics, %s is pronounced "%s"', (word, phones) => {
  expect(pronouncerFor('Light the candle', dictionary)(word)).toEqual([phones]);
});

test.each([
  ['yo quiero la noche', 'n o ch e'],
  ['je suis dans le château', 'sh a t o'],
  ['ich bin ein Schwein', 'sh v ay n'],
  ['kurpitsa loistaa kuistilla', 'k u i s t i l a'],
])('the last word of "%s" is pronounced "%s"', (line, phones) => {
  expect(pronouncerFor(line, dictionary)(line).at(-1)).toBe(phones);
});

test('any letters, in any language, give only phones that the model knows', () => {
  const letters = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyzaeiouäöüßéèêçñœ');
  const check = (telltale, word) => {
    const phones = pronouncerFor(telltale, dictionary)(word).flatMap(wordsOf);
    expect(PHONES).toEqual(expect.arrayContaining(phones));
  };
  const words = fc.string({ unit: letters, minLength: 2 });
  fc.assert(fc.property(fc.constantFrom('the', 'je', 'ich', 'yo'), words, check), {
    seed: 31,
    numRuns: 1000,
  });
});
