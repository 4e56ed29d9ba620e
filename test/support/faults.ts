import { withFault } from './faultyServices';
import { createTestServices } from './services';
import { openApp } from '../../src/openApp';
import * as paths from '../../src/storage/paths';
import { clipsFolder } from '../../src/video/keptClips';
import { videoPath } from '../../src/video/videoFiles';

const OPTIONAL_FILES = [
  paths.trackPath,
  paths.decodedPath,
  paths.vocalsPath,
  paths.accompanimentPath,
];

export const FAULTS = ['kill', 'full disk'];

/**
 * Runs `act(app, prepared)` once for each write that it makes, with the fault striking that write.
 * Each run is on a new phone, set up by `prepare(services)`. Returns a `{ app, prepared }` for
 * each run, with the app launched again on the healthy phone. The last run met no fault.
 */
export async function relaunchesAfter(fault, { prepare = () => {}, act }) {
  const relaunches = [];
  for (let struck = true; struck;) {
    const healthy = createTestServices();
    const prepared = await prepare(healthy);
    const faulty = withFault(healthy, fault);
    const app = await openApp(faulty.services);
    await app.library.saved();

    faulty.strikeAfter(relaunches.length);
    const finish = async () => {
      await Promise.allSettled([act(app, prepared)]);
      await Promise.allSettled([app.library.saved()]);
    };
    await Promise.race([finish(), faulty.killed]);
    await faulty.end();

    struck = faulty.hasStruck();
    relaunches.push({ app: await openApp(healthy), prepared });
  }
  return relaunches;
}

/** What is wrong with an app's storage, as a list of sentences: stray files and half-made shows. */
export async function flawsIn({ library, services }) {
  const { shows, songs, directions, renders, unreadableCount } = library;
  const stored = await services.files.list('');
  const needed = songs.all().flatMap(neededFiles);
  const allowed = songs.all().flatMap(({ id }) => OPTIONAL_FILES.map((pathOf) => pathOf(id)));
  const photos = shows.all().map(({ id }) => paths.photoPath(id));
  const videos = renders
    .all()
    .filter(({ state }) => state === 'done')
    .map(videoPath);
  const flaws = (what, items) => items.map((item) => `${what}: ${item.id ?? item}`);
  const isKeptClip = (path) =>
    renders.all().some(({ id, state }) => state === 'failed' && path.startsWith(clipsFolder(id)));
  const isExpected = (path) =>
    [...needed, ...allowed, ...photos, ...videos].includes(path) || isKeptClip(path);
  const hasShow = (song) => shows.all().some(({ songId }) => songId === song.id);

  return [
    ...flaws(
      'stray file',
      stored.filter((path) => !isExpected(path)),
    ),
    ...flaws(
      'missing file',
      [...needed, ...videos].filter((path) => !stored.includes(path)),
    ),
    ...flaws(
      'show without a song',
      shows.all().filter(({ songId }) => !songs.get(songId)),
    ),
    ...flaws(
      'song without a show',
      songs.all().filter((song) => !hasShow(song)),
    ),
    ...flaws(
      'direction without a show',
      directions.all().filter(({ id }) => !shows.get(id)),
    ),
    ...flaws(
      'video without a show',
      renders.all().filter(({ showId }) => showId !== null && !shows.get(showId)),
    ),
    ...(unreadableCount > 0 ? ['unreadable records'] : []),
  ];
}

function neededFiles({ id, localPath, voicePath, analysisState }) {
  return [localPath, voicePath, analysisState === 'ready' && paths.trackPath(id)].filter(Boolean);
}
