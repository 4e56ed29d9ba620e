// What the operator's routes answer. The page imports these too.

/** An order without its purchase id, because scripts log what they are told. */
export interface OrderSummary {
  reference: string;
  status: 'pending' | 'paid' | 'declined';
  price: string | null;
  email: string | null;
  openedAt: string;
  settledAt: string | null;
}

export interface OrderList {
  orders: OrderSummary[];
  /** On all pages together. */
  total: number;
  hasOlder: boolean;
}

export interface StatementMatch {
  order: OrderSummary;
  /** The statement's own text, once for each time that it quotes the reference. */
  rows: string[];
  showsPrice: boolean;
}

export interface StatementReport {
  matches: StatementMatch[];
  /** Rows that quote what looks like a reference, though no order has it. */
  unmatchedRows: string[];
}

export interface StuckReceipt {
  reference: string;
  email: string;
  error: string;
}

export interface StuckReceipts {
  /** The newest hundred. */
  receipts: StuckReceipt[];
  total: number;
}
