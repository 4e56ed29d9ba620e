import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import type { OrderList, OrderSummary } from './answers';
import { requireToken } from './requireToken';
import { matchStatement } from './statement';
import { isReference, tidyCode } from '../../src/unlock/codes';
import { Refusal } from '../errors';
import type { Order, Orders } from '../orders';
import { listStuckReceipts, retryFailedReceipts } from '../receiptQueue';
import type { Settings } from '../settings';

/** Several thousand rows. */
const MAX_STATEMENT_BYTES = 1_000_000;

const typedReference = z
  .string()
  .transform(tidyCode)
  .refine(isReference, 'Not a payment reference');

const typedText = z
  .string()
  .trim()
  .min(1)
  .max(500)
  .refine((text) => !text.includes('\0'), 'Must not hold a NUL character');

const orderPath = z.object({ reference: typedReference });

const listQuery = z.object({
  status: z.enum(['pending', 'paid', 'declined']).optional(),
  search: typedText.optional(),
  after: typedReference.optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});

const declineBody = z.object({ message: typedText.default('Your payment was declined.') });

const statementBody = z.object({ text: z.string() });

interface Options {
  pool: Pool;
  orders: Orders;
  settings: Settings;
}

export async function operatorRoutes(app: FastifyInstance, { pool, orders, settings }: Options) {
  requireToken(app, settings.OPERATOR_TOKEN);
  allowEmptyBodies(app);

  async function findOrder(request: FastifyRequest): Promise<Order> {
    const [order] = await orders.findByReferences([referenceOf(request)]);
    if (!order) throw new Refusal(404, 'No order has that reference');
    return order;
  }

  /** Settling an order the same way twice is harmless, so a script may retry. */
  async function reportSettled(request: FastifyRequest, status: Order['status']) {
    const order = await findOrder(request);
    if (order.status !== status) throw new Refusal(409, `That order is already ${order.status}`);
    request.log.info({ reference: order.reference, status }, 'Order settled');
    return summarize(order);
  }

  app.get('/orders', async (request): Promise<OrderList> => {
    const { after, limit, ...filter } = listQuery.parse(request.query);
    const found = await orders.list(filter, { after, limit: limit + 1 });
    return {
      orders: found.slice(0, limit).map(summarize),
      total: await orders.count(filter),
      hasOlder: found.length > limit,
    };
  });

  app.get('/orders/:reference', findOrder);

  app.post('/orders/:reference/confirm', async (request) => {
    await orders.confirm(referenceOf(request));
    return reportSettled(request, 'paid');
  });

  app.post('/orders/:reference/decline', async (request) => {
    await orders.decline(referenceOf(request), declineBody.parse(request.body ?? {}).message);
    return reportSettled(request, 'declined');
  });

  app.post('/statement', { bodyLimit: MAX_STATEMENT_BYTES }, (request) =>
    matchStatement(statementBody.parse(request.body).text, async (references) =>
      (await orders.findByReferences(references)).map(summarize),
    ),
  );

  app.get('/receipts', () => listStuckReceipts(pool, settings));

  app.post('/receipts/retry', async () => ({ retried: await retryFailedReceipts(pool) }));
}

/** Scripts name a content type even when they send nothing, which Fastify refuses. */
function allowEmptyBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

function referenceOf(request: FastifyRequest): string {
  return orderPath.parse(request.params).reference;
}

function summarize({ reference, status, price, email, openedAt, settledAt }: Order): OrderSummary {
  const dates = { openedAt: openedAt.toISOString(), settledAt: settledAt?.toISOString() ?? null };
  return { reference, status, price, email, ...dates };
}
