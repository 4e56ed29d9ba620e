import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { Pool } from 'pg';

interface Count {
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}

type Done = (error: Error | null, count?: Count) => void;

const COUNT = 'requests AS current, (extract(epoch FROM resets_at - now()) * 1000)::int AS ttl';

const INCREMENT = `INSERT INTO request_counts AS seen (client, requests, resets_at)
  VALUES ($1, 1, now() + $2 * interval '1 millisecond')
  ON CONFLICT (client) DO UPDATE SET
    requests = CASE WHEN seen.resets_at > now() THEN seen.requests + 1 ELSE 1 END,
    resets_at = CASE WHEN seen.resets_at > now() THEN seen.resets_at ELSE excluded.resets_at END
  RETURNING ${COUNT}`;

const READ = `SELECT ${COUNT} FROM request_counts WHERE client = $1 AND resets_at > now()`;

/** Counts requests in the database, so that a client has one allowance across all servers. */
export function sharedRateLimitStore(pool: Pool): FastifyRateLimitStoreCtor {
  function report(sql: string, values: unknown[], done: Done) {
    pool
      .query<Count>(sql, values)
      .then(({ rows }) => done(null, rows[0] ?? { current: 0, ttl: 0 }), done);
  }

  return class implements FastifyRateLimitStore {
    incr(client: string, done: Done, windowMs: number) {
      report(INCREMENT, [client, windowMs], done);
    }

    read(client: string, done: Done) {
      report(READ, [client], done);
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
