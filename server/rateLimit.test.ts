import { OPERATOR, sql, startTestServer } from '../test/support/purchaseServer';
import { until } from '../test/support/until';

const ONE_A_MINUTE = { REQUESTS_PER_MINUTE: '1' };
const BEHIND_A_PROXY = { ...ONE_A_MINUTE, TRUST_PROXY: 'loopback' };
const ANSWERED = 404;
const LIMITED = 429;

async function tryRestore(server, forwardedFor) {
  const headers = forwardedFor && { 'X-Forwarded-For': forwardedFor };
  return (await server.post('/restore', { purchaseId: 'unknown' }, headers)).code;
}

test('a client has one allowance across all servers', async () => {
  await tryRestore(await startTestServer(ONE_A_MINUTE));

  expect(await tryRestore(await startTestServer(ONE_A_MINUTE))).toBe(LIMITED);
});

test('the allowance comes back when the minute is over', async () => {
  const server = await startTestServer(ONE_A_MINUTE);
  await tryRestore(server);

  await sql('UPDATE request_counts SET resets_at = now()');

  expect(await tryRestore(server)).toBe(ANSWERED);
});

test('an address is forgotten when its minute is over', async () => {
  await tryRestore(await startTestServer());

  await sql('UPDATE request_counts SET resets_at = now()');

  await until(async () => expect(await sql('SELECT client FROM request_counts')).toEqual([]));
});

test('clients behind a trusted proxy each have their own allowance', async () => {
  const server = await startTestServer(BEHIND_A_PROXY);
  await tryRestore(server, '203.0.113.1');

  expect(await tryRestore(server, '203.0.113.2')).toBe(ANSWERED);
});

test('behind a proxy, only the address that the proxy added counts', async () => {
  const server = await startTestServer(BEHIND_A_PROXY);
  await tryRestore(server, '198.51.100.1, 203.0.113.1');

  expect(await tryRestore(server, '198.51.100.2, 203.0.113.1')).toBe(LIMITED);
});

test('with no trusted proxy, a forwarded address is ignored', async () => {
  const server = await startTestServer(ONE_A_MINUTE);
  await tryRestore(server, '203.0.113.1');

  expect(await tryRestore(server, '203.0.113.2')).toBe(LIMITED);
});

test('the addresses of one IPv6 network share an allowance', async () => {
  const server = await startTestServer(BEHIND_A_PROXY);
  await tryRestore(server, '2001:db8::1');

  expect(await tryRestore(server, '2001:db8::2')).toBe(LIMITED);
});

test('the right operator token uses up no allowance', async () => {
  const server = await startTestServer(ONE_A_MINUTE);
  const { reference } = await server.openOrder();
  await server.confirm(reference);

  expect(await server.confirm(reference)).toMatchObject({ code: 200 });
});

test('after too many wrong operator tokens, even the right one is refused', async () => {
  const server = await startTestServer(ONE_A_MINUTE);
  await server.get('/operator/orders', { Authorization: 'Bearer wrong' });

  expect(await server.get('/operator/orders', OPERATOR)).toMatchObject({ code: LIMITED });
});

test('the health check is never limited', async () => {
  const server = await startTestServer(ONE_A_MINUTE);
  await tryRestore(server);

  expect(await server.get('/health')).toEqual({ code: 200, body: { status: 'ok' } });
});
