import { join } from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { Client, type ClientConfig, Pool } from 'pg';

/** Well inside the app's own time-out, so a stuck database gives an error and not a pile-up. */
const TIMEOUT_MS = 5_000;

/**
 * A pooler may give each transaction a different connection. So nothing in this server may outlast
 * a transaction: no named statement, no session lock and no SET.
 */
export async function openDatabase(url: string, log: FastifyBaseLogger): Promise<Pool> {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS };
  await migrate(connection, log);

  const pool = new Pool({ ...connection, query_timeout: TIMEOUT_MS });
  // Without a listener, a restart of the database would end this process too.
  pool.on('error', (err) => log.warn({ err }, 'Idle database connection lost'));
  return pool;
}

async function migrate(connection: ClientConfig, log: FastifyBaseLogger): Promise<void> {
  const client = new Client(connection);
  await client.connect();
  try {
    // Servers that start together take turns. The runner's own lock would be a session's.
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const applied = await runner({
      dbClient: client,
      dir: join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    await client.query('COMMIT');
    applied.forEach(({ name }) => log.info({ migration: name }, 'Migration applied'));
  } finally {
    await client.end();
  }
}
