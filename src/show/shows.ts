import type { Services } from '../services';
import { editShow } from './editShow';
import { copyName, showName } from './names';
import type { Show } from './show';
import type { Library } from '../storage/library';
import { DECODED_FOLDER, videoFolder } from '../storage/paths';
import { removeSongFiles } from '../storage/songFiles';

/** The jobs that write a show's files. */
interface Jobs {
  /** A canceled render removes whatever it still writes. */
  cancelRenders(showId: string): void;
  /** Resolves once the analysis will write no more. */
  stopAnalysis(songId: string): Promise<void>;
}

export function newestFirst(shows: readonly Show[]): Show[] {
  return [...shows].sort((a, b) => b.createdAt - a.createdAt);
}

export function createShows(
  { files, system }: Pick<Services, 'files' | 'system'>,
  library: Library,
  jobs: Jobs,
) {
  const { shows, songs, directions, renders, unreadable } = library;

  const isInUse = (songId: string) =>
    shows.all().some((show) => show.songId === songId) || unreadable.mention(songId);

  function removeRecords({ id, songId }: Show) {
    library.transaction(() => {
      shows.remove(id);
      directions.remove(id);
      for (const render of renders.all()) if (render.showId === id) renders.remove(render.id);
      if (!isInUse(songId)) songs.remove(songId);
    });
  }

  return {
    rename: (show: Show, name: string) => editShow(library, show.id, { name: showName(name) }),

    /** The copy shares the song and its stems. Videos stay with the original. */
    duplicate(show: Show): Show {
      const takenNames = shows.all().map((other) => other.name);
      const name = copyName(show.name, takenNames);
      const now = Date.now();
      const copy = { ...show, id: system.newId(), name, createdAt: now, updatedAt: now };
      const direction = directions.get(show.id);
      library.transaction(() => {
        shows.put(copy);
        if (direction) directions.put({ ...direction, id: copy.id });
      });
      return copy;
    },

    /** Files go only once the records are saved, so a show is never left without its song. */
    async remove(show: Show): Promise<void> {
      jobs.cancelRenders(show.id);
      removeRecords(show);
      const wasLastUse = !isInUse(show.songId);
      if (wasLastUse) await jobs.stopAnalysis(show.songId);
      await library.saved().catch(async () => {
        // People delete shows to empty a full disk, so make room for the save out of the cache.
        await files.remove(DECODED_FOLDER);
        await library.saved();
      });
      await files.remove(videoFolder(show.id));
      if (wasLastUse) await removeSongFiles(files, show.songId);
    },
  };
}
