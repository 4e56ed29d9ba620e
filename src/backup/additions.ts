import { type Contents, songPathsOf, type WholeShow } from './wholeShow';
import { forEachPaced } from '../lib/uiBreaks';
import { copyName } from '../show/names';
import { EMPTY_PLAYLIST, type Playlist } from '../show/playlist';
import type { Show } from '../show/show';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { photoPath } from '../storage/paths';

/** The part of some contents that a library lacks. */
export interface Additions extends Contents {
  /** Songs that the library lacks although it has their shows. */
  lostSongs: Song[];
  /** Each file that belongs to them: its path in the contents, by its path in the library. */
  paths: Map<string, string>;
}

const UUID_LAST_GROUP = 12;

/** Always the same for one version of a show, so that no version is added twice. */
function versionIdOf({ id, updatedAt }: Show): string {
  const version = updatedAt.toString(16).padStart(UUID_LAST_GROUP, '0').slice(-UUID_LAST_GROUP);
  return id.slice(0, -UUID_LAST_GROUP) + version;
}

/** Another version of a show that is here goes in beside it: an earlier one, too, may hold edits. */
function showToAdd({ shows }: Library, show: Show): Show | null {
  const own = shows.get(show.id);
  if (shows.get(versionIdOf(show))) return null;
  const arriving = { ...show, updatedAtInBackup: show.updatedAt };
  if (!own) return arriving;
  if ([own.updatedAt, own.updatedAtInBackup].includes(show.updatedAt)) return null;
  const names = shows.all().map(({ name }) => name);
  const name = names.includes(show.name) ? copyName(show.name, names) : show.name;
  return { ...arriving, id: versionIdOf(show), name, createdAt: Date.now() };
}

/** An untouched playlist gives way. Any other keeps its options, and gains the new shows at its end. */
function playlistToAdd(own: Playlist, theirs: Playlist, added: WholeShow[]): Playlist | null {
  const isUntouched = (playlist: Playlist) =>
    JSON.stringify(playlist) === JSON.stringify(EMPTY_PLAYLIST);
  if (isUntouched(own)) return isUntouched(theirs) ? null : theirs;
  const addedIds = new Set(added.map(({ show }) => show.id));
  const newIds = theirs.showIds.filter((id) => addedIds.has(id) && !own.showIds.includes(id));
  return newIds.length > 0 ? { ...own, showIds: [...own.showIds, ...newIds] } : null;
}

export function planAdditions(library: Library, contents: Contents): Additions {
  const usedSongIds = new Set(library.shows.all().map(({ songId }) => songId));
  const shows: WholeShow[] = [];
  const lostSongs: Song[] = [];
  const paths = new Map<string, string>();

  for (const whole of contents.shows) {
    const show = showToAdd(library, whole.show);
    if (show) shows.push({ ...whole, show });
    if (show && whole.videoChoices) paths.set(photoPath(show.id), photoPath(whole.show.id));

    const { song } = whole;
    if (!song || !(show || usedSongIds.has(song.id))) continue;
    const ownSong = library.songs.get(song.id);
    if (!show && !ownSong) lostSongs.push(song);
    for (const path of songPathsOf(ownSong ?? song)) paths.set(path, path);
  }

  const porch = library.porch.get().pumpkins ? null : contents.porch;
  const playlist =
    contents.playlist && playlistToAdd(library.playlist.get(), contents.playlist, shows);
  return { shows, lostSongs, paths, porch, playlist };
}

/** Each show is saved whole or not at all. If the app is killed, a second try adds the rest. */
export async function addRecords(library: Library, additions: Additions): Promise<void> {
  const { porch, playlist } = additions;
  library.transaction(() => {
    if (porch) library.porch.update({ pumpkins: porch });
    if (playlist) library.playlist.update(playlist);
    for (const song of additions.lostSongs) library.songs.put(song);
  });
  await forEachPaced(additions.shows, ({ show, song, direction, videoChoices }) => {
    library.transaction(() => {
      if (song && !library.songs.get(song.id)) library.songs.put(song);
      library.shows.put(show);
      if (direction) library.directions.put({ ...direction, id: show.id });
      if (videoChoices) library.videoChoices.put({ ...videoChoices, id: show.id });
    });
  });
}
