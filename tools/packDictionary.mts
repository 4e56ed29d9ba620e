// Runs after an install. As a module, the dictionary would be 130,000 properties in the app's
// bundle and heap. As sorted rows of text, it is read only when needed and searched in place.
import { writeFileSync } from 'node:fs';

import { dictionary } from 'cmu-pronouncing-dictionary';

/** The mouth model knows no stress, and hears "zh" as "sh". */
function modelPhones(pronunciation: string): string {
  return pronunciation
    .toLowerCase()
    .replace(/\d| #.*/g, '')
    .replaceAll('zh', 'sh');
}

const rows = Object.entries(dictionary)
  .filter(([word]) => /^[a-z']+$/.test(word))
  .map(([word, pronunciation]) => `${word} ${modelPhones(pronunciation)}\n`);

writeFileSync(new URL('../assets/dictionary.txt', import.meta.url), rows.sort().join(''));
