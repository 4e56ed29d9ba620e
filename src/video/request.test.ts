import { refusalOf, suggestedRange } from './request';
import { videoLimits } from '../unlock/limits';

const FREE = videoLimits(false);
const UNLOCKED = videoLimits(true);

const songSungFrom = (startMs) => ({ durationMs: 180_000, phrases: [{ startMs }] });

function refusalOfRange(startMs, endMs) {
  const request = { aspect: 'landscape', resolution: 720, startMs, endMs };
  return refusalOf(request, { songMs: 180_000, limits: FREE, freeBytes: 1e9 });
}

test('the suggested free range is 45 seconds from just before the first singing', () => {
  expect(suggestedRange(songSungFrom(12_600), FREE)).toEqual({ startMs: 12_000, endMs: 57_000 });
});

test('the suggested unlocked range runs to the end of the song', () => {
  expect(suggestedRange(songSungFrom(12_600), UNLOCKED).endMs).toBe(180_000);
});

test('a song with no singing is suggested from its start', () => {
  const range = suggestedRange({ durationMs: 9000, phrases: [] }, FREE);

  expect(range).toEqual({ startMs: 0, endMs: 9000 });
});

test('a free video of exactly 45 seconds is allowed', () => {
  expect(refusalOfRange(5000, 50_000)).toBeNull();
});

test.each([
  [-1000, 1000],
  [2000, 2000],
  [179_000, 190_000],
  [0, NaN],
])('the range from %d to %d is refused', (startMs, endMs) => {
  expect(refusalOfRange(startMs, endMs).reason).toBe('badRange');
});
