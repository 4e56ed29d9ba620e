import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import type { Backing } from '../../karaoke/backing';
import { createSingAlong, type SingAlongOptions } from '../../karaoke/singAlong';
import { useNotify } from '../../ui/Notices';
import { useApp } from '../app/useApp';

const BACKING_LOST = "The backing track couldn't play. If a call or an alarm is on, try after it.";

/** The current go at a song. It pauses when the screen is left or covered. */
export function useSingAlong(reachesLimit: SingAlongOptions['reachesLimit']) {
  const { services } = useApp();
  const notify = useNotify();
  const create = (backing: Backing | null) =>
    createSingAlong(services, { backing, reachesLimit, onBackingLost: () => notify(BACKING_LOST) });

  const [singAlong, setSingAlong] = useState(() => create(null));
  const status = useSyncExternalStore(singAlong.subscribe, singAlong.status);
  useFocusEffect(useCallback(() => singAlong.pause, [singAlong]));

  /** Drops the recording, so ask first. */
  const startOver = (backing: Backing | null) => setSingAlong(create(backing));
  return { singAlong, status, startOver };
}
