import fc from 'fast-check';

import { CODE_ALPHABET, findPurchaseId, findReferences, tidyCode } from './codes';

const ID = '7Q2M-K01D-XYZ9-4HJT-W8RC';
const REFERENCE = 'M4WD-9KQX-20HB';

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

test('any purchase id is found among any words', () => {
  const ids = fc
    .string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 20, maxLength: 20 })
    .map(tidyCode);
  const words = fc.lorem({ maxCount: 30 });

  fc.assert(
    fc.property(words, ids, words, (before, id, after) => {
      expect(findPurchaseId(`${before} ${id} ${after}`)).toBe(id);
    }),
    { seed: 1031 },
  );
});

test.each([
  ['what Share writes', `My Singing Pumpkin Video purchase ID:\n${ID}`],
  [
    'a receipt',
    `Your purchase ID:\n${ID}\n\nKeep this message.\n\nPayment reference: ${REFERENCE}`,
  ],
  ['a receipt that lost its line breaks', `Your purchase ID:${ID}Keep this message.`],
  ['a note with spaces for dashes', 'keep this code 7q2m k01d xyz9 4hjt w8rc very safe'],
  ['a note with long dashes', `"${ID.replaceAll('-', '–')}".`],
  ['a line that starts with the reference', `${REFERENCE} ${ID}`],
  ['its characters one by one', [...ID].join(' ')],
])('the purchase id is found in %s', (_, text) => {
  expect(findPurchaseId(text)).toBe(ID);
});

test.each([REFERENCE, 'm4wd 9kqx 2ohb', `Pay $4.99\nReference: ${REFERENCE}`])(
  'the payment reference is found in %j',
  (text) => {
    expect(findReferences(text)).toEqual([REFERENCE]);
  },
);

test('no part of a purchase id is taken for a payment reference', () => {
  expect(findReferences(ID)).toEqual([]);
});
