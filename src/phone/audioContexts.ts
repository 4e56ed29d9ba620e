import type { AudioContext } from 'react-native-audio-api';

import { oneAtATime } from '../services/oneAtATime';

/** A context refuses any rate outside these. */
const MIN_RATE = 8000;
const MAX_RATE = 96_000;

interface Device {
  claimSession(): Promise<void>;
  createContext(sampleRate: number): AudioContext;
}

interface Slot {
  context?: AudioContext;
  borrowers: number;
}

/**
 * Lends running contexts, and suspends those that nobody holds. Sources don't resample, so a
 * context runs at its song's rate and the system converts. Each context starts a JavaScript
 * runtime of its own, so one per rate is kept for good.
 */
export function createContextPool({ claimSession, createContext }: Device) {
  const slots = new Map<number, Slot>();
  // Resuming and suspending run on a thread pool, where one could overtake the other.
  const inTurn = oneAtATime();

  async function start(slot: Slot, rate: number) {
    await claimSession();
    const context = (slot.context ??= createContext(rate));
    try {
      await context.resume();
      return context;
    } catch (error) {
      // On Android, a context that has lost its stream never opens another.
      slot.context = undefined;
      await context.close();
      throw error;
    }
  }

  return async function borrowContext(songRate: number) {
    const rate = contextRateFor(songRate);
    const slot = slots.get(rate) ?? { borrowers: 0 };
    slots.set(rate, slot);

    function giveBack() {
      slot.borrowers--;
      // After a seek it has been borrowed again by now, and the speaker keeps running.
      void inTurn(async () => {
        if (slot.borrowers === 0) await slot.context?.suspend();
      });
    }

    slot.borrowers++;
    try {
      return { context: await inTurn(() => start(slot, rate)), giveBack };
    } catch (error) {
      giveBack();
      throw error;
    }
  };
}

/** Whole octaves away from the song's rate, so that a source's speed makes up for it exactly. */
function contextRateFor(songRate: number): number {
  if (songRate > MAX_RATE) return contextRateFor(songRate / 2);
  return songRate < MIN_RATE ? contextRateFor(songRate * 2) : songRate;
}
