import { momentAt } from './film';
import { nightSteps } from './steps';
import { nightSources } from '../../test/support/nightSources';
import { probeVideo } from '../../test/support/probeVideo';
import { openRenderer } from '../../test/support/rendering';
import { openApp } from '../openApp';
import { EMPTY_PLAYLIST } from '../show/playlist';

async function openNight(durationMs) {
  const renderer = await openRenderer({ durationMs });
  const showIds = [renderer.showId];
  const playlist = { ...EMPTY_PLAYLIST, showIds, pauseSeconds: 2, betweenSongs: 'idle' };
  return { ...renderer, night: { showId: null, playlist, aspect: 'square' } };
}

test('a video of the night holds its song and its pause, and is kept at the next launch', async () => {
  const { services, app, render, night } = await openNight(100);
  const { file } = await render(night);
  await app.library.saved();

  await openApp(services);

  expect(probeVideo(file).picture.nb_frames).toBe('63');
});

test('a night over 45 seconds is refused in the free version, whatever length was asked', async () => {
  const { start, night } = await openNight(44_000);

  expect((await start({ ...night, endMs: 1000 })).refusal.reason).toBe('tooLong');
});

test('a song whose file is gone is left out of the night', async () => {
  const { app, song, show, render, night } = await openNight(100);
  app.library.songs.put({ ...song, id: 'gone', localPath: 'songs/gone/song.wav' });
  app.library.shows.put({ ...show, id: 'silent', songId: 'gone' });
  night.playlist.showIds.push('silent');

  const { job } = await render(night);

  expect(job).toMatchObject({ state: 'done', endMs: 2100 });
});

test('the playlist goes round until the greeting has come', () => {
  const sources = nightSources(['a'], { greetingShowId: 'hello', songsPerGreeting: 2 });
  const songs = sources.songs.map((song) => ({ ...song, analysisState: 'ready' }));

  const steps = nightSteps({ ...sources, songs });

  expect(steps.map(({ show }) => show.name)).toEqual(['a', 'a', 'hello']);
});

describe("with the speaker's delay built in", () => {
  const segments = [0, 60_000].map((startMs) => ({
    lengthMs: 10_000,
    motion: { range: { startMs } },
  }));
  const songTimeAt = (videoMs) => momentAt({ segments, delayMs: 2000 }, videoMs).tMs;

  test('the faces start a song that long after its sound', () => {
    expect(songTimeAt(12_000)).toBe(60_000);
  });

  test('the video opens where its end leaves off', () => {
    expect([songTimeAt(19_999), songTimeAt(0)]).toEqual([67_999, 68_000]);
  });
});
