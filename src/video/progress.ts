import { createListeners } from '../lib/listeners';

/** Any sooner, and a guess at the time left would jump about. */
const FIRST_ESTIMATE_MS = 2000;

export interface RenderProgress {
  percent: number;
  /** Null until the pace is known. */
  secondsLeft: number | null;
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
    report(fraction: number) {
      // A new job, or one that is back from the background, is timed afresh.
      if (fraction <= lastFraction) timedFrom = { fraction, atMs: now() };
      lastFraction = fraction;

      const next = { percent: Math.floor(fraction * 100), secondsLeft: secondsLeftAt(fraction) };
      if (next.percent === progress.percent && next.secondsLeft === progress.secondsLeft) return;
      progress = next;
      notify();
    },
    get: () => progress,
    subscribe,
  };
}
