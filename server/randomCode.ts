import { randomInt } from 'node:crypto';

import { CODE_ALPHABET, tidyCode } from '../src/unlock/codes';

export function randomCode(length: number): string {
  const characters = Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
  return tidyCode(characters.join(''));
}
