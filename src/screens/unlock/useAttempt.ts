import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Outcome } from '../../unlock/checkout';

function problemWith(outcome: Outcome): string | null {
  switch (outcome.status) {
    case 'open':
    case 'paid':
    case 'declined':
    case 'accepted':
    case 'noOpenOrder':
    case 'pending':
      return null;
    case 'closed':
      return "The full version isn't on sale just now. Try again later.";
    case 'offline':
      return 'Connect to the internet to unlock.';
    case 'unreachable':
      return "Couldn't reach the server, try again";
    case 'unknown':
      return 'No purchase has that ID. Check it and try again.';
    case 'isReference':
      return 'That is a payment reference. A purchase ID is longer, and comes once you have paid.';
    case 'unsaved':
      return "Couldn't save to this phone. Free up some space and try again.";
  }
}

/** The state of one call to the purchase server. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const follow = useCallback(async (attempt: Promise<Outcome>) => {
    setBusy(true);
    setProblem(null);
    const outcome = await attempt;
    const message = problemWith(outcome);
    setBusy(false);
    setProblem(message);
    // VoiceOver has no live regions.
    if (message) AccessibilityInfo.announceForAccessibility(message);
    return outcome.status;
  }, []);

  return { busy, problem, follow };
}
