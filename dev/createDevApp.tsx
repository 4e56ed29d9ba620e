import { createFakePurchases } from './fakePurchases';
import { App } from '../src/App';
import type { DeviceServices } from '../src/services';
import { createPurchaseClient } from '../src/unlock/purchaseClient';

const serverUrl = process.env.EXPO_PUBLIC_PURCHASE_SERVER_URL;

/** The app with fake purchases, unless it is pointed at a server. */
export function createDevApp(device: DeviceServices) {
  const purchases = serverUrl ? createPurchaseClient(serverUrl) : createFakePurchases();
  const services = { ...device, purchases };
  return function DevApp() {
    return <App services={services} />;
  };
}
