import { flawsIn } from '../../test/support/faults';
import { savedLibrary } from '../../test/support/savedLibrary';
import { phoneLogChance, PHONES } from '../analysis/phones';
import { VISEMES } from '../analysis/types';
import { openApp } from '../openApp';

// If a test here fails, write a migration: never edit the fixture.

let app, library, show, filesBefore;

beforeAll(async () => {
  const services = savedLibrary(2);
  filesBefore = await services.files.list('');
  app = await openApp(services);
  app.analyses.holdRenewals();
  library = app.library;
  [show] = library.shows.all();
});

describe('a library of format 2', () => {
  test('opens without a flaw', async () => {
    expect(await flawsIn(app)).toEqual([]);
  });

  test('keeps every file', async () => {
    expect(await app.services.files.list('')).toEqual(filesBefore);
  });

  test("keeps its song's names", () => {
    expect(library.songs.get(show.songId)).toMatchObject({
      title: 'Porch Song',
      artist: 'The Pumpkins',
    });
  });

  test("keeps its show's cast, start and end", () => {
    expect(show).toMatchObject({
      shareMode: 'turns',
      energy: 'wild',
      range: { startMs: 100, endMs: 900 },
    });
    expect(show.pumpkins[0]).toMatchObject({ face: { eyeStyle: 'cat' }, scale: 1.5 });
  });

  test('keeps its timed words and who sings them', () => {
    expect(library.directions.get(show.id)).toMatchObject({
      lyrics: { lines: [{ singers: [2], words: [{ text: 'Boo', startMs: 200, endMs: 900 }] }] },
      phraseEdits: [{ startMs: 500, endMs: 1000, singers: [1] }],
    });
  });

  test('still reads its mouths', async () => {
    const { mouth } = await app.songs.analysisOf(show.songId);

    expect([VISEMES[mouth.visemes[20]], mouth.openness[20]]).toEqual(['ee', 204]);
  });

  test('still reads which speech sound is sung', async () => {
    const { phones } = await app.songs.analysisOf(show.songId);

    expect(PHONES.filter((_, phone) => phoneLogChance(phones, 20, phone) > -1)).toEqual(['uw']);
  });

  test('still reads its beats, intensity and loudness', async () => {
    const { beatsMs, intensity, loudnessLufs } = await app.songs.analysisOf(show.songId);

    expect([beatsMs, intensity[5], loudnessLufs]).toEqual([[100, 550, 950], 100, -18]);
  });

  test('keeps its videos, of a show and of the night', () => {
    expect(library.renders.all()).toMatchObject([
      { showId: show.id, state: 'done' },
      { showId: null, state: 'done' },
      { showId: show.id, state: 'failed' },
    ]);
  });

  test("keeps its choices for a show's videos", () => {
    expect(library.videoChoices.get(show.id)).toMatchObject({ look: 'photo', names: ['Jack'] });
  });

  test('keeps its porch', () => {
    const { faces, layout } = library.porch.get().pumpkins;

    expect([faces.length, layout.brightness]).toEqual([3, 0.8]);
  });

  test('keeps its night', () => {
    expect(library.playlist.get()).toMatchObject({
      greetingShowId: library.shows.all()[2].id,
      startMinute: 1080,
    });
  });

  test("keeps each speaker's offset", () => {
    expect(library.settings.get().speakerOffsets).toEqual([
      { name: 'Porch speaker', offsetMs: 250 },
    ]);
  });

  test('stays unlocked', () => {
    expect(library.entitlement.get().fullUnlocked).toBe(true);
  });
});
