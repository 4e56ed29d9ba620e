import { OPERATOR, startTestServer } from '../../test/support/purchaseServer';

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
    server.post('/operator/statement', { text: order.reference }, headers),
    server.get('/operator/receipts', headers),
    server.post('/operator/receipts/retry', {}, headers),
  ]);

  expect(answers.map(({ code }) => code)).toEqual(Array(7).fill(401));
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

test('a search finds an order by part of its reference, however that is spelled', async () => {
  const { reference } = await server.purchase();
  const part = reference.slice(2, 11).toLowerCase().replaceAll('-', '');

  expect(await server.list(`?search=${part}`)).toMatchObject([{ reference }]);
});

test('a search finds an order by its address, in any letter case', async () => {
  const { reference } = await server.openOrder('R&B@example.com');

  expect(await server.list('?search=r%26b@EXAMPLE')).toMatchObject([{ reference }]);
});

test('a percent sign in a search is only a percent sign', async () => {
  expect(await server.list('?search=%25')).toEqual([]);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a confirm may have an empty body of type %s',
  async (type) => {
    const request = { method: 'POST', headers: { ...OPERATOR, 'Content-Type': type } };

    const { body } = await server.send(`/operator/orders/${order.reference}/confirm`, request);

    expect(body.status).toBe('paid');
  },
);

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

test('a payment that comes after a decline can still be confirmed', async () => {
  await server.decline(order.reference);

  await server.confirm(order.reference);

  expect(await server.check(order.requestId)).toMatchObject({ status: 'paid' });
});

test('a simultaneous confirm and decline leave the order paid', async () => {
  await Promise.all([server.confirm(order.reference), server.decline(order.reference)]);

  expect(await server.check(order.requestId)).toMatchObject({ status: 'paid' });
});

test('a decline with no message gives the buyer a plain one', async () => {
  await server.decline(order.reference);

  expect(await server.check(order.requestId)).toEqual({
    status: 'declined',
    reference: order.reference,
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
