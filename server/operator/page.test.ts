import { launchChromium } from '../../test/support/launchChromium';
import { startTestServer, TOKEN } from '../../test/support/purchaseServer';

const MARKUP = '<img src=x><b>bold</b>';

let browser;
let page;
let server;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  server = await startTestServer({ REQUESTS_PER_MINUTE: '1000' });
  page = await browser.newPage({ viewport: { width: 360, height: 640 }, isMobile: true });
});

afterEach(() => page.close());

const tap = (name) => page.getByRole('button', { name }).click();
const see = (text) => page.getByText(text, { exact: true }).waitFor();
const referencesShown = () => page.locator('article .row code').allTextContents();
const openOrders = (count) => Promise.all(Array.from({ length: count }, () => server.openOrder()));

async function signIn(token = TOKEN) {
  await page.goto(`${server.url}/operator`);
  await page.getByLabel('Operator token').fill(token);
  await tap('Sign in');
}

async function pasteStatement(text) {
  await page.getByText('Paste a bank statement').click();
  await page.getByLabel('Statement').fill(text);
  await tap('Find payments');
}

test('a wrong token shows no orders', async () => {
  await server.openOrder();

  await signIn('a wrong token');
  await see("That isn't the operator token.");

  expect(await referencesShown()).toEqual([]);
});

test('two pages hold each of 25 waiting orders once', async () => {
  const orders = await openOrders(25);
  await signIn();
  await see('25 orders waiting');

  const firstPage = await referencesShown();
  await tap('Older');
  await see('Page 2');

  const shown = [...firstPage, ...(await referencesShown())];
  expect(shown.sort()).toEqual(orders.map(({ reference }) => reference).sort());
});

test('a search finds an order as it is typed', async () => {
  const [{ reference }] = await openOrders(2);
  await signIn();

  await page.getByLabel('Find an order').fill(reference.slice(2, 9));
  await see('1 order found');

  expect(await referencesShown()).toEqual([reference]);
});

test('a double tap on Confirm pays for one order only', async () => {
  await openOrders(2);
  await signIn();

  await page.getByRole('button', { name: 'Confirm' }).first().dblclick({ delay: 100 });
  await see('1 order waiting');

  expect(await server.list('?status=paid')).toHaveLength(1);
});

test('Decline gives the buyer the reason', async () => {
  const { requestId } = await server.openOrder();
  await signIn();
  await page.getByText('Give a reason').click();
  await page.getByLabel('The buyer will read').fill('The amount was short.');

  await tap('Decline');
  await see('Declined');

  expect(await server.check(requestId)).toMatchObject({ message: 'The amount was short.' });
});

test('one tap confirms all 200 payments of a statement but the short one', async () => {
  const [short, ...full] = await openOrders(200);
  const rows = full.map(({ reference }) => `2026-10-31,${reference},4.99`);
  await signIn();

  await pasteStatement([`2026-10-31,${short.reference},0.99`, ...rows].join('\n'));
  await tap('Confirm 199');
  await see('1 to confirm, 199 paid');

  expect(await server.list('?status=pending')).toMatchObject([{ reference: short.reference }]);
});

test("markup in a bank's row stays text", async () => {
  const { reference } = await server.openOrder();
  await signIn();

  await pasteStatement(`${MARKUP} ${reference}`);

  expect(await page.locator('pre').textContent()).toBe(`${MARKUP} ${reference}`);
});

test('the longest address does not widen the page', async () => {
  const email = `${'a&lt'.repeat(60)}@example.com`;
  await server.openOrder(email);

  await signIn();
  await see(email);

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(360);
});

test('a receipt that is not going out is shown with its cause', async () => {
  await server.purchase('buyer@example.com');
  await signIn();

  await page.getByText('1 receipt not going out').click();

  expect(await page.getByText('SMTP_URL is not set.').isVisible()).toBe(true);
});
