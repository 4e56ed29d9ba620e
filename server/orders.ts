import assert from 'node:assert';

import type { Pool } from 'pg';

import { randomCode } from './randomCode';
import { PURCHASE_ID_LENGTH, REFERENCE_LENGTH } from '../src/unlock/codes';
import type { OrderRequest } from '../src/unlock/protocol';

export type Order = {
  reference: string;
  email: string | null;
  price: string | null;
  openedAt: Date;
  settledAt: Date | null;
} & (
  | { status: 'pending' }
  | { status: 'paid'; purchaseId: string }
  | { status: 'declined'; message: string }
);

interface Page {
  status?: Order['status'];
  /** The reference of the last order on the page before. */
  after?: string;
  limit: number;
}

const COLUMNS = `reference, email, price, status, opened_at AS "openedAt",
  settled_at AS "settledAt", purchase_id AS "purchaseId", decline_message AS message`;

export type Orders = ReturnType<typeof createOrders>;

/** Each change is one statement, so any number of servers can work on the same orders. */
export function createOrders(pool: Pool) {
  return {
    async openOrFind({ requestId, email }: OrderRequest, price?: string): Promise<Order> {
      const { rows } = await pool.query<Order>(
        `INSERT INTO orders (request_id, reference, email, price) VALUES ($1, $2, $3, $4)
         ON CONFLICT (request_id) DO UPDATE SET email = coalesce(excluded.email, orders.email)
         RETURNING ${COLUMNS}`,
        [requestId, randomCode(REFERENCE_LENGTH), email, price],
      );
      assert(rows[0]);
      return rows[0];
    },

    async find(reference: string): Promise<Order | undefined> {
      const { rows } = await pool.query<Order>(
        `SELECT ${COLUMNS} FROM orders WHERE reference = $1`,
        [reference],
      );
      return rows[0];
    },

    /** Newest first. */
    async list({ status, after, limit }: Page): Promise<Order[]> {
      const { rows } = await pool.query<Order>(
        `SELECT ${COLUMNS} FROM orders
         WHERE ($1::text IS NULL OR status = $1)
           AND ($2::text IS NULL OR number < (SELECT number FROM orders WHERE reference = $2))
         ORDER BY number DESC LIMIT $3`,
        [status, after, limit],
      );
      return rows;
    },

    /** Gives a pending order its purchase id and queues its receipt, both or neither. */
    async confirm(reference: string): Promise<void> {
      await pool.query(
        `WITH paid AS (
           UPDATE orders SET status = 'paid', purchase_id = $2, settled_at = now()
           WHERE reference = $1 AND status = 'pending'
           RETURNING number, email
         )
         INSERT INTO unsent_receipts (order_number) SELECT number FROM paid WHERE email IS NOT NULL`,
        [reference, randomCode(PURCHASE_ID_LENGTH)],
      );
    },

    async decline(reference: string, message: string): Promise<void> {
      await pool.query(
        `UPDATE orders SET status = 'declined', decline_message = $2, settled_at = now()
         WHERE reference = $1 AND status = 'pending'`,
        [reference, message],
      );
    },

    async isPaid(purchaseId: string): Promise<boolean> {
      const found = await pool.query('SELECT FROM orders WHERE purchase_id = $1', [purchaseId]);
      return found.rowCount === 1;
    },
  };
}
