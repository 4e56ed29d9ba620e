import { openSingerFader } from './singerFader';
import { peakOf, rmsOf, sine } from '../../test/support/measureSound';
import { nodeModels } from '../../tools/node/models';
import { MODEL_RATE } from '../analysis/resampling';
import { toPcm } from '../sound/toPcm';

const SINGER = 440;
const BASS = 110;
const GUITAR = 1500;
const CYMBAL = 10_000;

/** A second of sound, with the given pitches in each channel. */
function soundOf(sampleRate, ...channels) {
  const chord = (pitches) =>
    pitches
      .map((hz) => sine({ hz, ms: 1000, level: 0.2, sampleRate }))
      .reduce((sum, tone) => sum.map((sample, index) => sample + tone[index]));
  const samples = toPcm(channels.map(chord));
  const { length } = channels;
  const read = async (start, count) => samples.slice(start * length, (start + count) * length);
  return { sampleRate, channels: length, frameCount: sampleRate, durationMs: 1000, read };
}

let fader;
afterEach(() => fader.release());

async function backingOf(sound, singerLevel = 0, voice = [SINGER]) {
  const vocals = soundOf(MODEL_RATE, voice);
  const accompaniment = soundOf(MODEL_RATE, voice.includes(7000) ? [BASS] : [BASS, GUITAR, 7000]);
  fader = await openSingerFader(nodeModels, { sound, vocals, accompaniment });
  return fader.soundAt(singerLevel);
}

/** How far the middle of a sound is from that of another, as a share of its level. */
async function differenceOf(sound, expected) {
  const third = Math.round(sound.frameCount / 3);
  const [got, wanted] = await Promise.all([sound, expected].map(({ read }) => read(third, third)));
  return rmsOf(got.map((sample, index) => sample - wanted[index])) / rmsOf(wanted);
}

test('the singer goes, and the band keeps its sides and its cymbals', async () => {
  const backing = await backingOf(soundOf(44_100, [SINGER, GUITAR], [SINGER, BASS, CYMBAL]));

  expect(await differenceOf(backing, soundOf(44_100, [GUITAR], [BASS, CYMBAL]))).toBeLessThan(0.01);
});

test.each([8000, 11_025, 22_254, 48_000])('a mono song at %d Hz loses its singer', async (rate) => {
  const backing = await backingOf(soundOf(rate, [SINGER, BASS]));

  expect(await differenceOf(backing, soundOf(rate, [BASS]))).toBeLessThan(0.05);
});

test('a sung "s" goes above 8 kHz too', async () => {
  const backing = await backingOf(soundOf(44_100, [BASS, 7000, 10_000]), 0, [7000]);

  expect(await differenceOf(backing, soundOf(44_100, [BASS]))).toBeLessThan(0.05);
});

test('at full level the song is untouched', async () => {
  const song = soundOf(44_100, [SINGER, GUITAR], [SINGER, BASS]);

  expect(await differenceOf(await backingOf(song, 1), song)).toBe(0);
});

test('ranges join without a seam, wherever they are cut', async () => {
  const { read } = await backingOf(soundOf(44_100, [SINGER, BASS]));

  const whole = await read(0, 50_000);
  const parts = [...(await read(0, 12_345)), ...(await read(12_345, 50_000))];

  expect(peakOf(Array.from(whole, (sample, index) => sample - parts[index]))).toBeLessThan(2);
});
