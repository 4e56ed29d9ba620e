import { appWithShow } from '../../test/support/appWithShow';
import { TEST_SONG } from '../../test/support/testSong';
import { until } from '../../test/support/until';
import { MODEL_VERSION } from '../analysis/types';
import { castSong } from '../choreography/casting';
import { emptyDirection } from '../show/direction';

const A_WHILE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const appWithOldSong = (options) => appWithShow({ durationMs: 3000, modelVersion: 1, ...options });

async function waitForRenewal({ analyses, songId }, state = 'ready') {
  await jest.advanceTimersByTimeAsync(A_WHILE_MS);
  await until(() => expect(analyses.statusOf(songId).state).toBe(state));
}

test('a song from an older model is analyzed again unasked', async () => {
  const app = await appWithOldSong();

  await waitForRenewal(app);

  expect(app.library.songs.get(app.songId).modelVersion).toBe(MODEL_VERSION);
});

test('a song from this model is left alone', async () => {
  const { analyses, songId } = await appWithShow();

  await jest.advanceTimersByTimeAsync(A_WHILE_MS);

  expect(analyses.statusOf(songId)).toBeUndefined();
});

test('one long phrase given to pumpkin 3 is still its own once it is renewed as lines', async () => {
  const whole = { startMs: 0, endMs: TEST_SONG.durationMs };
  const app = await appWithOldSong({ durationMs: whole.endMs, phrases: [whole], pumpkinCount: 3 });
  const letRenew = app.analyses.holdRenewals();
  await app.services.decoder.decodeToWav(TEST_SONG.path, app.song.localPath);
  await app.cache.clear();
  const phraseEdits = [{ ...whole, singers: [3], muted: false }];
  app.shows.direct({ ...emptyDirection(app.showId), phraseEdits });

  letRenew();
  await waitForRenewal(app);

  const { phrases } = await app.songs.analysisOf(app.songId);
  const cues = castSong({
    ...app.show,
    phrases,
    direction: app.library.directions.get(app.showId),
  });
  expect(cues.length).toBeGreaterThan(3);
  expect(cues.map(({ singers }) => singers)).toEqual(cues.map(() => [3]));
});

test('nothing is renewed while a show plays', async () => {
  const { analyses, performance, showId, songId } = await appWithOldSong();
  performance.openShow(showId);
  performance.play();

  await jest.advanceTimersByTimeAsync(A_WHILE_MS);

  expect(analyses.statusOf(songId)).toBeUndefined();
});

test('a show that starts stops the renewal under way', async () => {
  const { analyses, performance, showId, songId } = await appWithOldSong();
  performance.openShow(showId);
  jest.advanceTimersByTime(A_WHILE_MS);

  performance.play();

  expect(analyses.statusOf(songId).state).toBe('stopped');
});

test('a song whose renewal fails stays ready with its old mouths', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await appWithOldSong();
  app.services.files.create = () => Promise.reject(new Error('No space left'));

  await waitForRenewal(app, 'failed');

  expect(app.library.songs.get(app.songId).analysisState).toBe('ready');
  expect((await app.songs.analysisOf(app.songId)).phrases).toEqual(app.analysis.phrases);
});

test('a renewal leaves nothing in the cache', async () => {
  const app = await appWithOldSong();

  await waitForRenewal(app);

  await until(async () => expect(await app.cache.sizeBytes()).toBe(0));
});
