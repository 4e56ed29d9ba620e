import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getNetworkStateAsync } from 'expo-network';
import { AppState, Linking } from 'react-native';

import type { System } from '../services/system';

const AWAKE_TAG = 'show';
let awakeHolds = 0;

/**
 * Android flags only the window that it has at the first hold, and may since have made a new one,
 * so each change starts afresh. It refuses only while the app has no window to keep on.
 */
async function changeAwakeHolds(by: number) {
  awakeHolds += by;
  await deactivateKeepAwake(AWAKE_TAG);
  if (awakeHolds > 0) await activateKeepAwakeAsync(AWAKE_TAG);
}

export const phoneSystem: System = {
  newId: randomUUID,

  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,

  async copyText(text) {
    await setStringAsync(text);
  },

  openSettings: () => Linking.openSettings(),

  keepAwake() {
    changeAwakeHolds(1).catch(console.warn);
    return () => void changeAwakeHolds(-1).catch(console.warn);
  },

  onForegroundChange(listener) {
    // iOS also reports "inactive", as under Control Center, where the app runs on.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
