import type { OrderList, OrderSummary, StatementReport, StuckReceipts } from '../answers';

const TIMEOUT_MS = 60_000;

const PROBLEMS: Record<number, string> = {
  401: "That isn't the operator token.",
  413: 'That is over 1 MB. Paste it in parts.',
};

export type Api = ReturnType<typeof createApi>;

export function createApi(token: string) {
  /** With a body, it is a POST. */
  async function call<Answer>(path: string, body?: object): Promise<Answer> {
    const unreachable = () => Promise.reject(new Error("Couldn't reach the server. Try again."));
    const response = await fetch(`/operator${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(unreachable);
    const answer = await response.json().catch(unreachable);
    if (!response.ok) throw new Error(PROBLEMS[response.status] ?? answer.error);
    return answer;
  }

  return {
    list: (query: Record<string, string>) =>
      call<OrderList>(`/orders?${new URLSearchParams(query)}`),
    find: (reference: string) => call<{ purchaseId: string }>(`/orders/${reference}`),
    confirm: (reference: string) => call<OrderSummary>(`/orders/${reference}/confirm`, {}),
    decline: (reference: string, message?: string) =>
      call<OrderSummary>(`/orders/${reference}/decline`, { message }),
    matchStatement: (text: string) => call<StatementReport>('/statement', { text }),
    stuckReceipts: () => call<StuckReceipts>('/receipts'),
    retryReceipts: () => call<{ retried: number }>('/receipts/retry', {}),
  };
}
