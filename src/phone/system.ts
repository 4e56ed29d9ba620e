import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getNetworkStateAsync } from 'expo-network';
import { AppState, Linking } from 'react-native';

import type { System } from '../services/system';

export const phoneSystem: System = {
  newId: randomUUID,

  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,

  async copyText(text) {
    await setStringAsync(text);
  },

  openSettings: () => Linking.openSettings(),

  keepAwake() {
    // A tag for each hold, so that ending one leaves the others.
    const tag = randomUUID();
    // Android refuses these only when the app has no window to keep on.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },

  onForegroundChange(listener) {
    // iOS also reports "inactive", as under Control Center, where the app runs on.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
