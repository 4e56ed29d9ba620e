import { registerDevMenuItems } from 'expo-dev-client';

import type { Device } from './device';
import { createPhoneDatabase } from '../src/phone/database';
import { createPhoneServices } from '../src/phone/services';

export const phoneDevice: Device = {
  services: createPhoneServices(),
  scratchDatabase: createPhoneDatabase('check-database'),
  onCheckWanted(callback) {
    const item = { name: 'Check this phone', callback, shouldCollapse: true };
    registerDevMenuItems([item]).catch(console.warn);
  },
};
