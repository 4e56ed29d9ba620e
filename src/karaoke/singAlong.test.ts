import { readMidiBacking } from './backing';
import { createSingAlong } from './singAlong';
import { createFakeAudio } from '../../test/support/fakeAudio';
import { createFakeSoundGraphs } from '../../test/support/fakeSoundGraphs';
import { createFakeSystem } from '../../test/support/fakeSystem';
import { sine } from '../../test/support/measureSound';
import { midiFile, note } from '../../test/support/midiFile';

const SECOND = sine({ ms: 1000 });
const midi = () => readMidiBacking(midiFile([[note(0, 2000)]]));

beforeEach(() => jest.useFakeTimers());

function setUp(options = {}) {
  const services = {
    audio: createFakeAudio(),
    soundGraphs: createFakeSoundGraphs(),
    system: createFakeSystem(),
  };
  const onBackingLost = jest.fn();
  const defaults = { backing: null, reachesLimit: () => false, onBackingLost };
  const singAlong = createSingAlong(services, { ...defaults, ...options });
  async function singFor(ms) {
    singAlong.sing();
    for (let sungMs = 0; sungMs < ms; sungMs += 20) {
      await jest.advanceTimersByTimeAsync(20);
      services.soundGraphs.advance(20);
      singAlong.hear(sine({ ms: 20 }));
    }
  }
  return { ...services, singAlong, singFor, onBackingLost };
}

test('only what is heard while singing is recorded', () => {
  const { singAlong } = setUp();

  singAlong.hear(SECOND);
  singAlong.sing();
  singAlong.hear(SECOND);
  singAlong.pause();
  singAlong.hear(SECOND);

  expect(singAlong.take.recordedMs()).toBe(1000);
});

test('the recording keeps pace with the backing across a pause', async () => {
  const { singAlong, singFor } = setUp({ backing: await midi() });

  await singFor(800);
  singAlong.pause();
  await singFor(800);

  expect(singAlong.positionMs()).toBeGreaterThan(1000);
  expect(singAlong.take.toSound(0).durationMs).toBeCloseTo(singAlong.positionMs(), -2);
});

test('the take finishes with its backing', async () => {
  const { singAlong, singFor } = setUp({ backing: await midi() });

  await singFor(3000);

  expect(singAlong.status()).toBe('finished');
});

test('a take that has met its limit cannot be carried on', async () => {
  const { singAlong, singFor } = setUp({ reachesLimit: (_, positionMs) => positionMs >= 500 });

  await singFor(1000);
  await singFor(1000);

  expect(singAlong.take.recordedMs()).toBe(500);
});

test('once its limit is lifted, a take carries on from where it stopped', async () => {
  let limitMs = 500;
  const reachesLimit = (_, positionMs) => positionMs >= limitMs;
  const { singAlong, singFor } = setUp({ backing: await midi(), reachesLimit });
  await singFor(1000);

  limitMs = Infinity;
  singAlong.liftLimit();
  await singFor(700);

  expect(singAlong.positionMs()).toBeCloseTo(1000, -2);
});

test.each([
  ['a call', ({ audio }) => audio.setInterrupted(true)],
  ['going to the background', ({ system }) => system.setForeground(false)],
])('%s pauses the take', async (_, interrupt) => {
  const karaoke = setUp();
  await karaoke.singFor(100);

  interrupt(karaoke);

  expect(karaoke.singAlong.status()).toBe('paused');
});

test('a backing whose clock has stopped is reported', async () => {
  const { singFor, onBackingLost } = setUp({ backing: await midi() });
  await singFor(500);

  await jest.advanceTimersByTimeAsync(4000);

  expect(onBackingLost).toHaveBeenCalledTimes(1);
});

test('a backing that is slow to load is waited for', async () => {
  const sound = {
    sampleRate: 8000,
    channels: 1,
    frameCount: 8000,
    read: () => new Promise(() => {}),
  };
  const { audio, singAlong, onBackingLost } = setUp({ backing: { kind: 'audio', sound } });
  singAlong.sing();

  for (let second = 0; second < 10; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    audio.streams.forEach((stream) => stream.onProgress(0));
  }

  expect(onBackingLost).not.toHaveBeenCalled();
});

test('a speaker that is slow to open is waited for', async () => {
  const { soundGraphs, singFor, onBackingLost } = setUp({ backing: await midi() });
  const { openLive } = soundGraphs;
  soundGraphs.openLive = () => new Promise((open) => setTimeout(open, 4000)).then(openLive);

  await singFor(5000);

  expect(onBackingLost).not.toHaveBeenCalled();
});

test('the screen stays awake only while singing', () => {
  const { singAlong, system } = setUp();

  singAlong.sing();
  expect(system.awakeHolds).toBe(1);
  singAlong.pause();
  expect(system.awakeHolds).toBe(0);
});
