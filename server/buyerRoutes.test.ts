import { randomUUID } from 'node:crypto';

import { startTestServer } from '../test/support/purchaseServer';

test('the offer gives the price, the instructions, the usual wait and the contact', async () => {
  const server = await startTestServer({ USUAL_WAIT: 'an hour' });

  expect((await server.get('/offer')).body).toEqual({
    status: 'open',
    price: '$4.99',
    instructions: 'Pay by transfer.',
    usualWait: 'an hour',
    contact: 'help@example.com',
  });
});

describe.each(['PRICE', 'PAYMENT_INSTRUCTIONS', 'CONTACT'])('a server without %s', (name) => {
  test('opens no order', async () => {
    const server = await startTestServer({ [name]: '' });

    expect(await server.check(randomUUID())).toEqual({ status: 'closed' });
    expect(await server.list()).toEqual([]);
  });

  test('says so at its start', async () => {
    const server = await startTestServer({ [name]: '' });

    expect(server.readLog()).toContain(`No orders are taken until you set ${name}`);
  });

  test('still tells a buyer that they have paid', async () => {
    const { requestId, purchaseId } = await (await startTestServer()).purchase();

    const server = await startTestServer({ [name]: '' });

    expect(await server.check(requestId)).toMatchObject({ purchaseId });
  });
});

describe('an order', () => {
  test('opens as pending, with the payment instructions and a reference', async () => {
    const server = await startTestServer({ PAYMENT_INSTRUCTIONS: 'Pay by transfer.', PRICE: '$5' });

    expect(await server.check(randomUUID())).toEqual({
      status: 'pending',
      reference: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
      instructions: 'Pay by transfer.',
      price: '$5',
    });
  });

  test('is made once by 100 simultaneous requests to two servers', async () => {
    const servers = await Promise.all([startTestServer(), startTestServer()]);
    const requestId = randomUUID();

    const answers = await Promise.all(
      Array.from({ length: 100 }, (_, index) => servers[index % 2].check(requestId)),
    );

    const orders = await servers[0].list();
    expect(orders).toHaveLength(1);
    expect(answers.map(({ reference }) => reference)).toEqual(Array(100).fill(orders[0].reference));
  });

  test('keeps the price that it was opened at', async () => {
    const before = await startTestServer({ PRICE: '$5' });
    const { requestId } = await before.openOrder();

    const after = await startTestServer({ PRICE: '$9' });

    expect(await after.check(requestId)).toMatchObject({ price: '$5' });
  });

  test('takes a corrected email address', async () => {
    const server = await startTestServer();
    const { requestId } = await server.openOrder('typo@example.com');

    await server.post('/orders', { requestId, email: 'buyer@example.com' });

    expect(await server.list()).toMatchObject([{ email: 'buyer@example.com' }]);
  });

  test('keeps its address through a check that sends none', async () => {
    const server = await startTestServer();
    const { requestId } = await server.openOrder('r&b@example.com');

    expect(await server.check(requestId)).toMatchObject({ email: 'r&b@example.com' });
  });

  test('can have its address removed', async () => {
    const server = await startTestServer();
    const { requestId } = await server.openOrder('typo@example.com');

    await server.post('/orders', { requestId, email: null });

    expect(await server.list()).toMatchObject([{ email: null }]);
  });

  test('keeps its address once it is paid', async () => {
    const server = await startTestServer();
    const { requestId } = await server.purchase('buyer@example.com');

    await server.post('/orders', { requestId, email: 'other@example.com' });

    expect(await server.list()).toMatchObject([{ email: 'buyer@example.com' }]);
  });

  test('is not made paid by the buyer saying so', async () => {
    const server = await startTestServer();

    const { body } = await server.post('/orders', { requestId: randomUUID(), status: 'paid' });

    expect(body.status).toBe('pending');
  });

  test('answers with its purchase id once confirmed', async () => {
    const server = await startTestServer();
    const { requestId, reference } = await server.openOrder();

    await server.confirm(reference);

    expect(await server.check(requestId)).toEqual({
      status: 'paid',
      purchaseId: expect.stringMatching(/^\w{4}(-\w{4}){4}$/),
    });
  });

  test.each([
    ['no request id', {}],
    ['a request id that is not a UUID', { requestId: 'order-1' }],
    ['two addresses', { requestId: randomUUID(), email: 'a@example.com, b@example.com' }],
    ['a line break in its address', { requestId: randomUUID(), email: 'a@example.com\r\nBcc: b' }],
    ['null for a body', null],
  ])('with %s is refused', async (_, body) => {
    const server = await startTestServer();

    expect(await server.post('/orders', body)).toMatchObject({ code: 400 });
  });

  test('that is not valid JSON is refused', async () => {
    const server = await startTestServer();
    const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{' };

    expect(await server.send('/orders', request)).toMatchObject({ code: 400 });
  });

  test('larger than 4 KB is refused', async () => {
    const server = await startTestServer();
    const body = { requestId: randomUUID(), padding: 'x'.repeat(4096) };

    expect(await server.post('/orders', body)).toMatchObject({ code: 413 });
  });
});

describe('restore', () => {
  test('confirms a paid purchase', async () => {
    const server = await startTestServer();
    const { purchaseId } = await server.purchase();

    expect(await server.post('/restore', { purchaseId })).toEqual({
      code: 200,
      body: { status: 'paid', purchaseId },
    });
  });

  test.each([
    ['an id that was never issued', () => 'AAAA-AAAA-AAAA-AAAA-AAAA'],
    ['the payment reference', ({ reference }) => reference],
    ['the request id', ({ requestId }) => requestId],
    ['part of a purchase id', ({ purchaseId }) => purchaseId.slice(0, -1)],
    ['text that the database cannot hold', () => 'AAAA-AAAA-AAAA-AAAA-AAAA\0'],
  ])('knows nothing of %s', async (_, textFrom) => {
    const server = await startTestServer();
    const purchaseId = textFrom(await server.purchase());

    expect(await server.post('/restore', { purchaseId })).toEqual({
      code: 404,
      body: { status: 'unknown' },
    });
  });
});
