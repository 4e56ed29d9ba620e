import type { PurchaseService } from '../services/purchases';

export function createPhonePurchases(): PurchaseService {
  return {};
}
