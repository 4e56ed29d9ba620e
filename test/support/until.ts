import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Tries an expectation again and again until it holds. */
export async function until(expectation) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await expectation();
    } catch {
      await sleep(50);
    }
  }
  return expectation();
}
