import { excerptOf, gainAt } from './excerpt';

const gainsAt = (excerpt, timesMs) => timesMs.map((tMs) => gainAt(excerpt, tMs));

test('a whole song has no fades', () => {
  expect(gainsAt(excerptOf(60_000), [0, 60_000])).toEqual([1, 1]);
});

test('a part of a song fades in for a second and out for two', () => {
  const part = excerptOf(60_000, { startMs: 10_000, endMs: 40_000 });

  expect(gainsAt(part, [10_000, 10_500, 11_000, 38_000, 39_000, 40_000])).toEqual([
    0, 0.5, 1, 1, 0.5, 0,
  ]);
});

test('a range past the end of a song that was replaced gives the whole song', () => {
  expect(excerptOf(5000, { startMs: 10_000, endMs: 40_000 })).toEqual(excerptOf(5000));
});
