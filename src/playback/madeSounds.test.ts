import fc from 'fast-check';

import { clicks, msSinceClick } from './madeSounds';
import { MAX_OFFSET_MS, MIN_OFFSET_MS } from '../show/settings';

async function clicksHeardMs() {
  const sound = clicks();
  const heardMs = [];
  for (let tMs = 0; tMs < 10_000; tMs += 100) {
    if ((await sound.read((tMs * sound.sampleRate) / 1000, 10)).some(Boolean)) heardMs.push(tMs);
  }
  return heardMs;
}

test('the mouth opens on every click', async () => {
  expect((await clicksHeardMs()).map(msSinceClick)).toEqual(Array(8).fill(0));
});

test('with any wrong offset, the mouth opens on a quarter of the clicks at most', async () => {
  const heardMs = await clicksHeardMs();
  const fits = [];
  for (let errorMs = 100; errorMs <= MAX_OFFSET_MS - MIN_OFFSET_MS; errorMs += 100) {
    fits.push(heardMs.filter((tMs) => msSinceClick(tMs + errorMs) === 0).length);
  }

  expect(Math.max(...fits)).toBe(heardMs.length / 4);
});

test('clicks sound the same wherever a range cuts them', async () => {
  const sound = clicks();
  const whole = await sound.read(0, 2 * sound.sampleRate);
  const nearClick = fc.integer({ min: 43_000, max: 46_000 });

  await fc.assert(
    fc.asyncProperty(nearClick, fc.nat(2000), async (start, count) => {
      expect(await sound.read(start, count)).toEqual(whole.slice(start, start + count));
    }),
    { seed: 1, numRuns: 40 },
  );
});
