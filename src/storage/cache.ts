import { SONG_CACHE_FOLDER } from './paths';
import type { Files } from '../services/files';

/** Decoded songs and their stems. What is needed again is made again. */
export function createCache(
  files: Files,
  betweenAnalyses: (work: () => Promise<void>) => Promise<void>,
) {
  return {
    async sizeBytes(): Promise<number> {
      let total = 0;
      for (const path of await files.list(SONG_CACHE_FOLDER))
        total += (await files.sizeOf(path)) ?? 0;
      return total;
    },
    clear: () => betweenAnalyses(() => files.remove(SONG_CACHE_FOLDER)),
  };
}
