import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CheckScreen } from './check/CheckScreen';
import type { Device } from './device';
import { createFakePurchases } from './fakePurchases';
import { App } from '../src/App';
import { Themed } from '../src/ui/Themed';
import { createPurchaseClient } from '../src/unlock/purchaseClient';

const serverUrl = process.env.EXPO_PUBLIC_PURCHASE_SERVER_URL;

/** The app with fake purchases, unless it is pointed at a server, and with Check this phone. */
export function createDevApp(device: Device) {
  const purchases = serverUrl ? createPurchaseClient(serverUrl) : createFakePurchases();
  const services = { ...device.services, purchases };
  const checkedServices = { ...device.services, database: device.scratchDatabase };

  return function DevApp() {
    const [checking, setChecking] = useState(false);
    useEffect(() => device.onCheckWanted(() => setChecking(true)), []);

    if (!checking) return <App services={services} />;
    return (
      <SafeAreaProvider>
        <Themed>
          <NavigationContainer>
            <CheckScreen services={checkedServices} onClose={() => setChecking(false)} />
          </NavigationContainer>
        </Themed>
      </SafeAreaProvider>
    );
  };
}
