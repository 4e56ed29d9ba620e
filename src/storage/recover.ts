import type { Services } from '../services';
import type { Library } from './library';
import { DECODED_FOLDER, SONGS_FOLDER, VIDEOS_FOLDER, WORK_FOLDER } from './paths';
import { removeUnfinishedFiles } from './songFiles';
import type { Files } from '../services/files';
import { PICKED_FOLDER } from '../services/picker';

/** Tidies up after a run that was killed or ran out of space. Call it before any job starts. */
export async function recover(
  { decoder, files }: Pick<Services, 'decoder' | 'files'>,
  { shows, songs, unreadable }: Library,
): Promise<void> {
  const unfinished = songs.all().filter((song) => song.analysisState !== 'ready');
  for (const song of unfinished) {
    if (song.analysisState === 'analyzing') songs.update(song.id, { analysisState: 'pending' });
  }

  const isSong = (id: string) => songs.get(id) !== undefined || unreadable.mention(id);
  const isShow = (id: string) => shows.get(id) !== undefined || unreadable.mention(id);

  // A file that won't go must not keep the app from opening. The next launch tries again.
  await Promise.allSettled([
    decoder.removeLeftovers(),
    files.remove(PICKED_FOLDER),
    files.remove(WORK_FOLDER),
    keepOnly(files, SONGS_FOLDER, isSong),
    keepOnly(files, VIDEOS_FOLDER, isShow),
    keepOnly(files, DECODED_FOLDER, (name) => isSong(name.replace(/\.wav$/, ''))),
    ...unfinished.map((song) => removeUnfinishedFiles(files, song)),
  ]);
}

async function keepOnly(files: Files, folder: string, isWanted: (name: string) => boolean) {
  for (const name of await files.namesIn(folder)) {
    if (!isWanted(name)) await files.remove(`${folder}/${name}`);
  }
}
