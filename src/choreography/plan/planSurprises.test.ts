import { planFreezes, planStartles } from './planSurprises';
import { line, scriptOf, whoMakes } from '../../../test/support/acting';

const startled = (lines, openness) =>
  whoMakes(
    planStartles(scriptOf(lines), { openness: new Uint8Array(900).fill(openness) }),
    'startle',
  );

test('listeners startle at a loud entry after a long silence', () => {
  expect(startled([line(9000, 12_000, 2)], 230)).toEqual([1, 3]);
});

test('a soft entry startles nobody', () => {
  expect(startled([line(9000, 12_000, 2)], 60)).toEqual([]);
});

test('the next line of a verse startles nobody', () => {
  expect(startled([line(1000, 8000, 1), line(9000, 12_000, 2)], 230)).toEqual([]);
});

test('all but the singer freeze when the band stops', () => {
  const band = (tMs) => (tMs >= 10_000 && tMs < 12_000 ? 0 : 0.7);
  const acts = planFreezes(scriptOf([line(9000, 12_000, 2)], { band }));
  expect(whoMakes(acts, 'freeze')).toEqual([1, 3]);
});
