import assert from 'node:assert';

import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { Pool } from 'pg';

interface Count {
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}

async function countRequest(pool: Pool, client: string, windowMs: number): Promise<Count> {
  const { rows } = await pool.query<Count>({
    // Every request runs this. With a name, PostgreSQL plans it once for each connection.
    name: 'count request',
    text: `INSERT INTO request_counts AS seen (client, requests, resets_at)
           VALUES ($1, 1, now() + $2 * interval '1 millisecond')
           ON CONFLICT (client) DO UPDATE SET
             requests = CASE WHEN seen.resets_at > now() THEN seen.requests + 1 ELSE 1 END,
             resets_at = CASE WHEN seen.resets_at > now() THEN seen.resets_at
                              ELSE excluded.resets_at END
           RETURNING requests AS current, (extract(epoch FROM resets_at - now()) * 1000)::int AS ttl`,
    values: [client, windowMs],
  });
  assert(rows[0]);
  return rows[0];
}

/** Counts requests in the database, so that a client has one allowance across all servers. */
export function sharedRateLimitStore(pool: Pool): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr(client: string, done: (error: Error | null, count?: Count) => void, windowMs: number) {
      countRequest(pool, client, windowMs).then((count) => done(null, count), done);
    }

    child() {
      return this;
    }
  };
}

/** An IP address is kept only while its requests are being counted. */
export async function forgetIdleClients(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM request_counts WHERE resets_at <= now()');
}
