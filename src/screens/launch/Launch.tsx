import { type ReactNode, useEffect, useState } from 'react';

import { SaveWarning } from './SaveWarning';
import { UnreadableLibrary } from './UnreadableLibrary';
import { AppContext } from '../../components/app/useApp';
import { openApp, type OpenApp } from '../../openApp';
import type { Services } from '../../services';
import { setLibraryAside } from '../../storage/setLibraryAside';

type Outcome = { app: OpenApp } | { error: unknown };

/** Android can mount the app again in the same JavaScript, where its jobs are still running. */
const launches = new WeakMap<Services, Promise<Outcome>>();

function launch(services: Services, firstStep = Promise.resolve()): Promise<Outcome> {
  const outcome = firstStep
    .then(async () => ({ app: await openApp(services) }))
    .catch((error: unknown) => ({ error }));
  launches.set(services, outcome);
  return outcome;
}

/** Opens the user's library, then shows the app. */
export function Launch({ services, children }: { services: Services; children: ReactNode }) {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    void (launches.get(services) ?? launch(services)).then(setOutcome);
  }, [services]);

  function relaunch(firstStep?: Promise<void>) {
    setOutcome(undefined);
    void launch(services, firstStep).then(setOutcome);
  }

  if (!outcome) return null;
  if ('error' in outcome) {
    return (
      <UnreadableLibrary
        error={outcome.error}
        onRetry={() => relaunch()}
        onStartNew={() => relaunch(setLibraryAside(services))}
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
