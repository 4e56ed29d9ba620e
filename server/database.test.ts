import {
  endDatabaseConnections,
  startTestServer,
  takeDatabaseOffline,
} from '../test/support/purchaseServer';
import { until } from '../test/support/until';

test('servers that start together on an empty database all come up', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => startTestServer()));

  expect(await Promise.all(servers.map((server) => server.list()))).toEqual([[], [], []]);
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
