import type { Entitlement } from './entitlement';
import { FREE_PLAYBACK_MS } from './limits';
import { createListeners } from '../lib/listeners';
import type { Single } from '../storage/collection';

/** Counts the sound played in one free minute. */
export interface Meter {
  /** Null in the full version, which has no limit. */
  leftMs(): number | null;
  /** True if that used the minute up, and then a new one begins. */
  charge(playedMs: number): boolean;
  subscribe(listener: () => void): () => void;
}

export function createMeter(entitlement: Single<Entitlement>): Meter {
  const listeners = createListeners();
  let leftMs = FREE_PLAYBACK_MS;

  return {
    leftMs: () => (entitlement.get().fullUnlocked ? null : leftMs),
    charge(playedMs) {
      if (entitlement.get().fullUnlocked) return false;
      const usedUp = playedMs >= leftMs;
      leftMs = usedUp ? FREE_PLAYBACK_MS : leftMs - playedMs;
      listeners.notify();
      return usedUp;
    },
    subscribe(listener) {
      const stops = [listeners.subscribe(listener), entitlement.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
