import { findSpeech } from './speech';
import { sine } from '../../test/support/measureSound';
import { recordingOfSounds } from '../../test/support/spokenPart';

const room = (ms, level = 0.001) => sine({ hz: 100, ms, level });
const TAP = sine({ ms: 80 });
const speechIn = (...sounds) => findSpeech(recordingOfSounds(...sounds));

test('the quiet before and after the words is cut down to a fifth of a second', async () => {
  expect((await speechIn(room(3000), sine({ ms: 1000 }), room(2000))).durationMs).toBe(1400);
});

test('the tap on Stop is cut off with the quiet before it', async () => {
  expect((await speechIn(sine({ ms: 1000 }), room(2000), TAP)).durationMs).toBe(1200);
});

test('a short last word is kept', async () => {
  const speech = await speechIn(sine({ ms: 1000 }), room(300), sine({ ms: 100 }));
  expect(speech.durationMs).toBe(1400);
});

test('a pause between words is kept', async () => {
  const speech = await speechIn(sine({ ms: 500 }), room(3000), sine({ ms: 500 }));
  expect(speech.durationMs).toBe(4000);
});

test('a whisper in a quiet room is heard', async () => {
  expect(await speechIn(room(1000), sine({ ms: 500, level: 0.005 }))).not.toBeNull();
});

test('a wail that fills the whole recording is heard', async () => {
  expect(await speechIn(sine({ ms: 2000 }))).not.toBeNull();
});

test.each([
  ['digital silence', [room(2000, 0)]],
  ["a fan's hum", [room(2000, 0.02)]],
  ['the tap on Stop', [room(2000), TAP]],
  ['a few knocks', [TAP, room(1000), TAP, room(1000), TAP]],
  ['an empty recording', []],
])('nothing is heard in %s', async (_, sounds) => {
  expect(await speechIn(...sounds)).toBeNull();
});
