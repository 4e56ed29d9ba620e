import { createListeners } from '../../lib/listeners';
import type { Lyrics } from '../../show/direction';
import type { Show } from '../../show/show';
import type { Library } from '../../storage/library';
import type { MidiBacking } from '../backing';

export type PartySong =
  | { kind: 'show'; show: Show }
  | { kind: 'midi'; title: string; backing: MidiBacking; addedLyrics?: Lyrics };

/** One song can be queued twice, so each place has an id of its own. */
export type QueuedSong = PartySong & { id: string };

export const titleOfSong = (song: PartySong) =>
  song.kind === 'show' ? song.show.name : song.title;

/** The party's songs in order. The first is the one being sung. */
export function createSongQueue({ shows }: Pick<Library, 'shows'>, newId: () => string) {
  const { notify, subscribe } = createListeners();
  let songs: readonly QueuedSong[] = [];

  function set(next: readonly QueuedSong[]) {
    songs = next;
    notify();
  }

  function asInLibrary(song: QueuedSong): QueuedSong[] {
    if (song.kind === 'midi') return [song];
    const show = shows.get(song.show.id);
    if (!show) return [];
    // With another song in it, a show is a new entry, whose backing has yet to be made.
    return [{ ...song, show, id: show.songId === song.show.songId ? song.id : newId() }];
  }
  shows.subscribe(() => set(songs.flatMap(asInLibrary)));

  return {
    get: () => songs,
    subscribe,
    add: (song: PartySong) => set([...songs, { ...song, id: newId() }]),
    remove: (id: string) => set(songs.filter((song) => song.id !== id)),

    putFirst(show: Show) {
      const waiting = songs.find((song) => song.kind === 'show' && song.show.id === show.id);
      const first = waiting ?? { kind: 'show', show, id: newId() };
      set([first, ...songs.filter((song) => song !== first)]);
    },

    moveUp(id: string) {
      const index = songs.findIndex((song) => song.id === id);
      const [above, moved] = [songs[index - 1], songs[index]];
      if (!above || !moved) return;
      set([...songs.slice(0, index - 1), moved, above, ...songs.slice(index + 1)]);
    },

    addLyrics(id: string, addedLyrics: Lyrics) {
      set(songs.map((song) => (song.id === id ? { ...song, addedLyrics } : song)));
    },
  };
}
