import { createPreviewDatabase } from './database';
import { loadPreviewServices } from './services';
import type { Device } from '../device';

export async function loadPreviewDevice(): Promise<Device> {
  return {
    services: await loadPreviewServices(),
    scratchDatabase: createPreviewDatabase('check'),
    onCheckWanted(listener) {
      if (location.search === '?check') listener();
    },
  };
}
