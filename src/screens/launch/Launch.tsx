import { type ReactNode, useEffect, useState } from 'react';

import { SaveWarning } from './SaveWarning';
import { UnreadableLibrary } from './UnreadableLibrary';
import { AppContext } from '../../components/app/useApp';
import { openApp, type OpenApp } from '../../openApp';
import type { Services } from '../../services';
import { setLibraryAside } from '../../storage/setLibraryAside';

type Outcome = { app: OpenApp } | { error: unknown };

function outcomeOf(opening: Promise<OpenApp>): Promise<Outcome> {
  return opening.then(
    (app) => ({ app }),
    (error: unknown) => ({ error }),
  );
}

/** Opens the user's library, then shows the app. */
export function Launch({ services, children }: { services: Services; children: ReactNode }) {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    void outcomeOf(openApp(services)).then(setOutcome);
  }, [services]);

  function reopenAfter(step: Promise<void>) {
    setOutcome(undefined);
    void outcomeOf(step.then(() => openApp(services))).then(setOutcome);
  }

  if (!outcome) return null;
  if ('error' in outcome) {
    return (
      <UnreadableLibrary
        error={outcome.error}
        onRetry={() => reopenAfter(Promise.resolve())}
        onStartNew={() => reopenAfter(setLibraryAside(services))}
      />
    );
  }
  return (
    <AppContext value={outcome.app}>
      {children}
      <SaveWarning />
    </AppContext>
  );
}
