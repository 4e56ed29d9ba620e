import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { StagedShow } from '../../playback/showOnStage';
import { useApp } from '../app/useApp';

/** Puts a show on whenever its screen comes to the front. */
export function useOpenShow(showId: string, material: 'trimmed' | 'whole'): void {
  const { openShow } = useApp().performance;
  useFocusEffect(useCallback(() => openShow(showId, material), [material, openShow, showId]));
}

/** Something about the show that was put on. React renders only when it changes. */
export function useStagedShow<Value>(
  showId: string,
  select: (staged: StagedShow | 'loading' | 'failed') => Value,
): Value {
  const { onStage } = useApp().performance;
  return useSyncExternalStore(onStage.subscribe, () =>
    select(onStage.showId() === showId ? onStage.get() : 'loading'),
  );
}
