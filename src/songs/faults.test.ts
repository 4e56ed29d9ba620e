import { FAULTS, flawsIn, relaunchesAfter } from '../../test/support/faults';
import { pickTone } from '../../test/support/pickTone';
import { seedShow } from '../../test/support/seedShow';
import { seedVideo } from '../../test/support/seedVideo';
import { writeTone } from '../../test/support/writeTone';
import { emptyDirection } from '../show/direction';
import { openLibrary } from '../storage/library';

async function seedFinishedShow(services) {
  const seeded = await seedShow(services, { durationMs: 500 });
  const library = await openLibrary(services);
  library.directions.put(emptyDirection(seeded.showId));
  await seedVideo(library, services.files, seeded.showId);
  return seeded;
}

/** The different states that the next launch can find, in order. A flaw counts as one. */
async function outcomesOf(fault, { act, observe, prepare = seedFinishedShow }) {
  const outcomes = new Set();
  for (const { app, prepared } of await relaunchesAfter(fault, { prepare, act })) {
    for (const flaw of await flawsIn(app)) outcomes.add(flaw);
    outcomes.add(observe(app.library, prepared));
  }
  return [...outcomes];
}

const songStates = ({ songs }) =>
  songs
    .all()
    .map(({ title, analysisState }) => `${title} ${analysisState}`)
    .join(', ');

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

describe.each(FAULTS)('after a %s at any write', (fault) => {
  test('an import is absent, waiting for analysis, or ready', async () => {
    const outcomes = await outcomesOf(fault, {
      async act({ services, songs, analyses }) {
        const { songId } = await songs.importFile(await pickTone(services));
        await analyses.analyze(songId);
      },
      observe: songStates,
    });

    expect(outcomes).toEqual([
      'Test Song ready',
      'Test Song ready, Tone pending',
      'Test Song ready, Tone ready',
    ]);
  });

  test('the first recording on a new phone is absent or whole', async () => {
    const outcomes = await outcomesOf(fault, {
      prepare: () => {},
      act({ services, songs }) {
        const write = (path) => writeTone(services.files, path, 500);
        return songs.importRecording({ title: 'Hello', writeSound: write, writeVoice: write });
      },
      observe: songStates,
    });

    expect(outcomes).toEqual(['', 'Hello pending']);
  });

  test('an edit is saved whole or not at all', async () => {
    const outcomes = await outcomesOf(fault, {
      act: ({ shows }, { show }) => shows.changeCast(show, { pumpkinCount: 6, shareMode: 'solo' }),
      observe: ({ shows }, { showId }) =>
        `${shows.get(showId).pumpkinCount} ${shows.get(showId).shareMode}`,
    });

    expect(outcomes).toEqual(['1 auto', '6 solo']);
  });

  test('a duplicate has its direction or does not exist', async () => {
    const outcomes = await outcomesOf(fault, {
      act: ({ shows }, { show }) => shows.duplicate(show),
      observe: ({ shows, directions }) =>
        `shows: ${shows.all().length}, directions: ${directions.all().length}`,
    });

    expect(outcomes).toEqual(['shows: 1, directions: 1', 'shows: 2, directions: 2']);
  });

  test('a relinked show has its old song, or the new one with no mouths yet', async () => {
    const outcomes = await outcomesOf(fault, {
      act: async ({ services, songs }, { show }) => {
        const song = await songs.storePickedFile(await pickTone(services));
        await songs.replace({ show, song, oldIsMissing: true });
      },
      observe: songStates,
    });

    expect(outcomes).toEqual(['Test Song ready', 'Tone pending']);
  });

  test('a deleted show is whole with its video, or gone with all its files', async () => {
    const outcomes = await outcomesOf(fault, {
      act: ({ shows }, { show }) => shows.remove(show),
      observe: ({ shows, renders }) =>
        `shows: ${shows.all().length}, videos: ${renders.all().length}`,
    });

    expect(outcomes).toEqual(['shows: 1, videos: 1', 'shows: 0, videos: 0']);
  });
});
