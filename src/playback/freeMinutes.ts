import { createListeners } from '../lib/listeners';
import type { Single } from '../storage/table';
import type { Entitlement } from '../unlock/entitlement';
import { FREE_PLAYBACK_MS } from '../unlock/limits';

/** The whole playlist shares one free minute, however many shows it holds. */
export const PLAYLIST_MINUTE = 'playlist';
export const KARAOKE_MINUTE = 'karaoke';

/** Counts the sound played in the free version. Each show has a minute of its own, under its id. */
export function createFreeMinutes(entitlement: Single<Entitlement>, onUsedUp: () => void) {
  const { notify, subscribe } = createListeners();
  const usedMs = new Map<string, number>();
  entitlement.subscribe(notify);

  return {
    /** Null in the full version, which has no limit. */
    leftMs: (minuteId: string) =>
      entitlement.get().fullUnlocked ? null : FREE_PLAYBACK_MS - (usedMs.get(minuteId) ?? 0),

    /** True if that used the minute up, and then a new one begins. */
    charge(minuteId: string, playedMs: number): boolean {
      if (entitlement.get().fullUnlocked) return false;
      const totalMs = (usedMs.get(minuteId) ?? 0) + playedMs;
      const usedUp = totalMs >= FREE_PLAYBACK_MS;
      usedMs.set(minuteId, usedUp ? 0 : totalMs);
      notify();
      if (usedUp) onUsedUp();
      return usedUp;
    },

    subscribe,
  };
}
