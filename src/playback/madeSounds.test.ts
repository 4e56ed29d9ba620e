import fc from 'fast-check';

import { clicks } from './madeSounds';

test('clicks start on each whole second after the first', async () => {
  const sound = clicks();
  const tenth = sound.sampleRate / 10;
  const loudTenths = [];
  for (let at = 0; at < 35; at++) {
    if ((await sound.read(at * tenth, 10)).some(Boolean)) loudTenths.push(at);
  }

  expect(loudTenths).toEqual([10, 20, 30]);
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
