import { SONG_CACHE_FOLDER } from './paths';
import { sizeOfFolder } from './sizeOfFolder';
import type { Files } from '../services/files';

/** Decoded songs and their stems. What is needed again is made again. */
export function createCache(
  files: Files,
  betweenAnalyses: (work: () => Promise<void>) => Promise<void>,
) {
  return {
    sizeBytes: () => sizeOfFolder(files, SONG_CACHE_FOLDER),
    clear: () => betweenAnalyses(() => files.remove(SONG_CACHE_FOLDER)),
  };
}
