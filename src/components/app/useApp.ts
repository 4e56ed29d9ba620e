import { createContext, use } from 'react';

import type { OpenApp } from '../../openApp';

export const AppContext = createContext<OpenApp | null>(null);

export function useApp(): OpenApp {
  const app = use(AppContext);
  if (!app) throw new Error('useApp must be called inside <App>');
  return app;
}
