import { nextTimeOfDay } from './stopTime';

const HALLOWEEN_AT_SIX = new Date(2027, 9, 31, 18).getTime();

test('a stop time later in the evening is today', () => {
  expect(nextTimeOfDay(21 * 60 + 30, HALLOWEEN_AT_SIX)).toBe(
    new Date(2027, 9, 31, 21, 30).getTime(),
  );
});

test('a stop time after midnight is tomorrow', () => {
  expect(nextTimeOfDay(30, HALLOWEEN_AT_SIX)).toBe(new Date(2027, 10, 1, 0, 30).getTime());
});
