import type { FastifyInstance } from 'fastify';

import type { Orders } from './orders';
import { isPurchaseId, tidyCode } from '../src/unlock/codes';
import {
  type OrderAnswer,
  orderRequest,
  type RestoreAnswer,
  restoreRequest,
} from '../src/unlock/protocol';

interface Options {
  orders: Orders;
  instructions: string;
  price?: string;
}

export async function buyerRoutes(app: FastifyInstance, { orders, instructions, price }: Options) {
  app.post('/orders', async (request): Promise<OrderAnswer> => {
    const order = await orders.openOrFind(orderRequest.parse(request.body), price);
    switch (order.status) {
      case 'pending':
        return {
          status: 'pending',
          reference: order.reference,
          instructions,
          price: order.price ?? undefined,
        };
      case 'paid':
        return { status: 'paid', purchaseId: order.purchaseId };
      case 'declined':
        return { status: 'declined', message: order.message };
    }
  });

  app.post('/restore', async (request, reply): Promise<RestoreAnswer> => {
    const purchaseId = tidyCode(restoreRequest.parse(request.body).purchaseId);
    if (isPurchaseId(purchaseId) && (await orders.isPaid(purchaseId))) {
      return { status: 'paid', purchaseId };
    }
    reply.code(404);
    return { status: 'unknown' };
  });
}
