import { KARAOKE_MINUTE, PLAYLIST_MINUTE } from './freeMinutes';
import { appWithShow } from '../../test/support/appWithShow';
import { until } from '../../test/support/until';

async function showOnStage() {
  const app = await appWithShow({ pumpkinCount: 2 });
  app.performance.openShow(app.showId);
  await app.performance.onStage.whenRead();
  return app;
}

async function nightOfOneShow(playlist) {
  const app = await appWithShow({ durationMs: 10_000 });
  app.playlist.add([app.showId]);
  app.playlist.changeOptions({ betweenSongs: 'idle', ...playlist });
  app.performance.startNight();
  return app;
}

test('a show that is opened again keeps its place', async () => {
  const { performance, showId } = await showOnStage();
  performance.seek(4000);

  performance.openShow(showId);

  expect(performance.positionMs()).toBe(4000);
});

test('a new sharing mode casts the song again', async () => {
  const { performance, shows, show } = await showOnStage();

  shows.changeCast(show, { shareMode: 'together' });

  expect(performance.onStage.get().cues[0].singers).toEqual([1, 2]);
});

test('a new name leaves the score as it is', async () => {
  const { performance, shows, show } = await showOnStage();
  const score = performance.onStage.get().getScore();

  shows.rename(show, 'Boo');

  expect(performance.onStage.get().getScore()).toBe(score);
});

test.each([
  ['trimmed', 5000],
  ['whole', 1000],
])('a show that starts at 4 s, opened %s, is at %i ms after a second', async (material, ms) => {
  const { performance, services, shows, show } = await showOnStage();
  shows.trim(show, { startMs: 4000, endMs: 8000 });

  performance.openShow(show.id, material);
  performance.play();
  await services.audio.advance(1000);

  expect(performance.positionMs()).toBe(ms);
});

test.each([
  ['Garden', 1000],
  ['Kitchen', 3000],
])('the offset of the Garden speaker leaves the faces on %s at %i ms', async (speaker, ms) => {
  const { performance, services, settings } = await showOnStage();
  settings.setOffset(2000, 'Garden');

  services.audio.speaker = speaker;
  performance.play();
  await services.audio.advance(3000);

  expect(performance.reading().positionMs).toBe(ms);
});

test.each([
  ['takes its bow', 11_000, 'playing'],
  ['then stops', 12_000, 'paused'],
])('a song that is sung to its last instant %s', async (_, ms, status) => {
  const { performance, services, showId } = await appWithShow({ durationMs: 9000 });
  performance.openShow(showId);

  performance.play();
  await services.audio.advance(ms);

  expect(performance.status()).toBe(status);
});

test('a joke is shared among the pumpkins of the show before it', async () => {
  const { performance, services, shows, show } = await nightOfOneShow({ betweenSongs: 'jokes' });
  shows.changeCast(show, { pumpkinCount: 2, shareMode: 'solo' });

  await services.audio.advance(15_000);

  await until(() => {
    const speakers = performance.onStage.get().cues.flatMap(({ singers }) => singers);
    expect(new Set(speakers)).toEqual(new Set([1, 2]));
  });
});

test('what comes next in a night is decoded while a song plays', async () => {
  const { services } = await nightOfOneShow({ betweenSongs: 'jokes' });
  const decode = jest.spyOn(services.decoder, 'decodeToWav');

  await services.audio.advance(1000);

  await until(() => expect(decode).toHaveBeenCalledTimes(1));
});

describe('the free minute', () => {
  test('of karaoke is not spent by a show', async () => {
    const { performance, showId } = await showOnStage();

    performance.freeMinutes.charge(showId, 10_000);

    expect(performance.freeMinutes.leftMs(KARAOKE_MINUTE)).toBe(60_000);
  });

  test('is used up at exactly 60 s', async () => {
    const { charge } = (await showOnStage()).performance.freeMinutes;

    expect([charge(KARAOKE_MINUTE, 59_999), charge(KARAOKE_MINUTE, 1)]).toEqual([false, true]);
  });

  test('is never used up in the full version', async () => {
    const { library, performance } = await showOnStage();

    library.entitlement.update({ fullUnlocked: true });

    expect(performance.freeMinutes.charge(KARAOKE_MINUTE, 61_000)).toBe(false);
  });

  test('tells its listeners when a purchase lifts the limit', async () => {
    const { library, performance } = await showOnStage();
    const listener = jest.fn();
    performance.freeMinutes.subscribe(listener);

    library.entitlement.update({ fullUnlocked: true });

    expect(listener).toHaveBeenCalled();
  });

  test('is not outlasted by looping a short song', async () => {
    const { performance, services } = await nightOfOneShow({ pauseSeconds: 2 });

    await services.audio.advance(70_000);

    expect(performance.status()).toBe('paused');
  });

  test('is not spent by the pauses of a night', async () => {
    const { performance, services } = await nightOfOneShow({ pauseSeconds: 5 });

    await services.audio.advance(15_000);

    expect(performance.freeMinutes.leftMs(PLAYLIST_MINUTE)).toBe(50_000);
  });
});
