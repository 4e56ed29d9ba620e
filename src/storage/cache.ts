import { DECODED_FOLDER } from './paths';
import type { Files } from '../services/files';

/** The decoded songs. Each is made again when it is next played. */
export function createCache(files: Files) {
  return {
    async sizeBytes(): Promise<number> {
      let total = 0;
      for (const path of await files.list(DECODED_FOLDER)) total += (await files.sizeOf(path)) ?? 0;
      return total;
    },
    clear: () => files.remove(DECODED_FOLDER),
  };
}
