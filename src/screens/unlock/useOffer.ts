import { useEffect } from 'react';

import { useAttempt } from './useAttempt';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';

/** The remembered offer, which is asked for if there is none or it is a day old. */
export function useOffer() {
  const { library, unlock } = useApp();
  const { offer } = useSingle(library.entitlement);
  const { problem, follow } = useAttempt();

  useEffect(() => void follow(unlock.loadOffer()), [follow, unlock]);

  return { offer, problem: offer ? null : problem, retry: () => follow(unlock.loadOffer()) };
}
