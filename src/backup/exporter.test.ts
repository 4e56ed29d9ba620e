import { unzipSync } from 'fflate';

import {
  belongingsOf,
  exportFrom,
  newPhone,
  openFile,
  PURCHASE_ID,
  showNamesIn,
  wellUsedPhone,
} from '../../test/support/backups';
import { PORCH_FACES } from '../../test/support/porch';
import { seedVideo } from '../../test/support/seedVideo';
import { EMPTY_PLAYLIST } from '../show/playlist';
import { WORK_FOLDER } from '../storage/paths';

let phone;
beforeEach(async () => {
  phone = await wellUsedPhone();
});

async function phoneThatOpens(bytes) {
  const other = await newPhone();
  await openFile(other, bytes);
  return other;
}

describe('a backup', () => {
  test('gives a new phone the songs, shows, words, photos, porch and playlist', async () => {
    const other = await phoneThatOpens(await exportFrom(phone));

    expect(await belongingsOf(other)).toEqual(await belongingsOf(phone));
  });

  test('holds no purchase ID', async () => {
    expect(Buffer.from(await exportFrom(phone)).includes(PURCHASE_ID)).toBe(false);
  });

  test('leaves out videos, stems and decoded songs', async () => {
    await seedVideo(phone.library, phone.services.files, phone.show.id);

    const names = Object.keys(unzipSync(await exportFrom(phone)));

    expect(names.filter((name) => /mp4|cache/.test(name))).toEqual([]);
  });

  test('holds a song once, however many shows use it', async () => {
    phone.shows.duplicate(phone.show);

    expect(
      Buffer.from(await exportFrom(phone))
        .toString()
        .match(/RIFF/g),
    ).toHaveLength(2);
  });

  test('keeps a show whose song file is missing', async () => {
    await phone.services.files.remove(phone.song.localPath);

    expect(showNamesIn(await phoneThatOpens(await exportFrom(phone)))).toEqual(['Boo 🎃', 'Other']);
  });

  test('reports its progress to the end', async () => {
    const statuses = [];
    phone.exporter.status.subscribe(() => statuses.push(phone.exporter.status.get()));

    await phone.exporter.backUp();

    expect(statuses.slice(-2)).toEqual([{ kind: 'backup', done: 1 }, null]);
  });

  test('that is canceled halfway shares nothing and leaves nothing', async () => {
    const { exporter, services } = phone;
    exporter.status.subscribe(() => exporter.status.get()?.done > 0.3 && exporter.dismiss());

    await exporter.backUp();

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(await services.files.list(WORK_FOLDER)).toEqual([]);
  });

  test('that is asked for twice at once opens one share sheet', async () => {
    await Promise.all([phone.exporter.backUp(), phone.exporter.backUp()]);

    expect(phone.services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('that would not fit says so', async () => {
    phone.services.files.freeBytes = async () => 1000;

    await phone.exporter.backUp();

    expect(phone.exporter.status.get().problem).toMatch(/isn't enough free space/);
  });
});

describe('a sent show', () => {
  test('arrives alone, with its words', async () => {
    const friend = await phoneThatOpens(await exportFrom(phone, phone.show));

    expect(showNamesIn(friend)).toEqual(['Boo 🎃']);
    expect(friend.library.directions.all()).toEqual(phone.library.directions.all());
  });

  test('has the faces that its sender saw on their porch', async () => {
    const friend = await phoneThatOpens(await exportFrom(phone, phone.show));

    expect(friend.library.shows.get(phone.show.id).pumpkins[0].face).toEqual(PORCH_FACES[0]);
  });

  test('keeps its own faces if its sender chose those', async () => {
    const show = { ...phone.show, ownFaces: true };

    const friend = await phoneThatOpens(await exportFrom(phone, show));

    expect(friend.library.shows.get(show.id).pumpkins).toEqual(show.pumpkins);
  });

  test("brings no porch, playlist or photo of its sender's", async () => {
    const { library, services } = await phoneThatOpens(await exportFrom(phone, phone.show));

    expect([
      library.porch.get().pumpkins,
      library.playlist.get(),
      await services.files.list('videos'),
    ]).toEqual([null, EMPTY_PLAYLIST, []]);
  });

  test("is named after the show, whose name can't become a path", async () => {
    await phone.exporter.send({ ...phone.show, name: '../AC/DC?' });

    expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
      `${WORK_FOLDER}/sent/${phone.show.id}/AC DC.zip`,
      'application/zip',
    );
  });

  test('needs its song', async () => {
    await phone.services.files.remove(phone.song.localPath);

    await phone.exporter.send(phone.show);

    expect(phone.exporter.status.get().problem).toMatch(/Relink it first/);
  });
});
