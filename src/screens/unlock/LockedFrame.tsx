import { type ReactNode, useState } from 'react';

import { UNLOCK_HELP } from './help';
import { Problem } from './Problem';
import { RestorePrompt } from './RestorePrompt';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { Screen } from '../../ui/Screen';

interface Props {
  /** Why the main action failed. */
  problem?: string | null;
  mainAction: ReactNode;
  children: ReactNode;
}

/** What each step of buying has around it. */
export function LockedFrame({ problem, mainAction, children }: Props) {
  const [restoring, setRestoring] = useState(false);

  const restoreButton = (
    <>
      <ActionButton label="Restore" emphasis="plain" onPress={() => setRestoring(true)} />
      <HelpButton topic={UNLOCK_HELP.restore} />
    </>
  );

  const footer = (
    <>
      <Problem message={problem} />
      {mainAction}
    </>
  );

  return (
    <Screen title="Unlock" actions={restoreButton} footer={footer}>
      {children}
      <RestorePrompt visible={restoring} onClose={() => setRestoring(false)} />
    </Screen>
  );
}
