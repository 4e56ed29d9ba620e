import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useApp } from '../../components/app/useApp';
import { useNotify } from '../../ui/Notices';

/** Tells of a payment that is confirmed while the user is on another screen. */
export function UnlockNotice() {
  const { unlock } = useApp();
  const navigation = use(NavigationContainerRefContext);
  const notify = useNotify();

  useEffect(
    () =>
      unlock.onUnlocked(() => {
        if (navigation?.getCurrentRoute()?.name === 'Unlock') return;
        notify('The full version is yours. Its purchase ID is in Settings: keep a copy.');
      }),
    [navigation, notify, unlock],
  );
  return null;
}
