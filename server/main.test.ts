import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { Client } from 'pg';

import {
  runServerCommand,
  spawnTestServer,
  sql,
  startTestServer,
  testEnvironment,
} from '../test/support/purchaseServer';
import { until } from '../test/support/until';

const LESS_THAN_KEEP_ALIVE_MS = 60_000;

const WAITING_QUERIES = `SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Makes every query about orders wait until the returned function is called. */
async function holdOrders() {
  const client = new Client(testEnvironment().DATABASE_URL);
  await client.connect();
  await client.query('BEGIN; LOCK orders');
  return () => client.end();
}

test('without its settings the server names them and fails', async () => {
  const { child, exitCode } = runServerCommand({ PORT: '0' });

  expect(await text(child.stderr)).toContain('DATABASE_URL is missing\nOPERATOR_TOKEN is missing');
  expect(await exitCode).toBe(1);
});

test('a server that is killed loses no order', async () => {
  const server = await spawnTestServer();
  const paid = await server.purchase();
  const pending = await server.openOrder();

  server.child.kill('SIGKILL');
  const restarted = await startTestServer();

  expect(await restarted.check(paid.requestId)).toMatchObject({ purchaseId: paid.purchaseId });
  expect(await restarted.check(pending.requestId)).toMatchObject({ reference: pending.reference });
});

/** Stops a server while it works on a request, which can go on once `release` is called. */
async function stopMidRequest(signal) {
  const server = await spawnTestServer();
  const release = await holdOrders();
  const answer = server.check(randomUUID());
  await until(async () => expect(await sql(WAITING_QUERIES)).toHaveLength(1));
  server.child.kill(signal);
  await until(() => expect(server.get('/health')).rejects.toThrow());
  return { ...server, answer, release };
}

test('on SIGTERM the server still answers the request under way', async () => {
  const { answer, release } = await stopMidRequest('SIGTERM');

  await release();

  expect(await answer).toMatchObject({ status: 'pending' });
});

test(
  'the server exits cleanly after its last answer, though Ctrl-C arrives twice',
  async () => {
    const { child, answer, release, exitCode } = await stopMidRequest('SIGINT');

    child.kill('SIGINT');
    await Promise.all([release(), answer]);

    expect(await exitCode).toBe(0);
  },
  LESS_THAN_KEEP_ALIVE_MS,
);

test(
  'half a request does not keep the server from exiting',
  async () => {
    const { url, child, exitCode } = await spawnTestServer();
    const headers = { 'Content-Type': 'application/json', 'Content-Length': 100 };
    const halfSent = request(`${url}/orders`, { method: 'POST', headers });
    halfSent.write('{"requestId":');
    await until(async () => expect(await sql('SELECT FROM request_counts')).toHaveLength(1));

    child.kill('SIGTERM');
    await once(halfSent, 'error');

    expect(await exitCode).toBe(0);
  },
  LESS_THAN_KEEP_ALIVE_MS,
);
