import type { Playlist } from '../../show/playlist';

/** A time of day that passed longer ago than this means the coming one. */
const JUST_GONE_BY_MS = 6 * 3_600_000;

/** When the phone's clock next reads this many minutes after midnight. */
function nextTimeOfDay(minute: number, afterMs: number): number {
  const after = new Date(afterMs);
  const onDay = (day: number) => new Date(after.getFullYear(), after.getMonth(), day, 0, minute);
  const today = onDay(after.getDate()).getTime();
  return today > afterMs ? today : onDay(after.getDate() + 1).getTime();
}

/** When a night that is set going at `nowMs` starts and stops. Either time may have gone by. */
export function scheduleOf(
  { startMinute, stopMinute }: Pick<Playlist, 'startMinute' | 'stopMinute'>,
  nowMs: number,
): { startAtMs: number; stopAtMs: number } {
  const tonight = (minute: number) => nextTimeOfDay(minute, nowMs - JUST_GONE_BY_MS);
  if (startMinute === null || stopMinute === null) {
    return {
      startAtMs: startMinute === null ? nowMs : tonight(startMinute),
      stopAtMs: stopMinute === null ? Infinity : tonight(stopMinute),
    };
  }

  const startAtMs = nextTimeOfDay(startMinute, nowMs);
  const stopAtMs = nextTimeOfDay(stopMinute, nowMs);
  const isUnderWay = stopAtMs <= startAtMs;
  if (isUnderWay) return { startAtMs: nowMs, stopAtMs };

  const sinceStopMs = nowMs - tonight(stopMinute);
  const hasJustStopped = sinceStopMs >= 0 && sinceStopMs < startAtMs - nowMs;
  if (hasJustStopped) return { startAtMs: nowMs, stopAtMs: tonight(stopMinute) };
  return { startAtMs, stopAtMs };
}
