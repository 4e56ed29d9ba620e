import { blinkAt, glanceAt } from './eyes';

const STEP_MS = 10;
const SEED = 7;

/** The times between the moments at which `happening` turns true, over five minutes. */
function intervalsOf(happening, fromMs = 0) {
  const starts = [];
  for (let tMs = fromMs; tMs < fromMs + 300_000; tMs += STEP_MS) {
    if (happening(tMs) && !happening(tMs - STEP_MS)) starts.push(tMs);
  }
  const intervals = starts.slice(1).map((start, index) => start - starts[index]);
  return { shortest: Math.min(...intervals), longest: Math.max(...intervals) };
}

const blinking = (tMs) => blinkAt(SEED, tMs) > 0;

test.each([
  ['a song', 0],
  ['the wall clock', Date.UTC(2030, 9, 31)],
])('eyes blink every 2 to 6 seconds of %s', (_, fromMs) => {
  const { shortest, longest } = intervalsOf(blinking, fromMs);
  expect(shortest).toBeGreaterThanOrEqual(2000);
  expect(longest).toBeLessThanOrEqual(6000);
});

test('blinks keep no regular time', () => {
  const { shortest, longest } = intervalsOf(blinking);
  expect(longest - shortest).toBeGreaterThan(2500);
});

test('eyes glance somewhere new every 1.5 to 4 seconds', () => {
  const { shortest, longest } = intervalsOf(
    (tMs) => glanceAt(SEED, tMs).x.toFixed(9) !== glanceAt(SEED, tMs - STEP_MS).x.toFixed(9),
  );
  expect(shortest).toBeGreaterThanOrEqual(1500);
  expect(longest).toBeLessThanOrEqual(4000);
});
