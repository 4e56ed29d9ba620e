import type { Show } from './show';
import type { Song } from './song';

/** Without case, accents or apostrophes, which people leave out or type another way. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** The shows that have every word of `search` in their name, or their song's title or artist. */
export function searchShows(
  shows: readonly Show[],
  songOf: (songId: string) => Song | undefined,
  search: string,
): readonly Show[] {
  const words = plain(search).match(/\S+/g);
  if (!words) return shows;
  return shows.filter(({ name, songId }) => {
    const song = songOf(songId);
    const text = plain([name, song?.title, song?.artist].join(' '));
    return words.every((word) => text.includes(word));
  });
}
