import { OPERATOR, startTestServer } from '../test/support/purchaseServer';

let server;
let order;

beforeEach(async () => {
  server = await startTestServer();
  order = await server.openOrder();
});

test.each([
  ['no token', {}],
  ['an empty token', { Authorization: 'Bearer ' }],
  ['a wrong token', { Authorization: 'Bearer the-operator' }],
])('every operator route refuses %s', async (_, headers) => {
  const answers = await Promise.all([
    server.get('/operator/orders', headers),
    server.get(`/operator/orders/${order.reference}`, headers),
    server.post(`/operator/orders/${order.reference}/confirm`, {}, headers),
    server.post(`/operator/orders/${order.reference}/decline`, {}, headers),
  ]);

  expect(answers.map(({ code }) => code)).toEqual([401, 401, 401, 401]);
});

test('the list can be narrowed to pending orders', async () => {
  await server.purchase();

  expect(await server.list('?status=pending')).toMatchObject([{ reference: order.reference }]);
});

test('the list is paged from the newest order to the oldest', async () => {
  const newer = await server.openOrder();

  const firstPage = await server.list('?limit=1');
  const secondPage = await server.list(`?limit=1&after=${newer.reference}`);

  expect([firstPage, secondPage]).toMatchObject([
    [{ reference: newer.reference }],
    [{ reference: order.reference }],
  ]);
});

test('a reference is found as a bank statement spells it', async () => {
  const { body } = await server.confirm(order.reference.toLowerCase().replaceAll('-', ''));

  expect(body).toMatchObject({ reference: order.reference, status: 'paid' });
});

test('a reference that no order has is not found', async () => {
  expect(await server.confirm('AAAA-AAAA-AAAA')).toMatchObject({ code: 404 });
});

test('confirming again keeps the purchase id', async () => {
  const { requestId, reference, purchaseId } = await server.purchase();

  await server.confirm(reference);

  expect(await server.check(requestId)).toEqual({ status: 'paid', purchaseId });
});

test('a paid order cannot be declined', async () => {
  await server.confirm(order.reference);

  expect(await server.decline(order.reference)).toEqual({
    code: 409,
    body: { error: 'That order is already paid' },
  });
});

test('a declined order cannot be confirmed', async () => {
  await server.decline(order.reference);

  expect(await server.confirm(order.reference)).toEqual({
    code: 409,
    body: { error: 'That order is already declined' },
  });
});

test('of a simultaneous confirm and decline, exactly one wins', async () => {
  const answers = await Promise.all([
    server.confirm(order.reference),
    server.decline(order.reference),
  ]);

  expect(answers.map(({ code }) => code).sort()).toEqual([200, 409]);
});

test('a decline with no message gives the buyer a plain one', async () => {
  await server.decline(order.reference);

  expect(await server.check(order.requestId)).toEqual({
    status: 'declined',
    message: 'Your payment was declined.',
  });
});

test('listing and confirming reveal no purchase id', async () => {
  const { reference, purchaseId } = await server.purchase();

  const answers = [await server.list(), await server.confirm(reference)];

  expect(JSON.stringify(answers)).not.toContain(purchaseId);
});

test('the operator can look up the purchase id of a buyer who lost it', async () => {
  const { reference, purchaseId } = await server.purchase();

  const { body } = await server.get(`/operator/orders/${reference}`, OPERATOR);

  expect(body.purchaseId).toBe(purchaseId);
});
