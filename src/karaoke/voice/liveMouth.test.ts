import { createLiveMouth } from './liveMouth';
import { sine } from '../../../test/support/measureSound';
import { MICROPHONE_BUFFER_SAMPLES } from '../../services/microphone';

const room = (ms) => sine({ ms, hz: 50, level: 0.001 });
const note = (ms, level = 0.3) => sine({ ms, level });

/** A mouth in a quiet room, with a model that says what the test tells it to. */
function inQuietRoom() {
  let voice;
  const mouth = createLiveMouth((latest) => (voice = latest));

  function hear(samples, shape) {
    for (let start = 0; start < samples.length; start += MICROPHONE_BUFFER_SAMPLES) {
      mouth.hear(samples.subarray(start, start + MICROPHONE_BUFFER_SAMPLES));
      if (shape) mouth.setShape(shape, shape.ageMs ?? 0);
    }
    return voice;
  }
  const sing = (samples, viseme = 'ah') => hear(samples, { viseme, voice: 1 });
  const noise = (samples) => hear(samples, { viseme: 'mbp', voice: 0 });
  noise(room(1000));
  return { hear, sing, noise };
}

test('the jaw opens on the first buffer of a note, before the model has heard it', () => {
  const { hear } = inQuietRoom();

  expect(hear(note(8))).toMatchObject({ viseme: 'ah', openness: 1 });
});

test('a slow model does not shut the lips on a note that it has yet to hear', () => {
  const { hear } = inQuietRoom();

  expect(hear(note(80), { viseme: 'mbp', voice: 0, ageMs: 80 }).viseme).toBe('ah');
});

test('the shape is the one that the model hears', () => {
  const { sing } = inQuietRoom();

  expect(sing(note(100), 'oo').viseme).toBe('oo');
});

test('the mouth is at rest within 30 ms of the end of a note', () => {
  const { sing, hear } = inQuietRoom();
  sing(note(400));

  expect(hear(room(24)).viseme).toBe('rest');
});

test('the lips close for a silent p, but rest if no sound follows', () => {
  const { sing } = inQuietRoom();
  sing(note(400));

  expect(sing(room(80), 'mbp').viseme).toBe('mbp');
  expect(sing(room(200), 'mbp').viseme).toBe('rest');
});

test.each([0.01, 0.9])('a singer at a level of %d opens the mouth wide', (level) => {
  const { sing } = inQuietRoom();

  expect(sing(note(400, level)).openness).toBeGreaterThan(0.9);
});

test('a softer note opens the mouth less', () => {
  const { sing } = inQuietRoom();
  sing(note(1000, 0.4));

  expect(sing(note(80, 0.2)).openness).toBeCloseTo(0.5, 1);
});

test('a note held for 15 seconds is not taken for the room', () => {
  const { sing } = inQuietRoom();

  expect(sing(note(15_000)).openness).toBeGreaterThan(0.9);
});

test('a loud hum that starts up is soon ignored', () => {
  const { noise } = inQuietRoom();

  expect(noise(sine({ ms: 400, hz: 60, level: 0.1 })).viseme).toBe('rest');
});

describe('with drums coming from the speaker', () => {
  function afterDrumming() {
    const mouth = inQuietRoom();
    for (let beat = 0; beat < 8; beat++) {
      mouth.noise(note(80));
      mouth.noise(room(400));
    }
    return mouth;
  }

  test('the next beat leaves the mouth at rest', () => {
    const { noise } = afterDrumming();

    expect(noise(note(40)).viseme).toBe('rest');
  });

  test('a voice still opens it', () => {
    const { sing } = afterDrumming();

    expect(sing(note(40)).viseme).toBe('ah');
  });
});

test('the room is still quiet after the microphone has been muted', () => {
  const { noise } = inQuietRoom();
  noise(note(2000, 0));

  expect(noise(room(80)).viseme).toBe('rest');
});

test.each([
  ['a pause after a line hands over', 1000, 400, 1],
  ['a quick breath does not hand over', 1000, 280, 0],
  ['a click does not use up a turn', 40, 1000, 0],
])('%s', (_, soundMs, pauseMs, turn) => {
  const { sing, noise } = inQuietRoom();

  sing(note(soundMs));
  noise(room(pauseMs));

  expect(sing(note(8)).turn).toBe(turn);
});
