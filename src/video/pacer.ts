import type { System } from '../services/system';

/** A phone draws and writes on the JavaScript thread, which must get back to taps this often. */
const LONGEST_BUSY_MS = 80;

/** Called between pieces of work. It throws if the work should stop. */
export type Checkpoint = () => Promise<void>;

export interface Pacer {
  /** Stops canceled work. */
  checkpoint: Checkpoint;
  /**
   * Runs a step that needs the GPU or a codec, which a phone takes away in the background.
   * If the app goes there, the step starts over when the app comes back.
   */
  inForeground(step: (checkpoint: Checkpoint) => Promise<void>): Promise<void>;
}

export type Foreground = ReturnType<typeof watchForeground>;

/** Follows the app in and out of the foreground, for as long as the app lives. */
export function watchForeground(system: Pick<System, 'onForegroundChange'>) {
  let inForeground = true;
  let departures = 0;
  const waiting: (() => void)[] = [];

  system.onForegroundChange((isBack) => {
    inForeground = isBack;
    if (isBack) waiting.splice(0).forEach((resume) => resume());
    else departures += 1;
  });

  return {
    /** Waits for the foreground. The visit ends when the app next leaves it. */
    async visit() {
      while (!inForeground) await new Promise<void>((resume) => waiting.push(resume));
      const departuresBefore = departures;
      return { hasEnded: () => departures > departuresBefore };
    },
  };
}

export function createPacer(foreground: Foreground, signal: AbortSignal): Pacer {
  let restedAt = performance.now();

  async function checkpoint() {
    if (performance.now() - restedAt > LONGEST_BUSY_MS) {
      await new Promise((resume) => setTimeout(resume, 0));
      restedAt = performance.now();
    }
    if (signal.aborted) throw new Error('The video was canceled');
  }

  async function inForeground(step: (checkpoint: Checkpoint) => Promise<void>): Promise<void> {
    const visit = await foreground.visit();
    try {
      await step(async () => {
        await checkpoint();
        if (visit.hasEnded()) throw new Error('The app went to the background');
      });
    } catch (error) {
      if (signal.aborted || !visit.hasEnded()) throw error;
    }
    if (visit.hasEnded()) await inForeground(step);
  }

  return { checkpoint, inForeground };
}
