import { arrange } from './arrange';
import { feedSynthesizer, TICK_MS } from './feedSynthesizer';
import { createFakeSoundGraphs } from '../../../test/support/fakeSoundGraphs';
import { onsetsOf } from '../../../test/support/measureSound';
import { midiFile, note, program } from '../../../test/support/midiFile';
import { readMidi } from '../midi/readMidi';

const EVERY_SECOND = [0, 1000, 2000, 3000].map((tick) => note(tick, 100));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function start(fromMs = 0, notes = EVERY_SECOND) {
  const score = await arrange(await readMidi(midiFile([[program(19), ...notes]])));
  const soundGraphs = createFakeSoundGraphs();
  const listeners = { onPosition: jest.fn(), onEnd: jest.fn() };
  const stop = feedSynthesizer(soundGraphs, score, fromMs, listeners);
  await jest.advanceTimersByTimeAsync(0);
  function play(ms) {
    for (let playedMs = 0; playedMs < ms; playedMs += TICK_MS) {
      soundGraphs.advance(TICK_MS);
      jest.advanceTimersByTime(TICK_MS);
    }
  }
  async function heardMs() {
    jest.useRealTimers();
    const sound = await soundGraphs.live.startRendering();
    return onsetsOf(sound.getChannelData(0), sound.sampleRate).map(Math.floor);
  }
  return { soundGraphs, listeners, stop, play, heardMs };
}

test('every note is played in time, after a short count-in', async () => {
  const { play, heardMs } = await start();

  play(3000);

  expect(await heardMs()).toEqual([200, 1200, 2200, 3200]);
});

test('a score of 160 notes a second is kept up with', async () => {
  const chords = Array.from({ length: 320 }, (_, i) =>
    note(250 * Math.floor(i / 40), 50, 40 + (i % 40)),
  );
  const { soundGraphs, play } = await start(0, chords);
  const createOscillator = jest.spyOn(soundGraphs.live, 'createOscillator');

  play(2000);

  expect(createOscillator).toHaveBeenCalledTimes(chords.length);
});

test('a score carries on from where it was paused', async () => {
  const { play, heardMs } = await start(2500);

  play(1000);

  expect(await heardMs()).toEqual([700]);
});

test('notes missed during a long stall are dropped, not played late', async () => {
  const { soundGraphs, play, heardMs } = await start();

  soundGraphs.advance(2500);
  play(500);

  expect(await heardMs()).toEqual([3200]);
});

test('the end is reported once the last note has died away', async () => {
  const { listeners, play } = await start();

  play(3400);
  expect(listeners.onEnd).not.toHaveBeenCalled();
  play(100);
  expect(listeners.onEnd).toHaveBeenCalled();
});

test('stopping closes the output', async () => {
  const { soundGraphs, stop } = await start();

  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(soundGraphs.live).toBeNull();
});
