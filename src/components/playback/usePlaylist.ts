import { showsOf } from '../../show/playlist';
import { useApp } from '../app/useApp';
import { useRecords, useSingle } from '../app/useStored';

/** The playlist, its shows, and the shows that could be added. */
export function usePlaylist() {
  const { library } = useApp();
  const playlist = useSingle(library.playlist);
  const allShows = useRecords(library.shows);
  const shows = showsOf(playlist, allShows);
  return { playlist, shows, others: allShows.filter((show) => !shows.includes(show)) };
}
