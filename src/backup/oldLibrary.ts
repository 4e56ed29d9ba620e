import { addRecords, planAdditions } from './additions';
import { type OldRecords, readOldLibrary } from './readOldLibrary';
import { songFromFiles } from './songFromFiles';
import type { Task } from './task';
import { idSchema, songPathsOf } from './wholeShow';
import type { Services } from '../services';
import { castOf, newShow } from '../show/newShow';
import type { Library } from '../storage/library';
import { KEPT_FOLDER, keptPath, photoPath, songFolder, SONGS_FOLDER } from '../storage/paths';
import { sizeOfFolder } from '../storage/sizeOfFolder';
import { videoPath } from '../video/videoFiles';

export interface BroughtBack {
  /** With their faces and words. */
  showCount: number;
  /** Whose shows couldn't be read, and which now have a new one each. */
  songCount: number;
  /** Of the songs and videos that couldn't be brought back. */
  bytesLeft: number;
  /** Its records wait for a later version of the app. */
  isNewer: boolean;
}

/**
 * Whatever was set aside as unreadable, once or several times. Its files are moved, which needs no
 * free space. So here the records go first: a launch sweeps away any file that none names.
 */
export function createOldLibrary(
  services: Pick<Services, 'database' | 'decoder' | 'files' | 'system'>,
  library: Library,
) {
  const { database, files, system } = services;
  const { entitlement, renders, shows, songs } = library;

  async function moveBack(path: string, oldPath = path) {
    if (!(await files.sizeOf(keptPath(oldPath)))) return;
    if (await files.sizeOf(path)) await files.remove(keptPath(oldPath));
    else await files.move(keptPath(oldPath), path);
  }

  async function bringBackRecords(old: OldRecords): Promise<number> {
    const { fullUnlocked, purchaseId, unlockedAt, order } = old.entitlement;
    if (!entitlement.get().fullUnlocked) {
      entitlement.update({
        fullUnlocked,
        purchaseId,
        unlockedAt,
        order: entitlement.get().order ?? order,
      });
    }

    const additions = planAdditions(library, old);
    await addRecords(library, additions);
    const videos = old.videos.filter(({ showId }) => showId === null || shows.get(showId));
    for (const video of videos) {
      if (await files.sizeOf(keptPath(videoPath(video)))) renders.put(video);
    }
    await library.saved();

    for (const video of videos) await moveBack(videoPath(video));
    for (const [path, oldPath] of additions.paths) await moveBack(path, oldPath);
    // An earlier try may have added a show, and been cut off before its photo.
    for (const { show } of old.shows) await moveBack(photoPath(show.id));
    return additions.shows.length;
  }

  /** False if the folder holds nothing that plays. */
  async function addWithNewShow(songId: string): Promise<boolean> {
    const titles = songs.all().map(({ title }) => title);
    const song = await songFromFiles(services, songId, titles);
    if (!song) return false;
    const porch = library.porch.get().pumpkins;
    const hasShow = shows.all().some((show) => show.songId === songId);
    library.transaction(() => {
      songs.put(song);
      if (!hasShow) shows.put(newShow(system.newId(), song, porch ? castOf(porch) : undefined));
    });
    await library.saved();
    return true;
  }

  async function bringBackSongs(task: Task): Promise<number> {
    const names = await files.namesIn(keptPath(SONGS_FOLDER));
    const ids = names.filter((name) => idSchema.safeParse(name).success);
    let newCount = 0;
    task.expect(ids.length);
    for (const id of ids) {
      if (!songs.get(id) && (await addWithNewShow(id))) newCount++;
      const song = songs.get(id);
      if (song) {
        for (const path of songPathsOf(song)) await moveBack(path);
        await files.remove(keptPath(songFolder(id)));
      }
      await task.advance(1);
    }
    return newCount;
  }

  async function remove(): Promise<void> {
    await files.remove(KEPT_FOLDER);
    for (const kept of await database.listKept()) await kept.remove();
  }

  return {
    /** Of its songs and videos. Null if nothing is set aside. */
    async sizeBytes(): Promise<number | null> {
      const bytes = await sizeOfFolder(files, KEPT_FOLDER);
      return bytes > 0 || (await database.listKept()).length > 0 ? bytes : null;
    },

    /** If it is cut off, a second call finishes it. What can't be brought back stays. */
    async bringBack(task: Task): Promise<BroughtBack> {
      let showCount = 0;
      let isNewer = false;
      for (const kept of await database.listKept()) {
        const old = await readOldLibrary(files, kept);
        if (old === 'newer') isNewer = true;
        else if (old !== 'damaged') showCount += await bringBackRecords(old);
      }
      const songCount = await bringBackSongs(task);

      const bytesLeft = await sizeOfFolder(files, KEPT_FOLDER);
      if (bytesLeft === 0 && !isNewer) await remove();
      return { showCount, songCount, bytesLeft, isNewer };
    },

    remove,
  };
}
