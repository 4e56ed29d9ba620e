import type { z } from 'zod';

import { orderAnswer, restoreAnswer } from './protocol';
import type { PurchaseService } from '../services/purchases';

/** Long enough for one bar of signal on a porch, and about as long as anyone watches a spinner. */
const TIMEOUT_MS = 15_000;

/** The only code in the app that reaches the network. */
export function createPurchaseClient(serverUrl: string, timeoutMs = TIMEOUT_MS): PurchaseService {
  function post<Answer extends { status: string }>(
    path: string,
    request: object,
    schema: z.ZodType<Answer>,
  ): Promise<Answer> {
    return withTimeout(timeoutMs, async (signal) => {
      const response = await fetch(serverUrl.replace(/\/$/, '') + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        credentials: 'omit',
        // A redirect could lead the purchase id off HTTPS, or to another host.
        redirect: 'error',
        signal,
      });
      const answer = schema.parse(await response.json());
      if (response.status !== (answer.status === 'unknown' ? 404 : 200)) {
        throw new Error(`The purchase server answered ${response.status}`);
      }
      return answer;
    });
  }

  return {
    async buy(order) {
      const answer = await post('/orders', order, orderAnswer);
      if (answer.status === 'paid') return { status: 'paid', id: answer.purchaseId };
      if (answer.status === 'declined') return answer;
      const { status, ...payment } = answer;
      return { status, payment };
    },

    async restore(purchaseId) {
      const answer = await post('/restore', { purchaseId }, restoreAnswer);
      return answer.status === 'paid' ? { status: 'paid', id: answer.purchaseId } : answer;
    },
  };
}

/** Aborting is not enough: on Android, Expo's fetch never settles a body that was cut short. */
function withTimeout<Result>(
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error('The purchase server took too long'));
      controller.abort();
    }, ms);
    work(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
