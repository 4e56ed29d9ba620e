import { createUiBreaks } from '../lib/uiBreaks';
import { stopIfCanceled } from '../lib/watch';

/** Each report draws the progress bar again. */
const LEAST_REPORTED_STEP = 0.01;

export type Task = ReturnType<typeof createTask>;

/** Paces long work on the JavaScript thread, and tells how far it is, from 0 to 1. */
export function createTask(signal?: AbortSignal, report?: (done: number) => void) {
  const breaks = createUiBreaks();
  let total = Infinity;
  let count = 0;
  let reported = 0;

  return {
    /** Starts the count, once the amount of work is known. */
    expect(amount: number) {
      total = amount;
      count = 0;
    },

    /** Call it between pieces of work. It lets the UI run, and throws if the user has canceled. */
    async advance(amount = 0): Promise<void> {
      count += amount;
      if (count / total - reported >= LEAST_REPORTED_STEP) {
        reported = count / total;
        report?.(reported);
      }
      if (breaks.isDue()) await breaks.take();
      stopIfCanceled(signal);
    },
  };
}
