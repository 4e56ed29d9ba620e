import { formatTimeOfDay } from '../../lib/formatTimeOfDay';
import type { Playlist } from '../../show/playlist';

/** The one thing about the night that would most surprise someone who had forgotten it. */
export function describeOptions({ startMinute, stopMinute, waitForVisitors, loop }: Playlist) {
  const start = startMinute !== null && formatTimeOfDay(startMinute);
  const stop = stopMinute !== null && formatTimeOfDay(stopMinute);
  if (start && stop) return `${start} to ${stop}`;
  if (start) return `From ${start}`;
  if (stop) return `Until ${stop}`;
  if (waitForVisitors) return 'Waits for visitors';
  return loop ? 'Loops all night' : 'Plays once';
}
