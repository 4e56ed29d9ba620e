import { createLiveShaper } from './liveShaper';
import { MODEL_RATE } from './resampling';
import { TEST_SONG } from '../../test/support/testSong';
import { analyzeFile } from '../../tools/node/analyzeFile';
import { nodeModels } from '../../tools/node/models';

let voice;

beforeAll(async () => {
  const { vocalsWav } = await analyzeFile(TEST_SONG.path);
  const [start, end] = [TEST_SONG.phrases[0].startMs, TEST_SONG.phrases[0].endMs];
  const pcm = new Int16Array(vocalsWav.buffer);
  const line = pcm.subarray((start * MODEL_RATE) / 1000, (end * MODEL_RATE) / 1000);
  voice = Float32Array.from(line, (sample) => sample / 2 ** 15);
});

async function listen(sound, sampleRate = MODEL_RATE) {
  const shaper = await createLiveShaper(nodeModels, sampleRate);
  const heard = [];
  for (let end = shaper.windowSamples; end <= sound.length; end += sampleRate / 20) {
    heard.push(await shaper.shape(sound.subarray(end - shaper.windowSamples, end)));
  }
  await shaper.release();
  return heard;
}

const voicedShare = (heard) => heard.filter((shape) => shape.voice > 0.5).length / heard.length;

test('singing is heard as a voice', async () => {
  expect(voicedShare(await listen(voice))).toBeGreaterThan(0.8);
});

test('singing 30 dB quieter is still heard as a voice', async () => {
  expect(voicedShare(await listen(voice.map((sample) => sample / 32)))).toBeGreaterThan(0.8);
});

test('a sung line passes through several shapes', async () => {
  const shapes = new Set((await listen(voice)).map(({ viseme }) => viseme));
  expect(shapes.size).toBeGreaterThanOrEqual(4);
});

test.each([16_000, 32_000, 44_100, 48_000])(
  'mains hum sampled at %i Hz is no voice',
  async (rate) => {
    const wave = (hertz, n) => 0.01 * Math.sin((2 * Math.PI * hertz * n) / rate);
    const hum = Float32Array.from({ length: rate }, (_, n) => wave(120, n) + wave(240, n) / 2);
    expect(voicedShare(await listen(hum, rate))).toBe(0);
  },
);

test('silence is no voice', async () => {
  expect(voicedShare(await listen(new Float32Array(MODEL_RATE)))).toBe(0);
});
