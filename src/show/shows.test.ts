import { emptyDirection } from './direction';
import { appWithShow } from '../../test/support/appWithShow';
import { seedVideo } from '../../test/support/seedVideo';
import { openLibrary } from '../storage/library';

test('a duplicate adds no files', async () => {
  const { services, shows, show } = await appWithShow();
  const before = await services.files.list('');

  shows.duplicate(show);

  expect(await services.files.list('')).toEqual(before);
});

test('a duplicate is directed like its original', async () => {
  const { library, shows, show } = await appWithShow();
  const phraseEdits = [{ startMs: 1000, singers: [2], muted: false }];
  library.directions.put({ ...emptyDirection(show.id), phraseEdits });

  const copy = shows.duplicate(show);

  expect(library.directions.get(copy.id).phraseEdits).toEqual(phraseEdits);
});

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

  expect((await openLibrary(services.database)).shows.all()).toEqual([]);
});
