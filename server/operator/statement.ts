import type { OrderSummary, StatementMatch, StatementReport } from './answers';
import { findReferences, REFERENCE_LENGTH, tidyCode, withDashes } from '../../src/unlock/codes';

/** Few enough that a long statement doesn't hold up buyers' requests. */
const PLACES_PER_QUERY = 10_000;

/** How far a row reaches to each side of its reference, since a whole export can be one line. */
const ROW_CHARACTERS = 200;
const ROW_LINES = 3;

/** `4.99`, `4,99`, `-$4.99` or `4,99-`, but no part of a date. */
const AMOUNT = /(?<![\d.]|\d[-/])([-\u2212]\p{Sc}?)?((?:0|[1-9]\d*)[.,]\d\d)(?!\.?\d)(-)?/gu;

/** As in `1,200` or `4.990`, which would otherwise be read as 1.20 and 4.99. */
const THOUSANDS_MARK = /(?<=\d)[.,'\s](?=\d{3})/g;

type FindOrders = (references: string[]) => Promise<OrderSummary[]>;

/** Where the statement quotes an order's reference. */
interface Mention {
  order: OrderSummary;
  start: number;
  end: number;
}

/** Finds the orders that a bank statement quotes, without knowing its layout. */
export async function matchStatement(
  pasted: string,
  findOrders: FindOrders,
): Promise<StatementReport> {
  const text = pasted.normalize('NFKC').replace(/\r\n?/g, '\n');

  const matches = new Map<string, StatementMatch>();
  const mentions = await findMentions(text, findOrders);
  for (const [index, mention] of mentions.entries()) {
    const { order } = mention;
    const { row, showsPrice } = readRow(text, mention);
    const match = matches.get(order.reference) ?? { order, rows: [], showsPrice: true };
    match.rows.push(row);
    const isShared =
      shareAPayment(text, mentions[index - 1], mention) ||
      shareAPayment(text, mention, mentions[index + 1]);
    // A second row may be the payment's refund.
    match.showsPrice &&= showsPrice && !isShared;
    matches.set(order.reference, match);
  }

  const unmatchedRows = text
    .split('\n')
    .filter((line) => line.split(/\s/).some((word) => isUnknownReference(word, matches)));
  return { matches: [...matches.values()], unmatchedRows };
}

/** Without its dashes, a mistyped reference can't be told from the bank's own numbers. */
function isUnknownReference(word: string, known: Map<string, unknown>): boolean {
  return /\w{4}-\w{4}-\w{4}/.test(word) && findReferences(word).some((each) => !known.has(each));
}

/**
 * Banks break a reference anywhere and join it to other words, so every run of twelve letters and
 * digits is looked up. At 60 bits, none is a reference by chance.
 */
async function findMentions(text: string, findOrders: FindOrders): Promise<Mention[]> {
  const offsets = Array.from(text.matchAll(/[a-z\d]/gi), ({ index }) => index);
  const characters = tidyCode(offsets.map((offset) => text[offset]).join('')).replaceAll('-', '');

  const mentions: Mention[] = [];
  for (let first = 0; first < offsets.length; first += PLACES_PER_QUERY) {
    const runs = offsets.slice(first, first + PLACES_PER_QUERY).flatMap((start, index) => {
      const place = first + index;
      const reference = withDashes(characters.slice(place, place + REFERENCE_LENGTH));
      const last = offsets[place + REFERENCE_LENGTH - 1];
      return last ? [{ reference, start, end: last + 1 }] : [];
    });

    const found = await findOrders(runs.map(({ reference }) => reference));
    const orders = new Map(found.map((order) => [order.reference, order]));
    for (const { reference, start, end } of runs) {
      const order = orders.get(reference);
      if (order) mentions.push({ order, start, end });
    }
  }
  return mentions;
}

/** In any layout, an amount stands between the references of two payments. */
function shareAPayment(text: string, first?: Mention, second?: Mention): boolean {
  if (!first || !second || first.order.reference === second.order.reference) return false;
  return amountsIn(text.slice(first.end, second.start)).length === 0;
}

function readRow(text: string, mention: Mention): { row: string; showsPrice: boolean } {
  const price = toNumber(
    mention.order.price?.replace(THOUSANDS_MARK, '').match(/\d+([.,]\d+)?/)?.[0],
  );
  const isPrice = (amount: number) => amount === price;
  // A payer can write the price in their message and send less. Zero is only an empty column.
  const isShort = (amount: number) => amount !== 0 && amount < price;

  const line = excerpt(text, mention, 0);
  const onLine = amountsIn(line);
  if (onLine.length > 0)
    return { row: line, showsPrice: onLine.some(isPrice) && !onLine.some(isShort) };

  // The payment is spread over several lines. Any amount nearby may be its own, so all must agree.
  const row = excerpt(text, mention, ROW_LINES);
  const nearby = amountsIn(row);
  return { row, showsPrice: nearby.length > 0 && nearby.every(isPrice) };
}

/** The mention's line, and more lines to each side, as far as a blank one. */
function excerpt(text: string, { start, end }: Mention, moreLines: number): string {
  const before = text.slice(Math.max(0, start - ROW_CHARACTERS), start).replace(/^.*\n\s*\n/s, '');
  const after = text.slice(end, end + ROW_CHARACTERS).replace(/\n\s*\n.*/s, '');
  const linesBefore = before.split('\n').slice(-1 - moreLines);
  const linesAfter = after.split('\n').slice(0, 1 + moreLines);
  return (linesBefore.join('\n') + text.slice(start, end) + linesAfter.join('\n')).trim();
}

const toNumber = (amount?: string) => Number(amount?.replace(',', '.'));
const amountsIn = (text: string) =>
  Array.from(text.matchAll(AMOUNT), ([, minus, digits, minusAfter]) =>
    minus || minusAfter ? -toNumber(digits) : toNumber(digits),
  );
