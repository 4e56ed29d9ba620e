/** What a buyer is told before they order. */
export interface Offer {
  price: string;
  instructions: string;
  /** How long a payment takes to be confirmed, such as "an hour". */
  usualWait: string;
  contact: string;
}

export interface OrderRequest {
  /** A UUID that names the order. Sending it again finds the same order. */
  requestId: string;
  /** Where the receipt goes. Null removes the order's address, and none leaves it as it is. */
  email?: string | null;
}

/** How to pay for an open order. */
export interface Payment {
  /** What the buyer quotes, so that the operator can match their money to the order. */
  reference: string;
  instructions: string;
  price?: string;
  /** Where the server will send the receipt. */
  email?: string;
}

/** The server takes no orders just now. */
type Closed = { status: 'closed' };

export type OfferReply = ({ status: 'open' } & Offer) | Closed;

export type OrderReply =
  | { status: 'paid'; id: string }
  | { status: 'pending'; payment: Payment }
  | { status: 'declined'; reference: string; message: string }
  | Closed;

export type RestoreReply = { status: 'paid'; id: string } | { status: 'unknown' };

/** Every call rejects unless the server gives a complete answer in time. */
export interface PurchaseService {
  /** Sends nothing about the user. */
  offer(): Promise<OfferReply>;
  /** Opens an order, or reports on it if it is already open. */
  buy(order: OrderRequest): Promise<OrderReply>;
  restore(purchaseId: string): Promise<RestoreReply>;
  /** Has the receipts of this address mailed again. The reply doesn't say if there are any. */
  resendReceipt(email: string): Promise<{ status: 'accepted' }>;
}
