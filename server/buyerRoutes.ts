import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Orders } from './orders';
import type { Settings } from './settings';
import { findPurchaseId } from '../src/unlock/codes';
import {
  type Answer,
  httpCodeOf,
  type OfferAnswer,
  type OrderAnswer,
  type OrderRequest,
  orderRequest,
  resendRequest,
  restoreRequest,
} from '../src/unlock/protocol';

const CLOSED = { status: 'closed' } as const;

interface Options {
  orders: Orders;
  settings: Settings;
}

export async function buyerRoutes(app: FastifyInstance, { orders, settings }: Options) {
  const { PRICE: price, PAYMENT_INSTRUCTIONS: instructions, CONTACT: contact } = settings;
  const offer: OfferAnswer =
    price && instructions && contact
      ? { status: 'open', price, instructions, contact, usualWait: settings.USUAL_WAIT }
      : CLOSED;

  /** A closed server still reports on the orders that it has. */
  async function reportOn(request: OrderRequest): Promise<OrderAnswer> {
    if (offer.status === 'open') await orders.open(request, offer.price);
    if (request.email !== undefined) await orders.setEmail(request);

    const order = await orders.findByRequestId(request.requestId);
    if (order?.status === 'paid') return { status: 'paid', purchaseId: order.purchaseId };
    if (order?.status === 'declined') {
      return { status: 'declined', reference: order.reference, message: order.message };
    }
    if (!order || !instructions) return CLOSED;
    return {
      status: 'pending',
      reference: order.reference,
      instructions,
      price: order.price ?? undefined,
      email: order.email ?? undefined,
    };
  }

  app.get('/offer', (_, reply) => send(reply, offer));

  app.post('/orders', async (request, reply) =>
    send(reply, await reportOn(orderRequest.parse(request.body))),
  );

  app.post('/restore', async (request, reply) => {
    const purchaseId = findPurchaseId(restoreRequest.parse(request.body).purchaseId);
    const isPaid = purchaseId !== undefined && (await orders.isPaid(purchaseId));
    return send(reply, isPaid ? { status: 'paid', purchaseId } : { status: 'unknown' });
  });

  // The answer never varies, so that it doesn't tell who has bought the app.
  app.post('/resend', async (request, reply) => {
    await orders.queueReceiptsAgain(resendRequest.parse(request.body).email);
    return send(reply, { status: 'accepted' });
  });
}

function send(reply: FastifyReply, answer: Answer) {
  return reply.code(httpCodeOf(answer)).send(answer);
}
