import { useEffect, useState } from 'react';

import { Locked } from './Locked';
import { Unlocked } from './Unlocked';
import { useApp } from '../../components/app/useApp';
import type { ScreenProps } from '../routes';

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>) {
  const { library, unlock } = useApp();
  // The stored record changes before it is saved, and success is shown only after.
  const [purchaseId, setPurchaseId] = useState(library.entitlement.get().purchaseId);
  useEffect(() => unlock.onUnlocked(setPurchaseId), [unlock]);

  return purchaseId === null ? (
    <Locked limit={route.params?.limit} />
  ) : (
    <Unlocked purchaseId={purchaseId} onDone={() => navigation.goBack()} />
  );
}
