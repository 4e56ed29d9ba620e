import type { Playlist } from '../../show/porch';
import { useApp } from '../app/useApp';
import { useRecords, useSingle } from '../app/useStored';

/** The whole playlist shares one free minute, however many shows it holds. */
export const PLAYLIST_METER = 'playlist';

/** The playlist, and those of its shows that still exist. */
export function usePlaylist() {
  const { library } = useApp();
  const { playlist } = useSingle(library.porch);
  const allShows = useRecords(library.shows);
  const shows = playlist.showIds.flatMap((id) => allShows.find((show) => show.id === id) ?? []);

  function update(changes: Partial<Playlist>) {
    library.porch.update({ playlist: { ...playlist, ...changes } });
  }

  return { playlist, shows, others: allShows.filter((show) => !shows.includes(show)), update };
}
