import type { Services } from '../services';
import { relink } from './relink';
import { createSongAnalyzer } from './songAnalyzer';
import { createSongImporter } from './songImporter';
import { createSongReader } from './songReader';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { removeSongFiles } from '../storage/songFiles';

export function createSongs(
  services: Pick<Services, 'assets' | 'decoder' | 'files' | 'models' | 'system'>,
  library: Library,
) {
  const reader = createSongReader(services, library);
  return {
    ...reader,
    ...createSongImporter(services, library),
    ...createSongAnalyzer(services, library, reader),
    relink: (missingId: string, song: Song) => relink(services.files, library, missingId, song),
    /** Undoes `storePickedFile`. */
    discard: (song: Song) => removeSongFiles(services.files, song.id),
  };
}
