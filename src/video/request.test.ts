import { refusalOf } from './request';
import { videoLimits } from '../unlock/limits';

const FREE = videoLimits(false);
const UNLOCKED = videoLimits(true);

function refusalOfRange(startMs, endMs) {
  const request = { aspect: 'landscape', resolution: 720, startMs, endMs };
  return refusalOf(request, { songMs: 180_000, limits: FREE, freeBytes: 1e9 });
}

test('a free video of exactly 45 seconds is allowed', () => {
  expect(refusalOfRange(5000, 50_000)).toBeNull();
});

test('a free video of 46 seconds is refused', () => {
  expect(refusalOfRange(5000, 51_000).reason).toBe('tooLong');
});

test.each([
  [-1000, 1000],
  [2000, 2000],
  [179_000, 190_000],
  [0, NaN],
])('the range from %d to %d is refused', (startMs, endMs) => {
  expect(refusalOfRange(startMs, endMs).reason).toBe('badRange');
});

test('a night too large for a USB drive is refused', () => {
  const endMs = 70 * 60_000;
  const request = { aspect: 'landscape', resolution: 1080, startMs: 0, endMs };

  const refusal = refusalOf(request, { songMs: endMs, limits: UNLOCKED, freeBytes: 1e11 });

  expect(refusal.reason).toBe('tooLarge');
});
