import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://pumpkin:pumpkin@localhost:5432/postgres';

const ADVICE = `This needs a running PostgreSQL and a role that may create databases.
Set DATABASE_URL, or start PostgreSQL on localhost:5432 and run this once:
  sudo -u postgres psql -c "CREATE ROLE pumpkin LOGIN CREATEDB PASSWORD 'pumpkin'"`;

/** A connection that is still opening is not in pg_stat_activity yet, but locks its database. */
const OPENING_CONNECTIONS = `SELECT pid FROM pg_locks JOIN pg_database ON objid = pg_database.oid
  WHERE classid = 'pg_database'::regclass AND datname = $1`;

export async function query(databaseUrl: string, sql: string, values: unknown[] = []) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createThrowawayDatabase() {
  const name = `pumpkin_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await query(SERVER_URL, `CREATE DATABASE ${name}`);
  } catch (cause) {
    throw new Error(ADVICE, { cause });
  }
  const url = new URL(SERVER_URL);
  url.pathname = name;

  async function takeOffline() {
    await query(SERVER_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    while ((await query(SERVER_URL, OPENING_CONNECTIONS, [name])).length > 0) await sleep(10);
    await endConnections();
  }

  async function endConnections() {
    await query(
      SERVER_URL,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
  }

  // WITH (FORCE) is refused to an ordinary role whenever autovacuum happens to be in the database.
  async function drop() {
    await takeOffline();
    await query(SERVER_URL, `DROP DATABASE ${name}`);
  }

  return { name, url: url.href, takeOffline, endConnections, drop };
}
