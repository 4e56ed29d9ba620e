import fc from 'fast-check';

import { CODE_ALPHABET, tidyCode } from './codes';

test('a code is the same in any letter case, with any spaces and dashes', () => {
  const keystroke = fc.record({
    character: fc.constantFrom(...CODE_ALPHABET),
    lowerCase: fc.boolean(),
    gap: fc.constantFrom('', ' ', '-', '–', '—', '\u00a0', '\u200b', '\n'),
  });

  fc.assert(
    fc.property(fc.array(keystroke, { maxLength: 20 }), (keys) => {
      const plain = keys.map(({ character }) => character);
      const typed = keys.map(
        ({ character, lowerCase, gap }) => (lowerCase ? character.toLowerCase() : character) + gap,
      );
      expect(tidyCode(typed.join(''))).toBe(tidyCode(plain.join('')));
    }),
    { seed: 1031 },
  );
});

test('a code is written in groups of four', () => {
  expect(tidyCode('7q2mk01dxyz9')).toBe('7Q2M-K01D-XYZ9');
});

test('letters mistaken for digits are read as the digits', () => {
  expect(tidyCode('oOiL')).toBe('0011');
});
