import type { PurchaseService } from '../services/purchases';
import { createPurchaseClient } from '../unlock/purchaseClient';

/** A release can't be built without an HTTPS address. A debug build without one sends nothing. */
export function createPhonePurchases(
  serverUrl = process.env.EXPO_PUBLIC_PURCHASE_SERVER_URL,
): PurchaseService {
  if (serverUrl?.startsWith('https://')) return createPurchaseClient(serverUrl);

  const refuse = async () => {
    throw new Error('EXPO_PUBLIC_PURCHASE_SERVER_URL must be an https:// address');
  };
  return { offer: refuse, buy: refuse, restore: refuse, resendReceipt: refuse };
}
