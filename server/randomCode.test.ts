import { randomCode } from './randomCode';
import { PURCHASE_ID_LENGTH } from '../src/unlock/codes';

const ids = Array.from({ length: 2000 }, () => randomCode(PURCHASE_ID_LENGTH).replaceAll('-', ''));

test('a purchase id carries 100 bits', () => {
  const bitsAtEachPlace = [...ids[0]].map((_, place) =>
    Math.log2(new Set(ids.map((id) => id[place])).size),
  );

  expect(bitsAtEachPlace).toEqual(Array(20).fill(5));
});

test('a purchase id has no letter that looks like a digit', () => {
  expect(ids.join('')).not.toMatch(/[ILO]/);
});
