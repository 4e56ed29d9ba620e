import { measureLoudness } from './loudness';
import { sine } from '../../test/support/measureSound';
import { soundInMemory } from '../../test/support/soundInMemory';
import { nodeModels } from '../../tools/node/models';
import { toPcm } from '../sound/toPcm';

const tone = ({ db = -23, hz = 1000, ms = 2000, sampleRate = 48_000 } = {}) =>
  sine({ hz, ms, level: 10 ** (db / 20), sampleRate });

function loudnessOf(channels, sampleRate = 48_000) {
  const format = { sampleRate, channels: channels.length };
  return measureLoudness(nodeModels, soundInMemory(format, toPcm(channels)));
}

test.each([11_025, 44_100, 96_000])(
  "the standard's test tone is -23 LUFS at %d Hz",
  async (rate) => {
    const sound = tone({ sampleRate: rate });
    expect(await loudnessOf([sound, sound], rate)).toBeCloseTo(-23, 0);
  },
);

test('mono is as loud as the same sound on both channels', async () => {
  expect(await loudnessOf([tone()])).toBeCloseTo(-23, 1);
});

test('channels out of phase are no quieter', async () => {
  expect(await loudnessOf([tone(), tone().map((sample) => -sample)])).toBeCloseTo(-23, 1);
});

test.each([
  [40, -29.3],
  [12_000, -19.7],
])('a tone of %d Hz is weighted as the ear hears it', async (hz, lufs) => {
  expect(await loudnessOf([tone({ hz })])).toBeCloseTo(lufs, 0);
});

test('a long quiet opening does not count', async () => {
  const song = Float32Array.from([...tone({ db: -50, ms: 8000 }), ...tone({ ms: 4000 })]);
  expect(await loudnessOf([song])).toBeCloseTo(-23, 0);
});

test('silence has no loudness', async () => {
  expect(await loudnessOf([new Float32Array(48_000)])).toBeNull();
});
