import { appWithShow } from '../../test/support/appWithShow';
import {
  belongingsOf,
  exportFrom,
  newPhone,
  openFile,
  showNamesIn,
  wellUsedPhone,
} from '../../test/support/backups';
import { pickTone } from '../../test/support/pickTone';
import { porchOf } from '../../test/support/porch';
import { until } from '../../test/support/until';

let phone, backup;
beforeEach(async () => {
  phone = await wellUsedPhone();
  backup = await exportFrom(phone);
});

/** The backup of a second phone, which opened the first one's and then made a change. */
async function backupAfter(change) {
  const other = await newPhone();
  await openFile(other, backup);
  await change(other);
  return exportFrom(other);
}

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

test('opening it again after an edit makes no doubles either', async () => {
  const other = await newPhone();
  await openFile(other, backup);
  other.shows.rename(phone.show, 'Renamed');

  await openFile(other, backup);

  expect(showNamesIn(other)).toEqual(['Renamed', 'Other']);
});

test('a show that was edited on both phones is kept in both versions', async () => {
  const sentBack = await backupAfter((other) => other.shows.rename(phone.show, 'Theirs'));
  phone.shows.rename(phone.show, 'Mine');

  await openFile(phone, sentBack);

  expect(showNamesIn(phone)).toEqual(['Mine', 'Other', 'Theirs']);
});

test('a show whose song was changed is another version', async () => {
  const sentBack = await backupAfter(async ({ services, songs }) => {
    const song = await songs.storePickedFile(await pickTone(services));
    await songs.replace({ show: phone.show, song, oldIsMissing: false });
  });

  expect((await openFile(phone, sentBack)).text).toMatch('1 show was here in another version');
});

test('another version of a show goes in beside it, once', async () => {
  phone.shows.changeCast(phone.show, { energy: 'wild' });

  await openFile(phone, backup);
  await openFile(phone, backup);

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
