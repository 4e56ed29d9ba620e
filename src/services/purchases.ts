export interface OrderRequest {
  /** A UUID that names the order. Sending it again finds the same order. */
  requestId: string;
  /** Where the receipt goes. */
  email?: string;
}

/** How to pay for an open order. */
export interface Payment {
  /** What the buyer quotes, so that the operator can match their money to the order. */
  reference: string;
  instructions: string;
  price?: string;
}

export type OrderReply =
  | { status: 'paid'; id: string }
  | { status: 'pending'; payment: Payment }
  | { status: 'declined'; message: string };

export type RestoreReply = { status: 'paid'; id: string } | { status: 'unknown' };

/** Both calls reject unless the server gives a complete answer in time. */
export interface PurchaseService {
  /** Opens an order, or reports on it if it is already open. */
  buy(order: OrderRequest): Promise<OrderReply>;
  restore(purchaseId: string): Promise<RestoreReply>;
}
