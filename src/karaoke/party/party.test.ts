import { sine } from '../../../test/support/measureSound';
import { seedShow } from '../../../test/support/seedShow';
import { createTestServices } from '../../../test/support/services';
import { until } from '../../../test/support/until';
import { openApp } from '../../openApp';
import { DEFAULT_CAST } from '../../show/newShow';
import { vocalsPath } from '../../storage/paths';

/** A party with a show for two pumpkins, and then one for five. */
async function startParty(before = async (_app, _first) => {}) {
  const services = createTestServices();
  const first = await seedShow(services, { durationMs: 1000, pumpkinCount: 2 });
  const second = await seedShow(services, { durationMs: 2000, pumpkinCount: 5 });
  const app = await openApp(services);
  await before(app, first);
  const { party } = app;
  for (const { show } of [first, second]) party.queue.add({ kind: 'show', show });
  party.enter(DEFAULT_CAST);

  async function sound() {
    await until(() => expect(party.get().preparation.state).not.toBe('preparing'));
    return party.get().singAlong.backing()?.sound;
  }
  await sound();
  const showIds = () => party.queue.get().map(({ show }) => show.id);
  const skip = () => party.queue.remove(party.queue.get()[0].id);
  return { ...app, first, second, sound, showIds, skip };
}

const startOf = (sound) => sound.read(0, 4000);

test('the next song brings its backing', async () => {
  const { skip, sound } = await startParty();

  skip();

  expect((await sound()).durationMs).toBe(2000);
});

test('the next song brings its cast', async () => {
  const { skip, sound, party } = await startParty();

  skip();
  await sound();

  expect(party.get().cast.pumpkinCount).toBe(5);
});

test('the original singer is off until turned up', async () => {
  const { party, songs, first, sound } = await startParty();
  const original = await startOf(await songs.soundOf(first.songId));

  expect(await startOf(await sound())).not.toEqual(original);
  party.changeSingerLevel(1);
  expect(await startOf(await sound())).toEqual(original);
});

test('a song whose cache was cleared is separated again', async () => {
  const { sound } = await startParty((app) => app.cache.clear());

  expect(await startOf(await sound())).toHaveLength(4000);
});

test('a backing outlasts a cache that is cleared under it', async () => {
  const { sound, cache } = await startParty();

  await cache.clear();

  expect(await startOf(await sound())).toHaveLength(4000);
});

test('a backing that is opened as an analysis is stopped keeps its stems', async () => {
  const { analyses, services, first } = await startParty(async (app, { songId }) => {
    void app.analyses.analyze(songId);
    await new Promise(app.analyses.subscribe);
    void app.analyses.stop(songId);
  });

  await analyses.outcomeOf(first.songId);

  expect(await services.files.sizeOf(vocalsPath(first.songId))).toBeGreaterThan(0);
});

test('a kept take is separated from its mix, and not by the stems of its dry voice', async () => {
  const separated = await startParty((app) => app.cache.clear());

  const take = await startParty(({ library }, { song }) =>
    library.songs.update(song.id, { voicePath: song.localPath }),
  );

  expect(await startOf(await take.sound())).toEqual(await startOf(await separated.sound()));
});

test('a song whose file is gone says so', async () => {
  const { party } = await startParty((app, { song }) => app.services.files.remove(song.localPath));

  expect(party.get().preparation).toEqual({ state: 'failed', message: 'Song file missing' });
});

test('a song that is skipped while it is prepared never becomes the backing', async () => {
  const { party, skip, sound } = await startParty();
  party.queue.moveUp(party.queue.get()[1].id);

  skip();

  expect((await sound()).durationMs).toBe(1000);
});

test('a deleted show leaves the queue', async () => {
  const { shows, first, second, showIds } = await startParty();

  await shows.remove(second.show);

  expect(showIds()).toEqual([first.showId]);
});

test('a waiting show that is put first is not sung twice', async () => {
  const { party, first, second, showIds } = await startParty();
  party.leave();

  party.queue.putFirst(second.show);

  expect(showIds()).toEqual([second.showId, first.showId]);
});

test('an unsaved take outlives the screen', async () => {
  const { party, skip, sound } = await startParty();
  skip();
  await sound();
  skip();
  party.get().singAlong.sing();
  party.get().singAlong.hear(sine({ ms: 1000 }));

  party.leave();
  party.enter(DEFAULT_CAST);

  expect(party.get().singAlong.take.recordedMs()).toBe(1000);
});
