import type { Playlist } from './playlist';
import type { Library } from '../storage/library';

/** A place counts from 0, among the playlist's shows that still exist. */
export function createPlaylistEdits({ playlist, shows }: Library) {
  const listedIds = () => playlist.get().showIds.filter((id) => shows.get(id));

  return {
    add: (showIds: string[]) => playlist.update({ showIds: [...listedIds(), ...showIds] }),

    remove(place: number) {
      playlist.update({ showIds: listedIds().filter((_, each) => each !== place) });
    },

    move(fromPlace: number, toPlace: number) {
      const showIds = listedIds();
      const moved = showIds.splice(fromPlace, 1);
      showIds.splice(Math.max(0, toPlace), 0, ...moved);
      playlist.update({ showIds });
    },

    changeOptions: (changes: Partial<Omit<Playlist, 'showIds'>>) => playlist.update(changes),
  };
}
