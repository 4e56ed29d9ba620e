import { seedShow } from './seedShow';
import { createTestServices } from './services';
import { openApp } from '../../src/openApp';

/** Opens the app, without its screens, on one ready show. Takes `seedShow`'s options. */
export async function appWithShow(options) {
  const services = createTestServices();
  const seeded = await seedShow(services, options);
  return { ...(await openApp(services)), ...seeded };
}
