import type { Services } from '../services';
import type { Library } from './library';
import type { Song } from './records/song';
import { relink } from './relink';
import { createSongAnalyzer } from './songAnalyzer';
import { removeSongFiles } from './songFiles';
import { createSongImporter } from './songImporter';
import { createSongReader } from './songReader';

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
