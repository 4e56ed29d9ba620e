import type { Library } from './library';
import { NIGHT_VIDEOS, SONG_CACHE_FOLDER, SONGS_FOLDER, VIDEOS_FOLDER, WORK_FOLDER } from './paths';
import { removeStrayFiles } from './songFiles';
import type { Services } from '../services';
import type { Files } from '../services/files';
import { PICKED_FOLDER } from '../services/picker';

/** Tidies up after a run that was killed or ran out of space. Call it before any job starts. */
export async function recover(
  { decoder, files }: Pick<Services, 'decoder' | 'files'>,
  { shows, songs }: Library,
): Promise<void> {
  const unfinished = songs.all().filter((song) => song.analysisState !== 'ready');

  // A file that won't go must not keep the app from opening. The next launch tries again.
  await Promise.allSettled([
    decoder.removeLeftovers(),
    files.remove(PICKED_FOLDER),
    files.remove(WORK_FOLDER),
    keepOnly(files, SONGS_FOLDER, songs.has),
    keepOnly(files, SONG_CACHE_FOLDER, (id) => songs.get(id)?.analysisState === 'ready'),
    keepOnly(files, VIDEOS_FOLDER, (id) => id === NIGHT_VIDEOS || shows.has(id)),
    ...unfinished.map((song) => removeStrayFiles(files, song)),
  ]);
}

async function keepOnly(files: Files, folder: string, isWanted: (name: string) => boolean) {
  for (const name of await files.namesIn(folder)) {
    if (!isWanted(name)) await files.remove(`${folder}/${name}`);
  }
}
