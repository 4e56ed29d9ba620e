import { randomUUID } from 'node:crypto';

import { createPurchaseClient } from '../src/unlock/purchaseClient';
import { startTestServer } from '../test/support/purchaseServer';

let server;
let client;
let order;

beforeEach(async () => {
  server = await startTestServer({ PAYMENT_INSTRUCTIONS: 'Überweisung an uns', PRICE: '4,99 €' });
  client = createPurchaseClient(server.url);
  order = { requestId: randomUUID(), email: 'buyer@example.com' };
});

test("the app's client is given the offer", async () => {
  expect(await client.offer()).toMatchObject({ status: 'open', price: '4,99 €' });
});

test("the app's client is told that a server takes no orders", async () => {
  const { url } = await startTestServer({ CONTACT: '' });

  expect(await createPurchaseClient(url).buy(order)).toEqual({ status: 'closed' });
});

test("the app's client can ask for a receipt again", async () => {
  expect(await client.resendReceipt(order.email)).toEqual({ status: 'accepted' });
});

test("the app's client is told how to pay", async () => {
  expect(await client.buy(order)).toEqual({
    status: 'pending',
    payment: {
      reference: expect.any(String),
      instructions: 'Überweisung an uns',
      price: '4,99 €',
      email: order.email,
    },
  });
});

test("the app's client restores the id that buying gave it", async () => {
  await server.confirm((await client.buy(order)).payment.reference);
  const { id } = await client.buy(order);

  expect(await client.restore(id)).toEqual({ status: 'paid', id });
});

test("the app's client is given the operator's decline message", async () => {
  await server.decline((await client.buy(order)).payment.reference, 'The amount was short.');

  expect(await client.buy(order)).toMatchObject({
    status: 'declined',
    message: 'The amount was short.',
  });
});

test.each([
  ['in lower case', (id) => id.toLowerCase()],
  ['without dashes', (id) => id.replaceAll('-', '')],
  ['with spaces', (id) => ` ${id.replaceAll('-', ' ')}\n`],
])("the app's client restores an id typed %s", async (_, retype) => {
  const { purchaseId } = await server.purchase();

  expect(await client.restore(retype(purchaseId))).toEqual({ status: 'paid', id: purchaseId });
});

test("the app's client is told that a mistyped id is unknown", async () => {
  expect(await client.restore('AAAA-AAAA-AAAA-AAAA-AAAA')).toEqual({ status: 'unknown' });
});

test("the app's client works with a slash after the address", async () => {
  expect(await createPurchaseClient(`${server.url}/`).buy(order)).toMatchObject({
    status: 'pending',
  });
});
