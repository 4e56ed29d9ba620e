import { createListeners } from '../lib/listeners';
import type { Single } from '../storage/table';
import type { Entitlement } from '../unlock/entitlement';
import { FREE_PLAYBACK_MS } from '../unlock/limits';

/** The whole playlist shares one free minute, however many shows it holds. */
export const PLAYLIST_MINUTE = 'playlist';
export const KARAOKE_MINUTE = 'karaoke';

/** Time enough to ask a slow server whether the user has paid. */
const NEARLY_USED_UP_MS = FREE_PLAYBACK_MS - 10_000;

/** Counts the sound played in the free version. Each show has a minute of its own, under its id. */
export function createFreeMinutes(entitlement: Single<Entitlement>, onUsedUp: () => void) {
  const { notify, subscribe } = createListeners();
  const nearlyUsedUp = createListeners();
  const usedMs = new Map<string, number>();
  entitlement.subscribe(notify);

  return {
    /** Null in the full version, which has no limit. */
    leftMs: (minuteId: string) =>
      entitlement.get().fullUnlocked ? null : FREE_PLAYBACK_MS - (usedMs.get(minuteId) ?? 0),

    /** True if that used the minute up, and then a new one begins. */
    charge(minuteId: string, playedMs: number): boolean {
      if (entitlement.get().fullUnlocked) return false;
      const beforeMs = usedMs.get(minuteId) ?? 0;
      const totalMs = beforeMs + playedMs;
      const usedUp = totalMs >= FREE_PLAYBACK_MS;
      usedMs.set(minuteId, usedUp ? 0 : totalMs);
      notify();
      if (beforeMs < NEARLY_USED_UP_MS && totalMs >= NEARLY_USED_UP_MS) nearlyUsedUp.notify();
      if (usedUp) onUsedUp();
      return usedUp;
    },

    subscribe,
    onNearlyUsedUp: nearlyUsedUp.subscribe,
  };
}
