import { createUiBreaks } from '../../lib/uiBreaks';
import { stopIfCanceled, type Watch } from '../../lib/watch';

/** A long computation. It yields wherever it can rest, with the share of it that is done. */
export type Work<Result> = Generator<number, Result>;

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
  const breaks = createUiBreaks();
  for (;;) {
    await breaks.take();
    stopIfCanceled(signal);
    let step = work.next();
    while (!step.done && !breaks.isDue()) step = work.next();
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
