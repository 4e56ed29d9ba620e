import { AudioBufferSourceNode, OfflineAudioContext } from 'node-web-audio-api';

import { createSpeaker, LINGER_MS } from './speaker';
import { MAX_OFFSET_MS } from '../show/settings';

const MONO = { sampleRate: 44_100, channels: 1 };
const STEREO = { sampleRate: 44_100, channels: 2 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** A real Web Audio graph that, like the phone's, cuts start times down to a whole frame. */
function offlineContext(sampleRate) {
  const context = new OfflineAudioContext(2, sampleRate, sampleRate);
  function createBufferSource() {
    const source = new AudioBufferSourceNode(context);
    const start = source.start.bind(source);
    source.start = (seconds) => start(Math.floor(seconds * sampleRate) / sampleRate);
    return source;
  }
  return Object.assign(context, { createBufferSource, resume() {}, suspend() {} });
}

/** Plays chunks, and returns the left channel, less the silence. */
async function heardOnTheLeft(format, chunks, gain) {
  let context;
  const open = createSpeaker({
    claimSession: async () => {},
    createContext: (sampleRate) => (context = offlineContext(sampleRate)),
  });
  const stream = await open(format, () => {});
  for (const chunk of chunks) await stream.append(chunk, gain);
  const rendered = await context.startRendering();
  stream.close();
  const left = Array.from(rendered.getChannelData(0), (sample) => Math.round(sample * 32_768));
  const samples = left.slice(left.findIndex(Boolean), left.findLastIndex(Boolean) + 1);
  return { samples, seconds: samples.length / rendered.sampleRate };
}

function speakerOnStandIns() {
  const contexts = [];
  const claimSession = jest.fn(async () => {});
  const resume = jest.fn(async () => {});
  const open = createSpeaker({
    claimSession,
    createContext(sampleRate) {
      contexts.push({ sampleRate, resume, suspend: jest.fn(), close: jest.fn() });
      return contexts.at(-1);
    },
  });
  return { contexts, claimSession, resume, open: () => open(STEREO, () => {}) };
}

test.each([8000, 22_050, 44_100, 48_000])(
  'chunks at %i Hz meet with no gap or overlap',
  async (sampleRate) => {
    const chunks = Array.from({ length: 7 }, () => new Int16Array(1001).fill(8000));

    const { samples } = await heardOnTheLeft({ sampleRate, channels: 1 }, chunks);

    expect(samples).toEqual(Array(7007).fill(8000));
  },
);

test.each([4000, 192_000])(
  'a %i Hz song, which no context can match, keeps its length',
  async (sampleRate) => {
    const halfSecond = new Int16Array(sampleRate / 2).fill(8000);

    const { seconds } = await heardOnTheLeft({ sampleRate, channels: 1 }, [halfSecond]);

    expect(seconds).toBeCloseTo(0.5, 3);
  },
);

test.each([3, 5, 6, 8])('a singer in the center of %i channels is heard', async (channels) => {
  const centerOnly = Int16Array.from({ length: 100 * channels }, (_, at) =>
    at % channels === 2 ? 10_000 : 0,
  );

  const { samples } = await heardOnTheLeft({ sampleRate: 48_000, channels }, [centerOnly]);

  expect(samples[50]).toBe(7071);
});

test('a levelled song is as quiet at its seams as between them', async () => {
  const chunks = Array.from({ length: 3 }, () => new Int16Array(1001).fill(8000));

  const { samples } = await heardOnTheLeft(MONO, chunks, { from: 0.25, to: 0.25 });

  expect(samples).toEqual(Array(3003).fill(2000));
});

test('a fade runs straight through its chunk', async () => {
  const chunk = new Int16Array(1000).fill(8000);

  const { samples } = await heardOnTheLeft(MONO, [chunk], { from: 1, to: 0.5 });

  expect([samples[0], samples[500], samples[999]]).toEqual([8000, 6000, 4004]);
});

test('the context is suspended once nothing has played for a while', async () => {
  const { contexts, open } = speakerOnStandIns();

  (await open()).close();
  await jest.advanceTimersByTimeAsync(LINGER_MS);

  expect(contexts[0].suspend).toHaveBeenCalledTimes(1);
});

test('the context runs on until the slowest speaker has played the last note', async () => {
  const { contexts, open } = speakerOnStandIns();

  (await open()).close();
  await jest.advanceTimersByTimeAsync(MAX_OFFSET_MS);

  expect(contexts[0].suspend).not.toHaveBeenCalled();
});

test('a seek that takes a moment keeps the context running', async () => {
  const { contexts, open } = speakerOnStandIns();

  (await open()).close();
  await jest.advanceTimersByTimeAsync(500);
  await open();
  await jest.advanceTimersByTimeAsync(LINGER_MS);

  expect(contexts[0].suspend).not.toHaveBeenCalled();
});

test('a context whose stream has died is replaced at the first try', async () => {
  const { contexts, open, resume } = speakerOnStandIns();
  resume.mockRejectedValueOnce(new Error('Lost its stream'));

  (await open()).close();

  expect(contexts.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('trying during a call makes no context', async () => {
  const { claimSession, contexts, open } = speakerOnStandIns();
  claimSession.mockRejectedValue(new Error('In a call'));

  await expect(open()).rejects.toThrow('In a call');

  expect(contexts).toEqual([]);
});
