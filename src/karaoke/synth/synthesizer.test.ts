import { arrange, MAX_VOICES } from './arrange';
import { instrumentFor } from './instruments';
import { createSynthesizer } from './synthesizer';
import { createFakeSoundGraphs } from '../../../test/support/fakeSoundGraphs';
import { onsetsOf, peakOf, pitchOf, rmsOf } from '../../../test/support/measureSound';
import {
  bend,
  control,
  CONTROLS,
  drum,
  midiFile,
  note,
  program,
  tempo,
} from '../../../test/support/midiFile';
import { createLimiter } from '../../sound/limiter';
import { readMidi } from '../midi/readMidi';

const RATE = 32_000;
const PIANO = program(0);
const ORGAN = program(19);
const FLUTE = program(73);

const arranged = (events) => readMidi(midiFile([events])).then(arrange);
const between = (samples, fromMs, toMs) => samples.subarray(fromMs * 32, toMs * 32);
const cluster = (tick, length) => Array.from({ length: 40 }, (_, i) => note(tick, length, 40 + i));

async function render(events, semitones = 0) {
  const { tones, gain, durationMs } = await arranged(events);
  const graph = createFakeSoundGraphs().openOffline(Math.ceil(durationMs) * 32, RATE);
  const output = createLimiter(graph);
  tones.forEach(createSynthesizer(graph, { output, gain, semitones, songStartsAt: 0 }).play);
  const sound = await graph.startRendering();
  return { left: sound.getChannelData(0).slice(), right: sound.getChannelData(1).slice() };
}

describe('pitch', () => {
  const heardHz = async (events, semitones) =>
    pitchOf(between((await render([FLUTE, ...events], semitones)).left, 500, 1000), RATE);

  test.each([
    [45, 110],
    [60, 261.63],
    [69, 440],
    [93, 1760],
  ])('key %d sounds at %d Hz', async (key, hz) => {
    expect(await heardHz([note(0, 1000, key)])).toBeCloseTo(hz, 0);
  });

  test('a key change of two semitones turns A into B', async () => {
    expect(await heardHz([note(0, 1000)], 2)).toBeCloseTo(493.88, 0);
  });

  test('a full bend down takes a sounding A to G', async () => {
    expect(await heardHz([note(0, 1000), bend(300, -8192)])).toBeCloseTo(392, 0);
  });

  test('a key change leaves the drums alone', async () => {
    expect(await render([drum(0, 37)], 5)).toEqual(await render([drum(0, 37)]));
  });
});

describe('timing', () => {
  test('notes sound within a millisecond of their time across a tempo change', async () => {
    const { left } = await render([ORGAN, note(100, 50), tempo(500, 60), note(1000, 50)]);

    expect(onsetsOf(left, RATE).map(Math.floor)).toEqual([100, 1500]);
  });

  test.each([
    ['kick', 36],
    ['snare', 38],
    ['hi-hat', 42],
  ])('the %s sounds on its beat', async (_, key) => {
    const { left } = await render([drum(250, key)]);

    expect(Math.floor(onsetsOf(left, RATE)[0])).toBe(250);
  });
});

describe('loudness', () => {
  const laterOverEarlier = ({ left }) =>
    rmsOf(between(left, 1700, 1900)) / rmsOf(between(left, 700, 900));

  test('half the velocity gives a quarter of the gain', async () => {
    const sound = await render([ORGAN, note(0, 900), note(1000, 900, 69, { velocity: 50 })]);

    expect(laterOverEarlier(sound)).toBeCloseTo(0.25, 2);
  });

  test("a channel's volume turns down a note that is already sounding", async () => {
    const sound = await render([ORGAN, note(0, 2000), control(1000, CONTROLS.volume, 50)]);

    expect(laterOverEarlier(sound)).toBeCloseTo(0.25, 1);
  });

  test('a held piano note dies away', async () => {
    expect(laterOverEarlier(await render([PIANO, note(0, 2000)]))).toBeLessThan(0.5);
  });

  test('a held organ note stays', async () => {
    expect(laterOverEarlier(await render([ORGAN, note(0, 2000)]))).toBeGreaterThan(0.95);
  });

  test('a note that has long settled stays level until it is let go', async () => {
    const { left } = await render([ORGAN, note(0, 12_000)]);

    expect(peakOf(between(left, 5000, 12_000))).toBeCloseTo(peakOf(between(left, 4000, 5000)), 2);
  });

  test('a note panned hard left is silent on the right', async () => {
    const { left, right } = await render([control(0, CONTROLS.pan, 0), note(0, 200)]);

    expect(peakOf(right) / peakOf(left)).toBeLessThan(0.001);
  });

  test('forty notes at once in a quiet piece do not clip', async () => {
    const quiet = Array.from({ length: 900 }, (_, i) => note(i * 20, 10, 60, { velocity: 20 }));

    const { left } = await render([ORGAN, ...quiet, ...cluster(500, 200)]);

    expect(peakOf(left)).toBeLessThan(1);
  });
});

test('each of the first twelve General MIDI families has a sound of its own', async () => {
  const families = Array.from({ length: 12 }, (_, family) => instrumentFor(family * 8));

  expect(new Set(families.map(({ harmonics }) => harmonics.join())).size).toBe(12);
});

test('when the voices run out, old notes make way for new ones', async () => {
  const second = cluster(100, 900)
    .flat()
    .map((event) => ({ ...event, channel: 1 }));

  const { tones } = await arranged([...cluster(0, 900), second]);

  const sounding = tones.filter(({ endMs }) => endMs > 100);
  expect(sounding).toHaveLength(MAX_VOICES);
  expect(sounding.filter(({ startMs }) => startMs === 100)).toHaveLength(40);
});
