import fc from 'fast-check';

import { matchStatement } from './statement';

const ORDER = { reference: 'M4WD-9KQX-20HB', price: '$4.99' };
const OTHER = { reference: '7Q2M-K01D-XYZ9', price: '5 €' };

const match = (text, orders = [ORDER, OTHER]) =>
  matchStatement(text, async (references) =>
    orders.filter(({ reference }) => references.includes(reference)),
  );

const ordersIn = async (text) => (await match(text)).matches.map(({ order }) => order);

test('a reference is found among any text, however it is spaced or cased', async () => {
  const gap = fc.constantFrom('', ' ', '-', '–', '.', '/', '\t', '\r\n', '\u00a0', '","');
  const spelling = fc.tuple(
    ...[...'M4WD9KQX20HB'].flatMap((each) => [fc.constantFrom(each, each.toLowerCase()), gap]),
  );

  await fc.assert(
    fc.asyncProperty(fc.string(), spelling, fc.string(), async (before, parts, after) => {
      expect(await ordersIn(before + parts.join('') + after)).toEqual([ORDER]);
    }),
    { seed: 1031 },
  );
});

test('a reference is found where two lookups meet', async () => {
  expect(await ordersIn(`${'x'.repeat(9_995)} M4WD9KQX20HB`)).toEqual([ORDER]);
});

test.each([
  ['a CSV file', '2026-10-31,4.99,"R & B","m4wd9kqx2Ohb",1204.10'],
  ['a German export', '31.10.2026;Überweisung;SVWZ+M4WD 9KQX 20HB;4,99;EUR'],
  ['a table', 'Oct 31\tZelle from A. Buyer\tM4WD-9KQX-20HB\t$4.99'],
])('a row of %s is given with its order, and shows the price', async (_, row) => {
  const { matches } = await match(`Rent 800.00\r\n${row}\r\nCoffee 3.20`);

  expect(matches).toEqual([{ order: ORDER, rows: [row], showsPrice: true }]);
});

test('a payment over several lines is given whole', async () => {
  const payment = 'A. Buyer\nM4WD-9KQX-20HB\n+$4.99';

  const { matches } = await match(`Rent\n800.00\n\n${payment}\n\nCoffee\n3.20`);

  expect(matches).toEqual([{ order: ORDER, rows: [payment], showsPrice: true }]);
});

test('a whole price is shown by an amount with cents', async () => {
  expect((await match('7Q2MK01DXYZ9 5,00')).matches).toMatchObject([{ showsPrice: true }]);
});

test.each([
  ['a short payment', 'M4WD-9KQX-20HB 0.99'],
  ['the end of a larger amount', 'M4WD-9KQX-20HB 14.99 1,004.99'],
  ["the price in a short payment's message", '"4.99 for M4WD-9KQX-20HB",0.01'],
  ['a debit', 'M4WD-9KQX-20HB -$4.99'],
  ['a payment and its refund', 'M4WD-9KQX-20HB 4.99\nM4WD-9KQX-20HB -4.99'],
  ["the next payment's amount", 'M4WD-9KQX-20HB\n0.99\nSomeone else\n4.99'],
  ['a row with no amount', 'M4WD-9KQX-20HB'],
])('%s does not show the price', async (_, text) => {
  expect((await match(text)).matches).toMatchObject([{ showsPrice: false }]);
});

test.each([' ', '\n'])('one payment does not pay for two references parted by %j', async (gap) => {
  const orders = [ORDER, { ...OTHER, price: ORDER.price }];

  const { matches } = await match(['M4WD-9KQX-20HB', '7Q2M-K01D-XYZ9', '4.99'].join(gap), orders);

  expect(matches).toMatchObject([{ showsPrice: false }, { showsPrice: false }]);
});

test('payments on neighboring rows each show their price', async () => {
  const { matches } = await match('4.99,M4WD-9KQX-20HB\n5.00,7Q2M-K01D-XYZ9');

  expect(matches).toMatchObject([{ showsPrice: true }, { showsPrice: true }]);
});

test('a price in thousands is not shown by a thousandth of it', async () => {
  const { matches } = await match('M4WD-9KQX-20HB 1.20', [{ ...ORDER, price: '₹1,200' }]);

  expect(matches).toMatchObject([{ showsPrice: false }]);
});

test('a row with a mistyped reference is pointed out', async () => {
  const { unmatchedRows } = await match('M4WD-9KQX-20H8 4.99\n7Q2M-K01D-XYZ9 5.00\nRent 800.00');

  expect(unmatchedRows).toEqual(['M4WD-9KQX-20H8 4.99']);
});
