import { z } from 'zod';

import { layoutRecord } from './layout';
import type { Show } from './show';

const playlistRecord = z.object({
  /** In playing order. A show that has since been deleted is passed over. */
  showIds: z.array(z.string()),
  loop: z.boolean(),
  pauseSeconds: z.number(),
  betweenSongs: z.enum(['idle', 'dark']),
  /** Minutes after local midnight. Null plays on. */
  stopMinute: z.number().nullable(),
});
export type Playlist = z.infer<typeof playlistRecord>;

/** What belongs to the porch and not to any one show. */
export const porchRecord = z.object({
  layout: layoutRecord.nullable(),
  playlist: playlistRecord,
});
type Porch = z.infer<typeof porchRecord>;

export const EMPTY_PORCH: Porch = {
  layout: null,
  playlist: { showIds: [], loop: true, pauseSeconds: 10, betweenSongs: 'idle', stopMinute: null },
};

export function showsOf(playlist: Playlist, allShows: readonly Show[]): Show[] {
  return playlist.showIds.flatMap((id) => allShows.find((show) => show.id === id) ?? []);
}
