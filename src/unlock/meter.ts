import type { Single } from '../library/collection';
import type { Entitlement } from '../library/records/entitlement';
import { createListeners } from '../services/listeners';
import { FREE_PLAYBACK_MS } from './limits';

/** Counts the sound played in one free minute. */
export interface Meter {
  /** Zero at the limit, and null in the full version, which has none. */
  leftMs(): number | null;
  spend(ms: number): void;
  /** Begins a new minute. */
  renew(): void;
  subscribe(listener: () => void): () => void;
}

export function createMeter(entitlement: Single<Entitlement>): Meter {
  const listeners = createListeners();
  let leftMs = FREE_PLAYBACK_MS;

  function setLeft(ms: number) {
    leftMs = ms;
    listeners.notify();
  }

  return {
    leftMs: () => (entitlement.get().fullUnlocked ? null : leftMs),
    spend(ms) {
      if (ms > 0) setLeft(Math.max(0, leftMs - ms));
    },
    renew: () => setLeft(FREE_PLAYBACK_MS),
    subscribe(listener) {
      const stops = [listeners.subscribe(listener), entitlement.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
