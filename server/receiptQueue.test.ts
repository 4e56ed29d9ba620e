import { openMailbox } from '../test/support/mailbox';
import { sql, startTestServer } from '../test/support/purchaseServer';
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

  const { purchaseId } = await server.purchase('buyer@example.com');
  await allSent();

  expect(mailbox.messages).toEqual([
    { to: ['buyer@example.com'], text: expect.stringContaining(purchaseId) },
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
