import { SongMissingError } from './songErrors';
import { decodeAnalysis } from '../analysis/trackFile';
import type { Analysis } from '../analysis/types';
import { oneAtATime } from '../lib/oneAtATime';
import type { Services } from '../services';
import { openCachedSound } from '../sound/openCachedSound';
import { openWav, type Wav } from '../sound/wav';
import type { Library } from '../storage/library';
import { decodedPath, trackPath } from '../storage/paths';

export type SongReader = ReturnType<typeof createSongReader>;

/** Reads a stored song's sound and analysis. */
export function createSongReader(
  { decoder, files }: Pick<Services, 'decoder' | 'files'>,
  library: Library,
) {
  // Two screens that ask for one song at once must not both decode it.
  const inTurn = oneAtATime();

  async function sourceOf(songId: string): Promise<string | null> {
    const song = library.songs.get(songId);
    return song && (await files.sizeOf(song.localPath)) ? song.localPath : null;
  }

  async function openDecoded(songId: string): Promise<Wav> {
    const source = await sourceOf(songId);
    if (!source) throw new SongMissingError();
    const path = decodedPath(songId);
    await inTurn(async () => {
      if (!(await files.sizeOf(path))) await decoder.decodeToWav(source, path);
    });
    return openWav(files, path);
  }

  return {
    isMissing: async (songId: string) => (await sourceOf(songId)) === null,

    /** Throws a `SongMissingError` if the song's file is gone. */
    soundOf: (songId: string) => openCachedSound(() => openDecoded(songId)),

    /** If the track can't be read, the song is marked so that its card offers a new analysis. */
    async analysisOf(songId: string): Promise<Analysis> {
      try {
        return decodeAnalysis(await files.read(trackPath(songId)));
      } catch (error) {
        if (library.songs.get(songId)?.analysisState === 'ready') {
          library.songs.update(songId, { analysisState: 'failed' });
        }
        throw error;
      }
    },
  };
}
