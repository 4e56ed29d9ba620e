import type { DeviceServices } from '../src/services';
import type { Database } from '../src/services/database';

/** What the dev entry runs on: a phone, or the browser preview. */
export interface Device {
  services: DeviceServices;
  /** Apart from the library's, for Check this phone. */
  scratchDatabase: Database;
  /** Reports each time the developer asks for Check this phone. */
  onCheckWanted(listener: () => void): void;
}
