import { createHash, timingSafeEqual } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from './errors';
import type { Order, Orders } from './orders';
import { isReference, tidyCode } from '../src/unlock/codes';

const typedReference = z
  .string()
  .transform(tidyCode)
  .refine(isReference, 'Not a payment reference');

const orderPath = z.object({ reference: typedReference });

const listQuery = z.object({
  status: z.enum(['pending', 'paid', 'declined']).optional(),
  after: typedReference.optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});

const declineBody = z.object({
  message: z
    .string()
    .trim()
    .min(1)
    .max(500)
    .refine((text) => !text.includes('\0'), 'Must not hold a NUL character')
    .default('Your payment was declined.'),
});

interface Options {
  orders: Orders;
  token: string;
}

export async function operatorRoutes(app: FastifyInstance, { orders, token }: Options) {
  app.addHook('onRequest', async (request, reply) => {
    const given = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    if (!timingSafeEqual(digest(given), digest(token))) {
      reply.header('WWW-Authenticate', 'Bearer');
      throw new Refusal(401, 'Send the operator token as "Authorization: Bearer TOKEN"');
    }
  });

  async function findOrder(request: FastifyRequest): Promise<Order> {
    const order = await orders.find(referenceOf(request));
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

  app.get('/orders', async (request) => {
    const page = await orders.list(listQuery.parse(request.query));
    return { orders: page.map(summarize) };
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
}

function referenceOf(request: FastifyRequest): string {
  return orderPath.parse(request.params).reference;
}

/** Leaves out the purchase id, because scripts log what they are told. */
function summarize({ reference, status, price, email, openedAt, settledAt }: Order) {
  return { reference, status, price, email, openedAt, settledAt };
}

/** Digests all have one length, which a constant-time comparison needs. */
function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
