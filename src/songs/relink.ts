import type { Files } from '../services/files';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { removeSongFiles } from '../storage/songFiles';

/** Two encodings of one recording differ in length by less than this. */
const SAME_LENGTH_MS = 1000;

export function areSameLength(song: Song, other: Song): boolean {
  return Math.abs(song.durationMs - other.durationMs) < SAME_LENGTH_MS;
}

/**
 * Moves every show of a missing song to its replacement, whose files are already stored. The old
 * analysis always goes, since nothing short of a new one proves that the mouths fit.
 */
export async function relink(files: Files, library: Library, missingId: string, song: Song) {
  library.transaction(() => {
    library.songs.put({ ...song, isNewImport: false });
    for (const show of library.shows.all()) {
      if (show.songId === missingId) library.shows.update(show.id, { songId: song.id });
    }
    library.songs.remove(missingId);
  });
  await library.saved();
  await removeSongFiles(files, missingId);
}
