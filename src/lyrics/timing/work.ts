/** A long computation. It yields wherever it can rest, with the share of it that is done. */
export type Work<Result> = Generator<number, Result>;

export interface Watch {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const LONGEST_BUSY_MS = 20;

/** For work that is known to be short. */
export function runNow<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** Leaves the JavaScript thread time for taps, and throws once the signal is aborted. */
export async function runInSlices<Result>(
  work: Work<Result>,
  { signal, onProgress }: Watch,
): Promise<Result> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume, 0));
    if (signal?.aborted) throw new Error('Timing the words was canceled');
    const restAt = performance.now() + LONGEST_BUSY_MS;
    let step = work.next();
    while (!step.done && performance.now() < restAt) step = work.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}

/** Does some work as the part of a larger one between these two shares of it. */
export function* asPart<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  let step = work.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = work.next();
  }
  return step.value;
}
