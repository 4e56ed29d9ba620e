import { writeSoundtrack } from './soundtrack';
import { peakOf, pitchOf } from '../../test/support/measureSound';
import { tempFolder } from '../../test/support/tempFolder';
import { createNodeFiles } from '../../tools/node/files';
import { offlineSoundGraphs } from '../../tools/node/soundGraphs';
import { openWav } from '../sound/wav';

const LEVEL = 10_000;

function tone(sampleRate, part) {
  const sampleAt = (frame) => LEVEL * Math.sin((2 * Math.PI * 101.3 * frame) / sampleRate);
  const read = async (first, length) =>
    Int16Array.from({ length }, (_, at) => sampleAt(first + at));
  const sound = { sampleRate, channels: 1, read };
  return {
    sound,
    startMs: 0,
    endMs: 1000,
    gain: 1,
    fadeInMs: 0,
    fadeOutMs: 0,
    pauseMs: 0,
    ...part,
  };
}

/** Gives what reads the soundtrack between two times. */
async function soundtrackOf(...sounds) {
  const files = createNodeFiles(tempFolder());
  const services = { files, soundGraphs: offlineSoundGraphs };
  await writeSoundtrack(services, 'sound.wav', { sounds, frameCount: 0 }, async () => {});
  const { read, frameCount, sampleRate } = await openWav(files, 'sound.wav');
  const samples = await read(0, frameCount);
  return (fromMs, toMs) =>
    samples.subarray((fromMs * sampleRate) / 1000, (toMs * sampleRate) / 1000);
}

const steepestStep = (samples) =>
  peakOf(samples.slice(1).map((sample, index) => sample - samples[index]));

test('each part is played at its own gain', async () => {
  const between = await soundtrackOf(tone(8000), tone(8000, { gain: 0.25 }));

  expect(peakOf(between(0, 1000)) / LEVEL).toBeCloseTo(1);
  expect(peakOf(between(1000, 2000)) / LEVEL).toBeCloseTo(0.25);
});

test('a pause is silent', async () => {
  const between = await soundtrackOf(tone(8000, { pauseMs: 500 }), tone(8000));

  expect(peakOf(between(1000, 1500))).toBe(0);
});

test('a fade is at half level halfway, though it spans two pieces', async () => {
  const between = await soundtrackOf(tone(8000, { endMs: 6500, fadeOutMs: 2000 }));

  expect(peakOf(between(5495, 5505)) / LEVEL).toBeCloseTo(0.5);
});

test('there is no click where copied sound meets a piece that fades', async () => {
  const between = await soundtrackOf(tone(48_000, { endMs: 6500, fadeOutMs: 700 }));

  expect(steepestStep(between(4990, 5010))).toBeLessThan(0.02 * LEVEL);
});

describe('a song at a lower rate than the rest', () => {
  const mixed = () => soundtrackOf(tone(22_050, { endMs: 6000 }), tone(48_000));

  test('keeps its pitch', async () => {
    expect(pitchOf((await mixed())(1000, 3000), 48_000)).toBeCloseTo(101.3, 1);
  });

  test('has no click where two pieces meet', async () => {
    const samples = (await mixed())(4990, 5010);

    expect(steepestStep(samples)).toBeLessThan(0.02 * LEVEL);
  });
});
