import type { Foreground } from './foreground';
import { createUiBreaks } from '../lib/uiBreaks';
import { stopIfCanceled } from '../lib/watch';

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

export function createPacer(foreground: Foreground, signal: AbortSignal): Pacer {
  const breaks = createUiBreaks(LONGEST_BUSY_MS);

  async function checkpoint() {
    if (breaks.isDue()) await breaks.take();
    stopIfCanceled(signal);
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
