import { bestPart } from './bestPart';
import { evenPhrases, madeUpAnalysis } from '../../tools/node/madeUpAnalysis';
import { FULL_INTENSITY, INTENSITY_RATE_HZ } from '../analysis/types';

const SONG_MS = 180_000;
const WHOLE = { startMs: 0, endMs: SONG_MS };
const FREE_MS = 45_000;

const bestOf = (phrases, longestMs = FREE_MS) =>
  bestPart(madeUpAnalysis(SONG_MS, phrases), phrases, WHOLE, longestMs);

test('the best part holds the chorus, where the band is fullest', () => {
  const analysis = madeUpAnalysis(SONG_MS);
  analysis.intensity.fill(FULL_INTENSITY, 100 * INTENSITY_RATE_HZ, 138 * INTENSITY_RATE_HZ);

  const { startMs, endMs } = bestPart(analysis, analysis.phrases, WHOLE, FREE_MS);

  expect(startMs).toBeLessThanOrEqual(100_000);
  expect(endMs).toBeGreaterThanOrEqual(138_000);
});

test('it cuts no line in two', () => {
  const lines = evenPhrases(SONG_MS);
  const edgesMs = Object.values(bestOf(lines, 44_000));

  const cut = lines.filter(({ startMs, endMs }) =>
    edgesMs.some((ms) => startMs < ms && ms < endMs),
  );

  expect(cut).toEqual([]);
});

test('it leaves a moment before the first line, and time to bow after the last', () => {
  expect(bestOf([{ startMs: 60_000, endMs: 70_000 }])).toEqual({ startMs: 58_500, endMs: 72_800 });
});

test('with no limit it runs from the first singing to the end of the song', () => {
  expect(bestOf([{ startMs: 60_000, endMs: 70_000 }], Infinity)).toEqual({
    startMs: 58_500,
    endMs: SONG_MS,
  });
});

test('a line that is longer than the limit is cut at the limit', () => {
  expect(bestOf([{ startMs: 1500, endMs: 90_000 }])).toEqual({ startMs: 0, endMs: FREE_MS });
});

test('a song with no singing starts at its start', () => {
  expect(bestOf([])).toEqual({ startMs: 0, endMs: FREE_MS });
});
