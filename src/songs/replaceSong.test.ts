import { appWithShow } from '../../test/support/appWithShow';
import { pickTone } from '../../test/support/pickTone';

async function relinkedWithDuplicate() {
  const app = await appWithShow();
  app.shows.duplicate(app.show);
  await app.services.files.remove(app.song.localPath);
  const replacement = await app.songs.storePickedFile(await pickTone(app.services));
  await app.songs.replace({ show: app.show, song: replacement, oldIsMissing: true });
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

test("changing a show's song leaves its duplicate playing the old one", async () => {
  const { services, shows, songs, show } = await appWithShow({ durationMs: 2000 });
  const copy = shows.duplicate(show);

  const song = await songs.storePickedFile(await pickTone(services));
  await songs.replace({ show, song, oldIsMissing: false });

  expect((await songs.soundOf(copy.songId)).durationMs).toBe(2000);
});
