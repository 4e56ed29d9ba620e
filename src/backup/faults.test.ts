import {
  belongingsOf,
  bringBack,
  exportFrom,
  openFile,
  wellUsedPhone,
} from '../../test/support/backups';
import { FAULTS, flawsIn, relaunchesAfter } from '../../test/support/faults';
import { setLibraryAside } from '../storage/setLibraryAside';

describe.each(FAULTS)('after a %s at any write', (fault) => {
  test('a show that was being sent is unharmed, and no part of its file is left', async () => {
    const relaunches = await relaunchesAfter(fault, {
      async prepare(services) {
        const phone = await wellUsedPhone(services);
        return { show: phone.show, before: await belongingsOf(phone) };
      },
      act: ({ exporter }, { show }) => exporter.send(show),
    });

    for (const { app, prepared } of relaunches) {
      expect([await belongingsOf(app), await flawsIn(app)]).toEqual([prepared.before, []]);
    }
  });

  test('a backup has added only whole shows, and opening it again adds the rest', async () => {
    const phone = await wellUsedPhone();
    const backup = await exportFrom(phone);

    for (const { app } of await relaunchesAfter(fault, { act: (app) => openFile(app, backup) })) {
      expect(await flawsIn(app)).toEqual([]);
      await openFile(app, backup);
      expect(await belongingsOf(app)).toEqual(await belongingsOf(phone));
    }
  });

  test.each([
    ['readable', (text) => text],
    ['unreadable', () => 'nonsense'],
  ])('a second try brings back every song of a %s old library, once', async (_, damage) => {
    const relaunches = await relaunchesAfter(fault, {
      async prepare(services) {
        await wellUsedPhone(services);
        const songFiles = await services.files.list('songs');
        services.database.text = damage(services.database.text);
        await setLibraryAside(services);
        return songFiles.sort();
      },
      act: bringBack,
    });

    for (const { app, prepared } of relaunches) {
      await bringBack(app);
      const songFiles = await app.services.files.list('songs');
      expect([songFiles.sort(), app.library.shows.all().length]).toEqual([prepared, 2]);
    }
  });
});
