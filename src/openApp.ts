import type { Services } from './services';
import { createShows } from './show/shows';
import { createSongs } from './songs/songs';
import { createCache } from './storage/cache';
import { openLibrary } from './storage/library';
import { SONGS_FOLDER } from './storage/paths';
import { recover } from './storage/recover';
import { createUnlock } from './unlock/unlock';
import { openRenders } from './video/renders';

/** What lives as long as the app does. Screens reach it with `useApp`. */
export type OpenApp = Awaited<ReturnType<typeof openApp>>;

export async function openApp(services: Services) {
  // Songs with no library mean that it was lost. A new one would sweep them away as strays.
  const hasSongs = (await services.files.namesIn(SONGS_FOLDER)).length > 0;
  const library = await openLibrary(services.database, { mustExist: hasSongs });
  await recover(services, library);

  const songs = createSongs(services, library);
  const unlock = createUnlock(services, library);
  const renders = await openRenders({ services, library, songs });
  const shows = createShows(services, library, {
    cancelRenders: renders.cancelForShow,
    stopAnalysis: songs.stopAnalysis,
  });
  return { services, library, songs, shows, renders, unlock, cache: createCache(services.files) };
}
