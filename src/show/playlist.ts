import { z } from 'zod';

import type { Show } from './show';

/** Time to finish a bow and nod off, so that no song cuts into the last one's ending. */
export const SHORTEST_PAUSE_SECONDS = 2;
export const SHORTEST_PAUSE_MS = SHORTEST_PAUSE_SECONDS * 1000;

export const playlistRecord = z.object({
  /** In playing order, and one may come twice. A show that has since been deleted is passed over. */
  showIds: z.array(z.string()),
  shuffle: z.boolean().default(false),
  loop: z.boolean(),
  pauseSeconds: z.number(),
  betweenSongs: z.enum(['jokes', 'idle', 'dark']),
  greetingShowId: z.string().nullable().default(null),
  songsPerGreeting: z.int().min(1).default(3),
  /** Minutes after local midnight. Null starts at once. */
  startMinute: z.number().nullable().default(null),
  /** Null plays on. */
  stopMinute: z.number().nullable(),
  waitForVisitors: z.boolean().default(false),
});
export type Playlist = z.infer<typeof playlistRecord>;

export const EMPTY_PLAYLIST = playlistRecord.parse({
  showIds: [],
  loop: true,
  pauseSeconds: 10,
  betweenSongs: 'jokes',
  stopMinute: null,
});

export function showsOf(playlist: Pick<Playlist, 'showIds'>, allShows: readonly Show[]): Show[] {
  return playlist.showIds.flatMap((id) => allShows.find((show) => show.id === id) ?? []);
}
