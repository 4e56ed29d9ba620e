import { openMailbox } from '../test/support/mailbox';
import { OPERATOR, sql, startTestServer } from '../test/support/purchaseServer';
import { until } from '../test/support/until';

let mailbox;

beforeEach(async () => {
  mailbox = await openMailbox();
});

const allSent = () =>
  until(async () => expect(await sql('SELECT * FROM unsent_receipts')).toEqual([]));

const sendingFailed = (server) => until(() => expect(server.readLog()).toContain('not sent'));

test('the buyer is mailed a receipt with the purchase id', async () => {
  const server = await startTestServer(mailbox.settings);

  const { purchaseId } = await server.purchase('r&b@example.com');
  await allSent();

  expect(mailbox.messages).toEqual([
    { to: ['r&b@example.com'], text: expect.stringContaining(purchaseId) },
  ]);
});

test('only a paid order with an address gets a receipt', async () => {
  const server = await startTestServer(mailbox.settings);

  await server.purchase();
  await server.openOrder('pending@example.com');
  await server.decline((await server.openOrder('declined@example.com')).reference);
  await server.purchase('paid@example.com');
  await allSent();

  expect(mailbox.messages).toMatchObject([{ to: ['paid@example.com'] }]);
});

test('confirming again sends no second receipt', async () => {
  const server = await startTestServer(mailbox.settings);
  const { reference } = await server.purchase('buyer@example.com');
  await allSent();

  await server.confirm(reference);
  await allSent();

  expect(mailbox.messages).toHaveLength(1);
});

test('a purchase stands though its receipt is refused', async () => {
  mailbox.refusal = 'Mailbox full';
  const server = await startTestServer(mailbox.settings);

  const { purchaseId } = await server.purchase('buyer@example.com');
  await sendingFailed(server);

  expect(await server.post('/restore', { purchaseId })).toMatchObject({ code: 200 });
});

test('a refused receipt is tried again, even after a restart', async () => {
  mailbox.refusal = 'Mailbox full';
  const server = await startTestServer(mailbox.settings);
  await server.purchase('buyer@example.com');
  await sendingFailed(server);
  await server.stop();

  mailbox.refusal = null;
  await startTestServer(mailbox.settings);
  await allSent();

  expect(mailbox.messages).toHaveLength(1);
});

test('three servers send each waiting receipt once', async () => {
  const withoutMail = await startTestServer();
  const buyers = Array.from({ length: 10 }, (_, index) => `buyer${index}@example.com`);
  await Promise.all(buyers.map((email) => withoutMail.purchase(email)));

  await Promise.all([1, 2, 3].map(() => startTestServer(mailbox.settings)));
  await allSent();

  expect(mailbox.messages.flatMap(({ to }) => to).sort()).toEqual(buyers);
});

describe('a refused receipt', () => {
  let server;

  beforeEach(async () => {
    mailbox.refusal = 'Mailbox full';
    server = await startTestServer(mailbox.settings);
    await server.purchase('buyer@example.com');
    await sendingFailed(server);
  });

  test("is listed for the operator with the mail server's words", async () => {
    expect((await server.get('/operator/receipts', OPERATOR)).body.receipts).toMatchObject([
      { email: 'buyer@example.com', error: expect.stringContaining('Mailbox full') },
    ]);
  });

  test('can be tried again after its last attempt', async () => {
    await sql('UPDATE unsent_receipts SET attempts = 50');
    mailbox.refusal = null;

    await server.post('/operator/receipts/retry', {}, OPERATOR);
    await allSent();

    expect(mailbox.messages).toHaveLength(1);
  });
});

describe('a lost purchase id', () => {
  let server;
  let purchaseId;

  beforeEach(async () => {
    server = await startTestServer(mailbox.settings);
    ({ purchaseId } = await server.purchase('buyer@example.com'));
    await allSent();
    mailbox.messages = [];
  });

  async function askFor(email) {
    const answer = await server.post('/resend', { email });
    await allSent();
    return answer;
  }

  test("is mailed again to the receipt's address, typed in any letter case", async () => {
    await askFor('Buyer@Example.com');

    expect(mailbox.messages).toEqual([
      { to: ['buyer@example.com'], text: expect.stringContaining(purchaseId) },
    ]);
  });

  test('is mailed once an hour', async () => {
    await askFor('buyer@example.com');
    await askFor('BUYER@example.com');
    await sql("UPDATE orders SET resent_at = resent_at - interval '1 hour'");
    await askFor('buyer@example.com');

    expect(mailbox.messages).toHaveLength(2);
  });

  test("gets the same answer for a buyer's address and a stranger's", async () => {
    expect(await askFor('stranger@example.com')).toEqual(await askFor('buyer@example.com'));
  });
});
