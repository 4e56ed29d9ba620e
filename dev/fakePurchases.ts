import type { PurchaseService } from '../src/services/purchases';
import { tidyCode } from '../src/unlock/codes';

export const TEST_PURCHASE_ID = 'test_purchase_123';

const PAID = { status: 'paid', id: TEST_PURCHASE_ID } as const;

/** Every order is paid at once, and only the test purchase can be restored. */
export function createFakePurchases(): PurchaseService {
  return {
    buy: async () => PAID,
    restore: async (purchaseId) =>
      tidyCode(purchaseId) === tidyCode(TEST_PURCHASE_ID) ? PAID : { status: 'unknown' },
  };
}
