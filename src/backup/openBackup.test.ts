import { appWithShow } from '../../test/support/appWithShow';
import {
  belongingsOf,
  changeZip,
  exportFrom,
  newPhone,
  openFile,
  showNamesIn,
  wellUsedPhone,
} from '../../test/support/backups';
import { porchOf } from '../../test/support/porch';
import { until } from '../../test/support/until';

let phone, backup;
beforeEach(async () => {
  phone = await wellUsedPhone();
  backup = await exportFrom(phone);
});

const laterVersion = () =>
  changeZip(backup, (entries) => void (entries[`shows/${phone.show.id}.json`].show.updatedAt += 1));

test('opening a backup says what it brought', async () => {
  expect((await openFile(await newPhone(), backup)).text).toBe(
    '2 shows were added. The playlist came along. The porch is set up as it was.',
  );
});

test('a backup that arrives without a name is known by its contents', async () => {
  expect((await openFile(await newPhone(), backup, '')).title).toBe('Added to your library');
});

test('opening it a second time makes no doubles', async () => {
  const other = await newPhone();
  await openFile(other, backup);

  expect((await openFile(other, backup)).title).toBe('Already here');
  expect(await belongingsOf(other)).toEqual(await belongingsOf(phone));
});

test('a show that was edited since is not overwritten', async () => {
  phone.shows.rename(phone.show, 'Renamed');

  await openFile(phone, backup);

  expect(showNamesIn(phone)).toEqual(['Renamed', 'Other']);
});

test('a later version of a show goes in beside it, once', async () => {
  await openFile(phone, laterVersion());
  await openFile(phone, laterVersion());

  expect(showNamesIn(phone)).toEqual(['Boo 🎃', 'Other', 'Boo 🎃 copy']);
});

test('a porch that is set up already stays', async () => {
  const other = await appWithShow({ durationMs: 100, porch: porchOf(5) });

  await openFile(other, backup);

  expect(other.library.porch.get().pumpkins).toEqual(porchOf(5));
});

test('a playlist in use keeps its options and gains the new shows at its end', async () => {
  const other = await appWithShow({ durationMs: 100 });
  other.playlist.add([other.showId]);

  await openFile(other, backup);

  expect(other.library.playlist.get()).toMatchObject({
    showIds: [other.showId, ...phone.library.playlist.get().showIds],
    stopMinute: null,
  });
});

test('a deleted show returns to its one place in the playlist', async () => {
  const playlist = phone.library.playlist.get();
  await phone.shows.remove(phone.show);

  await openFile(phone, backup);

  expect([showNamesIn(phone), phone.library.playlist.get()]).toEqual([
    ['Other', 'Boo 🎃'],
    playlist,
  ]);
});

test('a song file that has gone missing comes back', async () => {
  await phone.services.files.remove(phone.song.localPath);

  await openFile(phone, backup);

  expect(await phone.songs.isMissing(phone.song.id)).toBe(false);
});

test('canceling halfway leaves nothing', async () => {
  const { backups, imports, library, services } = await newPhone();
  imports.onProgress(() => imports.progress()?.done > 0.7 && imports.cancel());

  services.picker.shareFiles({ 'Backup.zip': backup });
  await until(() => expect(imports.progress()).toBeNull());
  await backups.oldLibraryBytes(); // Waits its turn behind the canceled job.

  await until(async () => expect(await services.files.list('')).toEqual([]));
  expect(library.shows.all()).toEqual([]);
});
