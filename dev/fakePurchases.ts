import type { PurchaseService } from '../src/services/purchases';

export const TEST_PURCHASE_ID = 'test_purchase_123';

const PAID = { status: 'paid', id: TEST_PURCHASE_ID } as const;

/** Every order is paid at once, and only the test purchase can be restored. */
export function createFakePurchases(): PurchaseService {
  return {
    offer: async () => ({
      status: 'open',
      price: '$4.99',
      instructions: 'This is a test purchase, so there is nothing to pay.',
      usualWait: 'a second',
      contact: 'help@example.com',
    }),
    buy: async () => PAID,
    restore: async (purchaseId) =>
      purchaseId.toLowerCase().includes(TEST_PURCHASE_ID) ? PAID : { status: 'unknown' },
    resendReceipt: async () => ({ status: 'accepted' }),
  };
}
