import { appWithShow } from '../../test/support/appWithShow';
import { pickTone } from '../../test/support/pickTone';

async function relinkedWithDuplicate() {
  const app = await appWithShow();
  app.shows.duplicate(app.show);
  await app.services.files.remove(app.song.localPath);
  const replacement = await app.songs.storePickedFile(await pickTone(app.services));
  await app.songs.relink(app.songId, replacement);
  return { ...app, replacement };
}

test('relinking leaves none of the old mouths or stems', async () => {
  const { services, replacement } = await relinkedWithDuplicate();

  expect(await services.files.list('songs')).toEqual([replacement.localPath]);
});

test('relinking mends every show that shares the song', async () => {
  const { library, replacement } = await relinkedWithDuplicate();

  expect(library.shows.all().map(({ songId }) => songId)).toEqual([replacement.id, replacement.id]);
});
