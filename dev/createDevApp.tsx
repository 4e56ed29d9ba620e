import { App } from '../src/App';
import type { DeviceServices } from '../src/services';
import { createFakePurchases } from './fakePurchases';

export function createDevApp(device: DeviceServices) {
  const services = { ...device, purchases: createFakePurchases() };
  return function DevApp() {
    return <App services={services} />;
  };
}
