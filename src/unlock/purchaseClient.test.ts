import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPurchaseClient } from './purchaseClient';
import { createPhonePurchases } from '../phone/purchases';

const ID = '7Q2M-K01D-XYZ9-4HJT-W8RC';
const PAID = JSON.stringify({ status: 'paid', purchaseId: ID });
const ORDER = { requestId: randomUUID() };

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function serve(answer) {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

const serveText = (code, body) => serve((_, response) => response.writeHead(code).end(body));

test('a complete paid answer gives the purchase id', async () => {
  const client = createPurchaseClient(await serveText(200, PAID));

  expect(await client.buy(ORDER)).toEqual({ status: 'paid', id: ID });
});

describe.each([
  ['paid with no id', 200, '{"status":"paid"}'],
  ['paid with an empty id', 200, '{"status":"paid","purchaseId":""}'],
  ['paid with half an id', 200, '{"status":"paid","purchaseId":"7Q2M-K01D"}'],
  ['an id with no status', 200, `{"purchaseId":"${ID}"}`],
  ['paid under an error code', 500, PAID],
  ['pending with no reference', 200, '{"status":"pending","instructions":"Pay"}'],
  ['cut short', 200, PAID.slice(0, -1)],
  ["a hotel Wi-Fi's sign-in page", 200, '<html>Sign in</html>'],
  ["a proxy's own not-found", 404, '{"error":"No such route"}'],
])('an answer that is %s', (_, code, body) => {
  test('buys nothing', async () => {
    const client = createPurchaseClient(await serveText(code, body));

    await expect(client.buy(ORDER)).rejects.toThrow();
  });

  test('restores nothing', async () => {
    const client = createPurchaseClient(await serveText(code, body));

    await expect(client.restore(ID)).rejects.toThrow();
  });
});

test.each([
  ['never answers', () => {}],
  ['stops halfway through its answer', (_, response) => response.write('{"status":')],
])('a server that %s is given up on', async (_, answer) => {
  const client = createPurchaseClient(await serve(answer), 200);

  await expect(client.buy(ORDER)).rejects.toThrow('took too long');
});

test('a redirect is not followed', async () => {
  const url = await serve((request, response) =>
    request.url === '/moved'
      ? response.end(PAID)
      : response.writeHead(307, { Location: '/moved' }).end(),
  );

  await expect(createPurchaseClient(url).restore(ID)).rejects.toThrow();
});

test('the release refuses a server that is not on HTTPS', async () => {
  const purchases = createPhonePurchases(await serveText(200, PAID));

  await expect(purchases.restore(ID)).rejects.toThrow('https://');
});

test('pasted text that is no purchase id is not sent', async () => {
  const answer = jest.fn();

  await createPurchaseClient(await serve(answer)).restore('my bank password');

  expect(answer).not.toHaveBeenCalled();
});
