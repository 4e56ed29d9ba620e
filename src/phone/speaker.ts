import type { AudioContext } from 'react-native-audio-api';

import { openStream } from './audioStream';
import { oneAtATime } from '../lib/oneAtATime';
import type { Audio } from '../services/audio';

/** A context refuses any rate outside these. */
const MIN_RATE = 8000;
const MAX_RATE = 96_000;

/** An idle context runs on this long: through a seek, and until a slow speaker has played all. */
export const LINGER_MS = 5000;

interface Device {
  claimSession(): Promise<void>;
  createContext(sampleRate: number): AudioContext;
}

interface Slot {
  context?: AudioContext;
  streams: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/**
 * Sources don't resample, so a song plays on a context of its own rate and the system converts.
 * Each context starts several threads, so one per rate is kept, and suspended while unused.
 */
export function createSpeaker({ claimSession, createContext }: Device): Audio['open'] {
  const slots = new Map<number, Slot>();
  // Resuming and suspending run on a thread pool, where one could overtake the other.
  const inTurn = oneAtATime();

  async function start(slot: Slot, rate: number) {
    await claimSession();
    // On Android, a context that has lost its stream never opens another.
    return resume(slot, rate).catch(() => resume(slot, rate));
  }

  /** A context that won't resume is dropped. */
  async function resume(slot: Slot, rate: number) {
    const context = (slot.context ??= createContext(rate));
    try {
      await context.resume();
      return context;
    } catch (error) {
      slot.context = undefined;
      await context.close();
      throw error;
    }
  }

  return async (format, onProgress) => {
    const rate = contextRateFor(format.sampleRate);
    const slot = slots.get(rate) ?? { streams: 0 };
    slots.set(rate, slot);

    function release() {
      slot.streams--;
      clearTimeout(slot.idleTimer);
      slot.idleTimer = setTimeout(() => void inTurn(suspendIfIdle), LINGER_MS);
    }

    async function suspendIfIdle() {
      if (slot.streams === 0) await slot.context?.suspend();
    }

    slot.streams++;
    try {
      const stream = openStream(await inTurn(() => start(slot, rate)), format, onProgress);
      return {
        append: stream.append,
        close() {
          stream.close();
          release();
        },
      };
    } catch (error) {
      release();
      throw error;
    }
  };
}

/** Whole octaves away from the song's rate, so that a source's speed makes up for it exactly. */
function contextRateFor(songRate: number): number {
  if (songRate > MAX_RATE) return contextRateFor(songRate / 2);
  return songRate < MIN_RATE ? contextRateFor(songRate * 2) : songRate;
}
