import { createLiveMouth } from './liveMouth';
import { sine } from '../../../test/support/measureSound';
import { MICROPHONE_BUFFER_SAMPLES } from '../../services/microphone';

const room = (ms) => sine({ ms, hz: 50, level: 0.001 });
const note = (ms, level = 0.3) => sine({ ms, level });

/** A mouth in a quiet room, with a model that says what the test tells it to. */
async function inQuietRoom() {
  let voice;
  const mouth = createLiveMouth((latest) => (voice = latest));
  const shape = jest.fn();
  await mouth.setShaper({ windowSamples: 1024, shape });

  async function hear(samples, verdict) {
    if (verdict) shape.mockResolvedValue(verdict);
    for (let start = 0; start < samples.length; start += MICROPHONE_BUFFER_SAMPLES) {
      mouth.hear(samples.subarray(start, start + MICROPHONE_BUFFER_SAMPLES));
      await new Promise(setImmediate);
    }
    return voice;
  }
  const sing = (samples, viseme = 'ah') => hear(samples, { viseme, voice: 1 });
  const noise = (samples) => hear(samples, { viseme: 'mbp', voice: 0 });
  await noise(room(1000));
  return { hear, sing, noise, shape };
}

test('the jaw opens on the first buffer of a note, before the model has heard it', async () => {
  const { hear } = await inQuietRoom();

  expect(await hear(note(8))).toMatchObject({ viseme: 'ah', openness: 1 });
});

test('a slow model does not shut the lips on a note that it has yet to hear', async () => {
  const { hear, shape } = await inQuietRoom();
  shape.mockReturnValue(new Promise(() => {}));

  expect((await hear(note(80))).viseme).toBe('ah');
});

test('the shape is the one that the model hears', async () => {
  const { sing } = await inQuietRoom();

  expect((await sing(note(100), 'oo')).viseme).toBe('oo');
});

test('the mouth is at rest within 30 ms of the end of a note', async () => {
  const { sing, hear } = await inQuietRoom();
  await sing(note(400));

  expect((await hear(room(24))).viseme).toBe('rest');
});

test('the lips close for a silent p, but rest if no sound follows', async () => {
  const { sing } = await inQuietRoom();
  await sing(note(400));

  expect((await sing(room(80), 'mbp')).viseme).toBe('mbp');
  expect((await sing(room(200), 'mbp')).viseme).toBe('rest');
});

test.each([0.01, 0.9])('a singer at a level of %d opens the mouth wide', async (level) => {
  const { sing } = await inQuietRoom();

  expect((await sing(note(400, level))).openness).toBeGreaterThan(0.9);
});

test('a softer note opens the mouth less', async () => {
  const { sing } = await inQuietRoom();
  await sing(note(1000, 0.4));

  expect((await sing(note(80, 0.2))).openness).toBeCloseTo(0.5, 1);
});

test('a note held for 15 seconds is not taken for the room', async () => {
  const { sing } = await inQuietRoom();

  expect((await sing(note(15_000))).openness).toBeGreaterThan(0.9);
});

test('a loud hum that starts up is soon ignored', async () => {
  const { noise } = await inQuietRoom();

  expect((await noise(sine({ ms: 400, hz: 60, level: 0.1 }))).viseme).toBe('rest');
});

describe('with drums coming from the speaker', () => {
  async function afterDrumming() {
    const mouth = await inQuietRoom();
    for (let beat = 0; beat < 8; beat++) {
      await mouth.noise(note(80));
      await mouth.noise(room(400));
    }
    return mouth;
  }

  test('the next beat leaves the mouth at rest', async () => {
    const { noise } = await afterDrumming();

    expect((await noise(note(40))).viseme).toBe('rest');
  });

  test('a voice still opens it', async () => {
    const { sing } = await afterDrumming();

    expect((await sing(note(40))).viseme).toBe('ah');
  });
});

test('the room is still quiet after the microphone has been muted', async () => {
  const { noise } = await inQuietRoom();
  await noise(note(2000, 0));

  expect((await noise(room(80))).viseme).toBe('rest');
});

test.each([
  ['a pause after a line hands over', 1000, 400, 1],
  ['a quick breath does not hand over', 1000, 280, 0],
  ['a click does not use up a turn', 40, 1000, 0],
])('%s', async (_, soundMs, pauseMs, turn) => {
  const { sing, noise } = await inQuietRoom();

  await sing(note(soundMs));
  await noise(room(pauseMs));

  expect((await sing(note(8))).turn).toBe(turn);
});

test('a slow model is given no more work until it has answered', async () => {
  const { hear, shape } = await inQuietRoom();
  shape.mockClear().mockReturnValue(new Promise(() => {}));

  await hear(note(1000));

  expect(shape).toHaveBeenCalledTimes(1);
});

test('the jaw carries on if the model fails', async () => {
  const { hear, shape } = await inQuietRoom();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  shape.mockRejectedValue(new Error('Out of memory'));

  expect((await hear(note(1000))).viseme).toBe('ah');
});
