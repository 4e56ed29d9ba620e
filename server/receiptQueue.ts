import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { hidePurchaseIds } from './logging';
import type { StuckReceipt, StuckReceipts } from './operator/answers';
import type { Receipt, SendReceipt } from './receiptMail';
import type { Settings } from './settings';

/** How long a receipt is left to the server that took it. If that one dies, another takes over. */
const CLAIM_SECONDS = 300;

const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 6 * 60 * 60;

/** About ten days of trying. */
const MAX_ATTEMPTS = 50;

interface Claim extends Receipt {
  orderNumber: string;
  attempts: number;
}

async function claimDueReceipt(pool: Pool): Promise<Claim | undefined> {
  const { rows } = await pool.query<Claim>(
    `UPDATE unsent_receipts SET attempts = attempts + 1, due_at = now() + make_interval(secs => $1)
     FROM orders
     WHERE orders.number = order_number AND order_number = (
       SELECT order_number FROM unsent_receipts WHERE due_at <= now() AND attempts < $2
       ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING order_number AS "orderNumber", attempts, email, reference, price,
       purchase_id AS "purchaseId"`,
    [CLAIM_SECONDS, MAX_ATTEMPTS],
  );
  return rows[0];
}

async function postpone(pool: Pool, { orderNumber, attempts }: Claim, err: unknown): Promise<void> {
  const seconds = Math.min(FIRST_RETRY_SECONDS * 2 ** (attempts - 1), LONGEST_RETRY_SECONDS);
  await pool.query(
    `UPDATE unsent_receipts SET due_at = now() + make_interval(secs => $2), error = $3
     WHERE order_number = $1`,
    [orderNumber, seconds, hidePurchaseIds(String(err))],
  );
}

export async function sendDueReceipts(
  pool: Pool,
  send: SendReceipt,
  log: FastifyBaseLogger,
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted) {
    const claim = await claimDueReceipt(pool);
    if (!claim) return;

    const { orderNumber, reference, attempts } = claim;
    try {
      await send(claim);
      await pool.query('DELETE FROM unsent_receipts WHERE order_number = $1', [orderNumber]);
      log.info({ reference }, 'Receipt sent');
    } catch (err) {
      await postpone(pool, claim, err);
      log.warn({ err, reference, attemptsLeft: MAX_ATTEMPTS - attempts }, 'Receipt not sent');
    }
  }
}

/** Those whose latest attempt failed, or all that wait if there is no mail server. */
export async function listStuckReceipts(
  pool: Pool,
  { SMTP_URL }: Settings,
): Promise<StuckReceipts> {
  const { rows } = await pool.query<StuckReceipt & { total: number }>(
    `SELECT reference, email, coalesce($1, error) AS error, count(*) OVER ()::int AS total
     FROM unsent_receipts JOIN orders ON number = order_number
     WHERE coalesce($1, error) IS NOT NULL
     ORDER BY number DESC LIMIT 100`,
    [SMTP_URL ? null : 'SMTP_URL is not set.'],
  );
  return {
    receipts: rows.map(({ reference, email, error }) => ({ reference, email, error })),
    total: rows[0]?.total ?? 0,
  };
}

/** Returns how many there were. */
export async function retryFailedReceipts(pool: Pool): Promise<number> {
  const { rowCount } = await pool.query(
    'UPDATE unsent_receipts SET attempts = 0, due_at = now() WHERE error IS NOT NULL',
  );
  return rowCount ?? 0;
}
