import { createProgress } from './progress';

/** Takes reports as [seconds, fraction]. */
function progressAfter(...reports) {
  let nowMs = 0;
  const progress = createProgress(() => nowMs);
  for (const [seconds, fraction] of reports) {
    nowMs = seconds * 1000;
    progress.report(fraction);
  }
  return progress.get();
}

test('a quarter done in 10 seconds leaves 30', () => {
  expect(progressAfter([0, 0], [10, 0.25])).toEqual({ percent: 25, secondsLeft: 30 });
});

test('the first second is too soon to guess the time left', () => {
  expect(progressAfter([0, 0], [1, 0.1]).secondsLeft).toBeNull();
});

test('time spent in the background does not slow the estimate', () => {
  expect(progressAfter([0, 0], [12, 0.3], [600, 0.25], [610, 0.5]).secondsLeft).toBe(20);
});
