import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Outcome } from '../../unlock/checkout';

function problemWith(outcome: Outcome): string | null {
  switch (outcome.status) {
    case 'paid':
    case 'pending':
      return null;
    case 'declined':
      return outcome.message;
    case 'closed':
      return "The full version isn't on sale just now. Try again later.";
    case 'offline':
      return 'Connect to the internet to unlock.';
    case 'unreachable':
      return "Couldn't reach the server, try again";
    case 'unknown':
      return 'No purchase has that ID. Check it and try again.';
    case 'unsaved':
      return "Couldn't save to this phone. Free up some space and try again.";
  }
}

/** The state of one try at buying or restoring. */
export function useAttempt(onUnlocked?: (purchaseId: string) => void) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const follow = useCallback(
    async (attempt: Promise<Outcome>) => {
      setBusy(true);
      setProblem(null);
      const outcome = await attempt;
      const message = problemWith(outcome);
      setBusy(false);
      setProblem(message);
      // VoiceOver has no live regions.
      if (message) AccessibilityInfo.announceForAccessibility(message);
      if (outcome.status === 'paid') onUnlocked?.(outcome.id);
      return outcome.status;
    },
    [onUnlocked],
  );

  return { busy, problem, follow };
}
