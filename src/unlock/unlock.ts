import type { Services } from '../services';
import { createCheckout } from './checkout';
import { createMeter, type Meter } from './meter';
import type { Library } from '../storage/library';

export function createUnlock(services: Pick<Services, 'purchases' | 'system'>, library: Library) {
  const meters = new Map<string, Meter>();
  return {
    ...createCheckout(services, library),

    /** The key is a show's id, 'playlist' or 'karaoke'. */
    meterFor(key: string): Meter {
      const meter = meters.get(key) ?? createMeter(library.entitlement);
      meters.set(key, meter);
      return meter;
    },
  };
}
