import type { PurchaseService } from '../src/services/purchases';

export function createFakePurchases(): PurchaseService {
  return {};
}
