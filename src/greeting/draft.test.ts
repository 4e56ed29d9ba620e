import { createDraft } from './draft';
import { createFakeAudio } from '../../test/support/fakeAudio';
import { createFakeSoundGraphs } from '../../test/support/fakeSoundGraphs';
import { createFakeSystem } from '../../test/support/fakeSystem';
import { sine } from '../../test/support/measureSound';
import { until } from '../../test/support/until';

const ONE_SECOND = sine({ ms: 1000 });
let audio;
let draft;

beforeEach(() => {
  audio = createFakeAudio();
  draft = createDraft(
    { audio, soundGraphs: createFakeSoundGraphs(), system: createFakeSystem() },
    3,
  );
});

afterEach(() => draft.stop());

async function recordPart({ seconds = 1, end = draft.stop } = {}) {
  draft.chooseNewPart();
  draft.record();
  for (let second = 0; second < seconds; second++) draft.state().recorder.hear(ONE_SECOND);
  end();
  await until(() => expect(draft.state().activity).toBe('idle'));
}

const lengthsMs = () => draft.state().parts.map((part) => part.speech.durationMs);

test('a call ends a part and keeps what was said', async () => {
  await recordPart({ seconds: 2, end: () => audio.setInterrupted(true) });

  expect(lengthsMs()).toEqual([2000]);
});

test('the parts share one minute', async () => {
  await recordPart({ seconds: 45 });
  await recordPart({ seconds: 20 });

  expect(lengthsMs()).toEqual([45_000, 15_000]);
});

test('a new voice is for the chosen part alone', async () => {
  await recordPart();
  await recordPart();

  draft.changeSpeaker({ voice: 'Witch' });

  expect(draft.state().parts.map((part) => part.voice)).toEqual(['Mine', 'Witch']);
});

test('playing them all chooses each part as it is heard', async () => {
  for (let part = 0; part < 3; part++) await recordPart();

  draft.playAll();
  await audio.advance(1500);

  expect(draft.state()).toMatchObject({ activity: 'playing', chosen: 1 });
});

test("the mouth keeps a slow voice's pace", async () => {
  await recordPart();

  draft.changeSpeaker({ voice: 'Monster' });
  await audio.advance(1250);

  expect(draft.openness()).toBeGreaterThan(0);
});

test('adding a part silences the speaker, which would be recorded too', async () => {
  await recordPart();
  draft.playAll();
  await audio.advance(250);

  draft.chooseNewPart();

  expect(audio.streams.size).toBe(0);
});

test('a busy speaker is reported', async () => {
  await recordPart();
  audio.busy = true;

  draft.playAll();
  await until(() => expect(draft.state().activity).toBe('idle'));

  expect(draft.state().problem).toBe('cannotPlay');
});
