import type { Library } from './library';
import { songCacheFolder, songFolder, trackPath } from './paths';
import type { Files } from '../services/files';
import { showRecord } from '../show/show';
import type { Song } from '../show/song';

/** A show that is too damaged to name its song may be using any of them. */
export function isSongInUse({ shows }: Library, songId: string): boolean {
  const damaged = shows.unreadable(showRecord.pick({ songId: true }));
  return [...shows.all(), ...damaged].some((show) => !show || show.songId === songId);
}

export async function removeSongFiles(files: Files, songId: string): Promise<void> {
  await files.remove(songCacheFolder(songId));
  await files.remove(songFolder(songId));
}

/** Leaves in a song's folder only what the user brought, and its analysis. */
export async function removeStrayFiles(files: Files, song: Song): Promise<void> {
  const wanted = [song.localPath, song.voicePath, trackPath(song.id)];
  for (const path of await files.list(songFolder(song.id))) {
    if (!wanted.includes(path)) await files.remove(path);
  }
}
