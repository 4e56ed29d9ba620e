import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

export type Chore = (stopping: AbortSignal) => Promise<void>;

const REST_MS = 1_000;

/** Does a chore again and again. The returned function stops it, and waits for the run under way. */
export function repeat(chore: Chore, log: FastifyBaseLogger): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function run() {
    while (!signal.aborted) {
      await chore(signal).catch((err: unknown) => log.error({ err }, 'Background work failed'));
      // It rejects only to cut the rest short.
      await sleep(REST_MS, undefined, { signal }).catch(() => {});
    }
  }

  const finished = run();
  return () => {
    controller.abort();
    return finished;
  };
}
