import type { PurchaseService } from '../services/purchases';
import { createPurchaseClient } from '../unlock/purchaseClient';

/** Without an HTTPS address nothing is sent: buying fails, and the rest of the app works. */
export function createPhonePurchases(
  serverUrl = process.env.EXPO_PUBLIC_PURCHASE_SERVER_URL,
): PurchaseService {
  if (serverUrl?.startsWith('https://')) return createPurchaseClient(serverUrl);

  const refuse = async () => {
    throw new Error('EXPO_PUBLIC_PURCHASE_SERVER_URL must be an https:// address');
  };
  return { buy: refuse, restore: refuse };
}
