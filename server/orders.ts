import type { Pool } from 'pg';

import { randomCode } from './randomCode';
import { PURCHASE_ID_LENGTH, REFERENCE_LENGTH, tidyCode } from '../src/unlock/codes';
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

interface Filter {
  status?: Order['status'];
  /** Part of a reference or of an address. */
  search?: string;
}

interface Page {
  /** The reference of the last order on the page before. */
  after?: string;
  limit: number;
}

const COLUMNS = `reference, email, price, status, opened_at AS "openedAt",
  settled_at AS "settledAt", purchase_id AS "purchaseId", decline_message AS message`;

const FILTER = `($1::text IS NULL OR status = $1) AND ($2::text IS NULL
  OR strpos(lower(email), lower($2)) > 0
  OR strpos(replace(reference, '-', ''), replace($3, '-', '')) > 0)`;

const filterValues = ({ status, search }: Filter) => [status, search, search && tidyCode(search)];

export type Orders = ReturnType<typeof createOrders>;

/** Each change is one statement, so any number of servers can work on the same orders. */
export function createOrders(pool: Pool) {
  async function select(where: string, values: unknown[]): Promise<Order[]> {
    return (await pool.query<Order>(`SELECT ${COLUMNS} FROM orders WHERE ${where}`, values)).rows;
  }

  return {
    /** Does nothing if the request already has its order. */
    async open({ requestId, email }: OrderRequest, price: string): Promise<void> {
      await pool.query(
        `INSERT INTO orders (request_id, reference, email, price) VALUES ($1, $2, $3, $4)
         ON CONFLICT (request_id) DO NOTHING`,
        [requestId, randomCode(REFERENCE_LENGTH), email, price],
      );
    },

    /** A paid order's address is final. */
    async setEmail({ requestId, email }: OrderRequest): Promise<void> {
      await pool.query(`UPDATE orders SET email = $2 WHERE request_id = $1 AND status <> 'paid'`, [
        requestId,
        email,
      ]);
    },

    async findByRequestId(requestId: string): Promise<Order | undefined> {
      const [order] = await select('request_id = $1', [requestId]);
      return order;
    },

    findByReferences: (references: string[]) => select('reference = ANY($1)', [references]),

    /** Newest first. */
    list: (filter: Filter, { after, limit }: Page) =>
      select(
        `${FILTER}
         AND ($4::text IS NULL OR number < (SELECT number FROM orders WHERE reference = $4))
         ORDER BY number DESC LIMIT $5`,
        [...filterValues(filter), after, limit],
      ),

    async count(filter: Filter): Promise<number> {
      const { rows } = await pool.query<{ count: string }>(
        `SELECT count(*) FROM orders WHERE ${FILTER}`,
        filterValues(filter),
      );
      return Number(rows[0]?.count);
    },

    /** Gives an unpaid order its purchase id and queues its receipt, both or neither. */
    async confirm(reference: string): Promise<void> {
      await pool.query(
        `WITH paid AS (
           UPDATE orders
           SET status = 'paid', purchase_id = $2, decline_message = NULL, settled_at = now()
           WHERE reference = $1 AND status <> 'paid'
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

    /** At most once an hour, so that a stranger can't fill a buyer's mailbox. */
    async queueReceiptsAgain(email: string): Promise<void> {
      await pool.query(
        `WITH asked AS (
           UPDATE orders SET resent_at = now()
           WHERE lower(email) = lower($1) AND status = 'paid'
             AND (resent_at IS NULL OR resent_at < now() - interval '1 hour')
           RETURNING number
         )
         INSERT INTO unsent_receipts (order_number) SELECT number FROM asked
         ON CONFLICT (order_number) DO UPDATE SET attempts = 0, due_at = now()`,
        [email],
      );
    },

    async isPaid(purchaseId: string): Promise<boolean> {
      const found = await pool.query('SELECT FROM orders WHERE purchase_id = $1', [purchaseId]);
      return found.rowCount === 1;
    },
  };
}
