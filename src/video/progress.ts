import { createListeners } from '../lib/listeners';

/** Any sooner, and a guess at the time left would jump about. */
const FIRST_ESTIMATE_MS = 2000;

export interface RenderProgress {
  percent: number;
  /** Null until the pace is known. */
  secondsLeft: number | null;
  /** The frame at this percent, as a JPEG. */
  jpeg?: Uint8Array;
}

/** How far the running job has come. It changes too often to be stored with the job. */
export function createProgress(now = () => performance.now()) {
  const { notify, subscribe } = createListeners();
  let progress: RenderProgress = { percent: 0, secondsLeft: null };
  let lastFraction = Infinity;
  let timedFrom = { fraction: 0, atMs: 0 };

  function secondsLeftAt(fraction: number): number | null {
    const elapsedMs = now() - timedFrom.atMs;
    if (elapsedMs < FIRST_ESTIMATE_MS) return null;
    return Math.round(((elapsedMs / 1000) * (1 - fraction)) / (fraction - timedFrom.fraction));
  }

  return {
    /** For a new job, whose first report may be far along if it was resumed. */
    reset() {
      lastFraction = Infinity;
      progress = { percent: 0, secondsLeft: null };
      notify();
    },

    report(fraction: number, jpeg?: Uint8Array) {
      // A new job, or one that is back from the background, is timed afresh.
      if (fraction <= lastFraction) timedFrom = { fraction, atMs: now() };
      lastFraction = fraction;

      const next = { percent: Math.floor(fraction * 100), secondsLeft: secondsLeftAt(fraction) };
      const keepsFrame = next.percent === progress.percent && progress.jpeg;
      if (keepsFrame && next.secondsLeft === progress.secondsLeft) return;
      progress = { ...next, jpeg: keepsFrame ? progress.jpeg : (jpeg ?? progress.jpeg) };
      notify();
    },
    get: () => progress,
    subscribe,
  };
}
