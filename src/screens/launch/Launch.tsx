import { type ReactNode, useEffect, useState } from 'react';

import { openApp, type OpenApp } from '../../openApp';
import type { Services } from '../../services';
import { AppContext } from '../shared/useApp';

/** Opens the user's library, then shows the app. */
export function Launch({ services, children }: { services: Services; children: ReactNode }) {
  const [app, setApp] = useState<OpenApp | null>(null);
  useEffect(() => {
    void openApp(services).then(setApp);
  }, [services]);
  return app && <AppContext value={app}>{children}</AppContext>;
}
