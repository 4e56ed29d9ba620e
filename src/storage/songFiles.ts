import { decodedPath, songFolder, trackPath } from './paths';
import type { Files } from '../services/files';
import type { Song } from '../show/song';

export async function removeSongFiles(files: Files, songId: string): Promise<void> {
  await files.remove(decodedPath(songId));
  await files.remove(songFolder(songId));
}

/** Removes what an analysis that never finished has left. */
export async function removeUnfinishedFiles(files: Files, song: Song): Promise<void> {
  const wanted = [song.localPath, song.voicePath, trackPath(song.id)];
  for (const path of await files.list(songFolder(song.id))) {
    if (!wanted.includes(path)) await files.remove(path);
  }
}
