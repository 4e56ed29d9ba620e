import { useState } from 'react';

import { Checkout } from './Checkout';
import { Unlocked } from './Unlocked';
import { useApp } from '../../components/app/useApp';
import type { ScreenProps } from '../routes';

export function UnlockScreen({ navigation, route }: ScreenProps<'Unlock'>) {
  const { entitlement } = useApp().library;
  // The stored record changes before it is saved, and success is shown only after.
  const [purchaseId, setPurchaseId] = useState(entitlement.get().purchaseId);

  return purchaseId === null ? (
    <Checkout limit={route.params?.limit} onUnlocked={setPurchaseId} />
  ) : (
    <Unlocked purchaseId={purchaseId} onDone={() => navigation.goBack()} />
  );
}
