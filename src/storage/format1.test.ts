import { flawsIn } from '../../test/support/faults';
import { savedLibrary } from '../../test/support/savedLibrary';
import { VISEMES } from '../analysis/types';
import { openApp } from '../openApp';

// What the first release saved. If a test here fails, write a migration: never edit the fixture.

let app, library, show, filesBefore;

beforeAll(async () => {
  const services = savedLibrary(1);
  filesBefore = await services.files.list('');
  app = await openApp(services);
  app.analyses.holdRenewals();
  library = app.library;
  show = library.shows.all().find(({ name }) => name === 'Front Porch 🎃');
});

describe('a library of format 1', () => {
  test('opens with every record readable and every show whole', async () => {
    // Its stems lie beside the song until the song is renewed.
    expect(await flawsIn(app)).toEqual([
      expect.stringMatching(/^stray file: .*accompaniment.wav$/),
      expect.stringMatching(/^stray file: .*vocals.wav$/),
    ]);
  });

  test("loses no file, though its video takes its show's name", async () => {
    const renamed = filesBefore.map((path) => path.replace('.mp4', '/Front Porch.mp4'));

    expect(await app.services.files.list('')).toEqual(expect.arrayContaining(renamed));
  });

  test('keeps its carvings and alignment', () => {
    expect(show).toMatchObject({
      shareMode: 'turns',
      oldAlignment: { layout: { mirrored: true } },
    });
    expect(show.pumpkins[0]).toMatchObject({ face: { eyeStyle: 'cat' }, scale: 1.5 });
  });

  test('keeps who sings what', () => {
    expect(library.directions.get(show.id)).toMatchObject({
      lyrics: { lines: [{ text: 'Boo', singers: [2] }] },
      phraseEdits: [{ startMs: 500, endMs: 1000, singers: [1] }],
    });
  });

  test('still plays its song', async () => {
    expect((await app.songs.soundOf(show.songId)).durationMs).toBe(1000);
  });

  test('still reads its mouth track', async () => {
    const { mouth } = await app.songs.analysisOf(show.songId);

    expect([VISEMES[mouth.visemes[20]], mouth.openness[20]]).toEqual(['oh', 223]);
  });

  test('keeps its videos', () => {
    expect(library.renders.all().map(({ state }) => state)).toEqual(['done', 'failed']);
  });

  test('keeps its porch layout', () => {
    expect(library.porch.get().pumpkins).toMatchObject({ layout: { brightness: 0.8 } });
  });

  test('keeps its playlist', () => {
    expect(library.playlist.get()).toMatchObject({
      showIds: [expect.any(String), show.id],
      stopMinute: 1320,
    });
  });

  test('keeps its settings', () => {
    expect(library.settings.get()).toMatchObject({ offsetMs: 120, blink: false });
  });

  test('keeps the recording delay that its offset made', () => {
    expect(library.settings.get().recordingDelayMs).toBe(160);
  });

  test('stays unlocked', () => {
    expect(library.entitlement.get().fullUnlocked).toBe(true);
  });
});
