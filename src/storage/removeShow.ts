import type { Library } from './library';
import { SONG_CACHE_FOLDER, videoFolder } from './paths';
import { isSongInUse, removeSongFiles } from './songFiles';
import type { Files } from '../services/files';
import type { Show } from '../show/show';

/** The jobs that write a show's files. */
interface Jobs {
  /** A canceled render removes whatever it still writes. */
  renders: { cancelForShow(showId: string): void };
  /** Resolves once the analysis will write no more. */
  analyses: { stop(songId: string): Promise<void> };
}

/** Files go only once the records' removal is saved, so a show is never left without its song. */
export async function removeShow(files: Files, library: Library, jobs: Jobs, { id, songId }: Show) {
  const { shows, songs, directions, renders, videoChoices } = library;
  jobs.renders.cancelForShow(id);
  library.transaction(() => {
    shows.remove(id);
    directions.remove(id);
    videoChoices.remove(id);
    for (const render of renders.all()) if (render.showId === id) renders.remove(render.id);
    if (!isSongInUse(library, songId)) songs.remove(songId);
  });

  const wasLastUse = !isSongInUse(library, songId);
  if (wasLastUse) await jobs.analyses.stop(songId);
  await library.saved().catch(async () => {
    // People delete shows to empty a full disk, so make room for the save out of the cache.
    await files.remove(SONG_CACHE_FOLDER);
    await library.saved();
  });
  await files.remove(videoFolder(id));
  if (wasLastUse) await removeSongFiles(files, songId);
}
