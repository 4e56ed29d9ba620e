import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '../../components/app/useApp';
import { useNotify } from '../../ui/Notices';
import type { Navigation } from '../routes';

/** Tells of a payment that is confirmed while the user is on another screen. */
export function UnlockNotice() {
  const { unlock } = useApp();
  const navigation = useNavigation<Navigation>();
  const notify = useNotify();

  useEffect(
    () =>
      unlock.onUnlocked(() => {
        if (navigation.getState().routes.at(-1)?.name === 'Unlock') return;
        notify('The full version is yours. Its purchase ID is in Settings: keep a copy.');
      }),
    [navigation, notify, unlock],
  );
  return null;
}
