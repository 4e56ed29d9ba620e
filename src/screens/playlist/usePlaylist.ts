import { useApp } from '../../components/app/useApp';
import { useRecords, useSingle } from '../../components/app/useStored';
import { lengthOf, planRound } from '../../playback/night/plan';
import { showsOf } from '../../show/playlist';

/** The playlist, its shows, and how long one round of it takes. */
export function usePlaylist() {
  const { library } = useApp();
  const playlist = useSingle(library.playlist);
  const allShows = useRecords(library.shows);
  const songs = useRecords(library.songs);
  const roundMs = lengthOf(planRound({ playlist, shows: allShows, songs }, 0, 0));
  return { playlist, shows: showsOf(playlist, allShows), allShows, roundMs };
}
