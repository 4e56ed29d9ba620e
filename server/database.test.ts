import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

import {
  endDatabaseConnections,
  sql,
  startTestServer,
  takeDatabaseOffline,
  testEnvironment,
} from '../test/support/purchaseServer';
import { until } from '../test/support/until';

test('servers that start together on an empty database all come up', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => startTestServer()));

  expect(await Promise.all(servers.map((server) => server.list()))).toEqual([[], [], []]);
});

test("a purchase in the first release's database is still restored", async () => {
  const purchaseId = '7Q2M-K01D-XYZ9-4HJT-W8RC';
  await runner({
    databaseUrl: testEnvironment().DATABASE_URL,
    dir: 'server/migrations',
    direction: 'up',
    count: 1,
    migrationsTable: 'migrations',
    log: () => {},
  });
  await sql(`INSERT INTO orders (request_id, reference, status, purchase_id)
    VALUES (gen_random_uuid(), 'M4WD-9KQX-20HB', 'paid', '${purchaseId}')`);

  const server = await startTestServer();

  expect(await server.post('/restore', { purchaseId })).toMatchObject({ code: 200 });
});

test('no statement needs a session of its own, which a transaction pooler would not keep', async () => {
  const query = jest.spyOn(Client.prototype, 'query');

  await (await startTestServer()).purchase();

  const statements = query.mock.calls.map(([statement]) => JSON.stringify(statement));
  query.mockRestore();
  expect(statements.join('\n')).not.toMatch(/"name":|pg_advisory_lock|"SET /);
});

test('the health check fails without the database', async () => {
  const server = await startTestServer();

  await takeDatabaseOffline();

  expect(await server.get('/health')).toEqual({ code: 503, body: { status: 'unavailable' } });
});

test('without the database, a real purchase is not called unknown', async () => {
  const server = await startTestServer();
  const { purchaseId } = await server.purchase();

  await takeDatabaseOffline();

  expect(await server.post('/restore', { purchaseId })).toEqual({
    code: 500,
    body: { error: 'The server failed. Try again.' },
  });
});

test('the server carries on after the database drops its connections', async () => {
  const server = await startTestServer();
  const { requestId, purchaseId } = await server.purchase();

  await endDatabaseConnections();

  await until(async () => expect(await server.check(requestId)).toMatchObject({ purchaseId }));
});
