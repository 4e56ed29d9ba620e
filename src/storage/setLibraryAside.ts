import type { Services } from '../services';
import { keptPath, SONGS_FOLDER, VIDEOS_FOLDER } from './paths';

/** Makes way for a new library, and keeps the unreadable one with its songs and videos. */
export async function setLibraryAside({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<void> {
  for (const folder of [VIDEOS_FOLDER, SONGS_FOLDER]) {
    for (const path of await files.list(folder)) await files.move(path, keptPath(path));
    await files.remove(folder);
  }
  // Last, since a new library would sweep away any file not yet moved.
  await database.setAside();
}
