import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { createSingAlong, type SingAlongOptions } from '../../karaoke/singAlong';
import { useApp } from '../app/useApp';

/** A recording with no backing. It pauses when the screen is left or covered. */
export function useSingAlong(reachesLimit: SingAlongOptions['reachesLimit']) {
  const { services } = useApp();
  const create = () => createSingAlong(services, { backing: null, reachesLimit });

  const [singAlong, setSingAlong] = useState(create);
  const status = useSyncExternalStore(singAlong.subscribe, singAlong.status);
  useFocusEffect(useCallback(() => singAlong.pause, [singAlong]));

  /** Drops the recording, so ask first. */
  const startOver = () => setSingAlong(create());
  return { singAlong, status, startOver };
}
