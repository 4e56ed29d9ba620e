import { createContext, use } from 'react';

import type { OpenApp } from '../../openApp';
import type { Library } from '../../storage/library';

type WithoutWrites<Part> = Part extends { update: unknown }
  ? Omit<Part, 'put' | 'update' | 'remove'>
  : Part;

/** Screens read records, and change them only through named edits. */
interface AppForScreens extends Omit<OpenApp, 'library'> {
  library: { [Name in keyof Library]: WithoutWrites<Library[Name]> };
}

export const AppContext = createContext<AppForScreens | null>(null);

export function useApp(): AppForScreens {
  const app = use(AppContext);
  if (!app) throw new Error('useApp must be called inside <App>');
  return app;
}
