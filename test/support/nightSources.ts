import { EMPTY_PLAYLIST } from '../../src/show/playlist';

export const SONG_MS = 10_000;

/** A playlist of ten-second shows, each named as its id. `details` adds to a show and its song. */
export function nightSources(showIds, playlist = {}, details = {}) {
  const ids = [...new Set([...showIds, 'hello'])];
  return {
    playlist: { ...EMPTY_PLAYLIST, betweenSongs: 'idle', pauseSeconds: 5, showIds, ...playlist },
    shows: ids.map((id) => ({ id, name: id, songId: id, range: null, ...details[id] })),
    songs: ids.map((id) => ({ id, durationMs: SONG_MS, loudnessLufs: -12, ...details[id] })),
  };
}
