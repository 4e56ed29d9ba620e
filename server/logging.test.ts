import { openMailbox } from '../test/support/mailbox';
import { sql, startTestServer } from '../test/support/purchaseServer';
import { until } from '../test/support/until';

test('a purchase is logged by its reference and by nothing secret or personal', async () => {
  const server = await startTestServer();

  const { reference, purchaseId, requestId } = await server.purchase('buyer@example.com');
  await server.post('/restore', { purchaseId });

  const facts = [reference, purchaseId, requestId, 'buyer@example.com', 'the-operator-token'];
  expect(facts.filter((fact) => server.readLog().includes(fact))).toEqual([reference]);
});

test("the caller's IP address is not logged", async () => {
  const server = await startTestServer({ TRUST_PROXY: 'loopback' });

  await server.post('/restore', { purchaseId: 'unknown' }, { 'X-Forwarded-For': '203.0.113.1' });

  expect(server.readLog()).not.toContain('203.0.113.1');
});

test('a purchase id put in a URL by mistake is not logged', async () => {
  const server = await startTestServer();
  const { purchaseId } = await server.purchase();

  await server.get(`/restore/${purchaseId}`);
  await server.post(`/restore?purchaseId=${purchaseId}`, {});
  await server.confirm(purchaseId);

  expect(server.readLog()).not.toContain(purchaseId);
});

test('a purchase id that the mail server quotes is hidden', async () => {
  const { purchaseId } = await (await startTestServer()).purchase('buyer@example.com');
  const mailbox = await openMailbox();
  mailbox.refusal = `${purchaseId} looks like spam`;

  const server = await startTestServer(mailbox.settings);
  await until(() => expect(server.readLog()).toContain('looks like spam'));

  expect(server.readLog()).not.toContain(purchaseId);
});

test('a database error is logged without the row that caused it', async () => {
  const server = await startTestServer();
  await sql("ALTER TABLE orders ADD CONSTRAINT closed_shop CHECK (status <> 'paid')");

  await server.purchase();

  expect(server.readLog()).toContain('closed_shop');
  expect(server.readLog()).not.toMatch(/\w{4}(-\w{4}){4}/);
});
