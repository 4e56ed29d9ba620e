import type { Files } from '../services/files';
import type { Show } from '../show/show';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { isSongInUse, removeSongFiles } from '../storage/songFiles';

export interface Replacement {
  show: Show;
  /** Its files are stored already, but not its record. */
  song: Song;
  /** Then every show of the old song gets the new one. */
  oldIsMissing: boolean;
}

/** The old analysis always goes, since nothing short of a new one proves that the mouths fit. */
export async function replaceSong(
  files: Files,
  library: Library,
  analyses: { stop(songId: string): Promise<void> },
  { show, song, oldIsMissing }: Replacement,
): Promise<void> {
  const { shows, songs } = library;
  const oldId = show.songId;
  const changed = oldIsMissing ? shows.all().filter(({ songId }) => songId === oldId) : [show];
  library.transaction(() => {
    songs.put(song);
    for (const { id } of changed) shows.update(id, { songId: song.id, updatedAt: Date.now() });
    if (!isSongInUse(library, oldId)) songs.remove(oldId);
  });
  await library.saved();
  if (isSongInUse(library, oldId)) return;
  await analyses.stop(oldId);
  await removeSongFiles(files, oldId);
}
