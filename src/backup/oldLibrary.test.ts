import {
  belongingsOf,
  bringBack,
  exportFrom,
  newPhone,
  openFile,
  PURCHASE_ID,
  showNamesIn,
  wellUsedPhone,
} from '../../test/support/backups';
import { flawsIn } from '../../test/support/faults';
import { savedLibrary } from '../../test/support/savedLibrary';
import { seedVideo } from '../../test/support/seedVideo';
import { openApp } from '../openApp';
import { keptPath, trackPath } from '../storage/paths';
import { setLibraryAside } from '../storage/setLibraryAside';

async function startAnew({ services }, damage = (text) => text) {
  services.database.text = damage(services.database.text);
  await setLibraryAside(services);
  const app = await openApp(services);
  app.analyses.holdRenewals();
  return app;
}

const beyondReading = () => 'nonsense';

test('a phone that set nothing aside has no old library', async () => {
  expect(await (await newPhone()).backups.oldLibraryBytes()).toBeNull();
});

test('deleting the old library removes its files and its database', async () => {
  const { backups, services } = await startAnew(await wellUsedPhone());

  await backups.removeOldLibrary();

  expect([await services.files.list(''), services.database.textsSetAside]).toEqual([[], []]);
});

describe('an old library that can be read by now', () => {
  test('comes back whole, with its videos', async () => {
    const phone = await wellUsedPhone();
    await seedVideo(phone.library, phone.services.files, phone.show.id);
    const before = await belongingsOf(phone);
    const app = await startAnew(phone);

    await bringBack(app);

    expect([await belongingsOf(app), await flawsIn(app)]).toEqual([before, []]);
  });

  test('brings its purchase back', async () => {
    const app = await startAnew(await wellUsedPhone());

    await bringBack(app);

    expect(app.library.entitlement.get()).toMatchObject({
      fullUnlocked: true,
      purchaseId: PURCHASE_ID,
    });
  });

  test('is gone once it is back', async () => {
    const app = await startAnew(await wellUsedPhone());

    await bringBack(app);

    expect(await app.backups.oldLibraryBytes()).toBeNull();
  });

  test('doubles no show that a backup has brought already', async () => {
    const phone = await wellUsedPhone();
    const backup = await exportFrom(phone);
    const app = await startAnew(phone);
    await openFile(app, backup);

    await bringBack(app);

    expect(showNamesIn(app)).toEqual(['Boo 🎃', 'Other']);
  });

  test('is migrated if it has format 1', async () => {
    const app = await startAnew({ services: savedLibrary(1) });

    await bringBack(app);

    expect(await flawsIn(app)).toEqual([]);
    expect(app.library.directions.all()[0].phraseEdits).toMatchObject([
      { startMs: 500, endMs: 1000 },
    ]);
  });
});

describe('an old library that is beyond reading', () => {
  test('gives each of its songs a new show that is ready to play', async () => {
    const app = await startAnew(await wellUsedPhone(), beyondReading);

    await bringBack(app);

    expect(showNamesIn(app)).toEqual(['Recording 1', 'Recording 2']);
    expect(app.library.songs.all()).toMatchObject([
      { title: 'Recording 1', durationMs: 100, analysisState: 'ready' },
      { title: 'Recording 2', durationMs: 100, analysisState: 'ready' },
    ]);
  });

  test('offers an analysis for a song that has lost its track', async () => {
    const phone = await wellUsedPhone();
    await phone.services.files.remove(trackPath(phone.song.id));
    const app = await startAnew(phone, beyondReading);

    await bringBack(app);

    expect(app.library.songs.get(phone.song.id)).toMatchObject({
      durationMs: 100,
      analysisState: 'pending',
    });
  });

  test('gives back the songs and voices that the first release stored', async () => {
    const app = await startAnew({ services: savedLibrary(1) }, beyondReading);

    await bringBack(app);

    const names = (await app.services.files.list('songs')).map((path) => path.split('/').pop());
    expect(names.sort()).toEqual(['mouths.track', 'source.mp3', 'source.wav', 'voice.wav']);
  });

  test('keeps the videos that no show can take, and says so', async () => {
    const phone = await wellUsedPhone();
    const video = await seedVideo(phone.library, phone.services.files, phone.show.id);
    const app = await startAnew(phone, beyondReading);

    expect((await bringBack(app)).text).toMatch(/1 KB of videos/);
    expect(await app.services.files.list('kept')).toContain(keptPath(video.path));
  });
});

test('an old library of a newer format gives its songs, and keeps its records for an update', async () => {
  const app = await startAnew(await wellUsedPhone(), (text) =>
    text.replace('"format":2', '"format":3'),
  );

  await bringBack(app);

  expect([app.library.songs.all().length, app.services.database.textsSetAside.length]).toEqual([
    2, 1,
  ]);
});
