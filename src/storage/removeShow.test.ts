import { openLibrary } from './library';
import { appWithShow } from '../../test/support/appWithShow';
import { seedVideo } from '../../test/support/seedVideo';

test('a song stays while a duplicate still uses it', async () => {
  const { services, shows, show } = await appWithShow();
  const before = await services.files.list('');
  shows.duplicate(show);

  await shows.remove(show);

  expect(await services.files.list('')).toEqual(before);
});

test('a song goes with the last show that uses it', async () => {
  const { services, shows, show } = await appWithShow();
  const copy = shows.duplicate(show);

  await Promise.all([shows.remove(show), shows.remove(copy)]);

  expect(await services.files.list('')).toEqual([]);
});

test('videos go with their own show only', async () => {
  const { library, services, shows, show } = await appWithShow();
  await seedVideo(library, services.files, show.id);
  const kept = await seedVideo(library, services.files, shows.duplicate(show).id);

  await shows.remove(show);

  expect(await services.files.list('videos')).toEqual([kept.path]);
});

test('a show can be deleted from a disk too full to save on', async () => {
  const { cache, services, shows, show } = await appWithShow();
  services.database.beforeSave = async () => {
    if ((await cache.sizeBytes()) > 0) throw new Error('database or disk is full');
  };

  await shows.remove(show);

  expect((await openLibrary(services)).shows.all()).toEqual([]);
});
