import type { z } from 'zod';

import { isPurchaseId, tidyCode } from './codes';
import {
  type Answer,
  httpCodeOf,
  offerAnswer,
  orderAnswer,
  resendAnswer,
  restoreAnswer,
} from './protocol';
import type { PurchaseService } from '../services/purchases';

/** Long enough for one bar of signal on a porch, and about as long as anyone watches a spinner. */
const TIMEOUT_MS = 15_000;

/** The only code in the app that reaches the network. */
export function createPurchaseClient(serverUrl: string, timeoutMs = TIMEOUT_MS): PurchaseService {
  /** With a request to send, it is a POST. */
  function call<Expected extends Answer>(
    path: string,
    schema: z.ZodType<Expected>,
    request?: object,
  ): Promise<Expected> {
    return withTimeout(timeoutMs, async (signal) => {
      const response = await fetch(serverUrl.replace(/\/$/, '') + path, {
        ...(request && {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(request),
        }),
        credentials: 'omit',
        // A redirect could lead the purchase id off HTTPS, or to another host.
        redirect: 'error',
        signal,
      });
      const answer = schema.parse(await response.json());
      if (response.status !== httpCodeOf(answer)) {
        throw new Error(`The purchase server answered ${response.status}`);
      }
      return answer;
    });
  }

  return {
    offer: () => call('/offer', offerAnswer),

    async buy(order) {
      const answer = await call('/orders', orderAnswer, order);
      if (answer.status === 'paid') return { status: 'paid', id: answer.purchaseId };
      if (answer.status !== 'pending') return answer;
      const { status, ...payment } = answer;
      return { status, payment };
    },

    async restore(typed) {
      const purchaseId = tidyCode(typed);
      // Whatever else was on the clipboard stays on the phone.
      if (!isPurchaseId(purchaseId)) return { status: 'unknown' };
      const answer = await call('/restore', restoreAnswer, { purchaseId });
      return answer.status === 'paid' ? { status: 'paid', id: answer.purchaseId } : answer;
    },

    resendReceipt: (email) => call('/resend', resendAnswer, { email }),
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
