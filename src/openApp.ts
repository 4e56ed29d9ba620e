import { openLibrary } from './library/library';
import type { Services } from './services';

/** What lives as long as the app does. Screens reach it with `useApp`. */
export type OpenApp = Awaited<ReturnType<typeof openApp>>;

export async function openApp(services: Services) {
  const library = await openLibrary(services.database);
  return { services, library };
}
