import { join } from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { Pool } from 'pg';

/** Well inside the app's own time-out, so a stuck database gives an error and not a pile-up. */
const TIMEOUT_MS = 5_000;

export async function openDatabase(url: string, log: FastifyBaseLogger): Promise<Pool> {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS };

  const applied = await runner({
    databaseUrl: connection,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  applied.forEach(({ name }) => log.info({ migration: name }, 'Migration applied'));

  const pool = new Pool({ ...connection, query_timeout: TIMEOUT_MS });
  // Without a listener, a restart of the database would end this process too.
  pool.on('error', (err) => log.warn({ err }, 'Idle database connection lost'));
  return pool;
}
