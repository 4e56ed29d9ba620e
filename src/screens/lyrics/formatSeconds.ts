import { formatTime } from '../../lib/formatTime';

export function formatSeconds(ms: number): string {
  return `${Math.round(ms / 100) / 10} s`;
}

/** To a tenth of a second: "1:02.3". */
export function formatStart(ms: number): string {
  return `${formatTime(ms)}.${Math.floor(ms / 100) % 10}`;
}
