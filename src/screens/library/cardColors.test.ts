import fc from 'fast-check';

import { cardColors } from './cardColors';

const SHOWS = fc.sample(fc.record({ id: fc.uuid() }), { numRuns: 30, seed: 31 });

test('no card has the color of the next', () => {
  const colors = [...cardColors(SHOWS).values()];

  expect(colors.filter((color, index) => color === colors[index + 1])).toEqual([]);
});

test("a new show changes no other's color", () => {
  expect([...cardColors(SHOWS)]).toEqual(expect.arrayContaining([...cardColors(SHOWS.slice(1))]));
});
