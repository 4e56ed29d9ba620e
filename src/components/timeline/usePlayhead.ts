import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import {
  type DerivedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { clockNow, positionAt } from '../../playback/clock';
import type { Playback } from '../playback/usePlayback';

/** Often enough for words and numbers to seem to keep up with the sound. */
const GLANCE_MS = 100;

/** The song's position on the UI thread, for what moves with every frame. */
export function usePlayhead({ clock, playing }: Playback): DerivedValue<number> {
  const frameAtMs = useSharedValue(0);
  const onFrame = useCallback(() => {
    'worklet';
    frameAtMs.set(clockNow());
  }, [frameAtMs]);
  const frames = useFrameCallback(onFrame, false);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  return useDerivedValue(() => {
    const reading = clock.get();
    return positionAt(reading, Math.max(frameAtMs.get(), reading.atMs));
  });
}

/** Something that depends on the song's position. React renders only when it changes. */
export function useAtPlayhead<Value>(playback: Playback, select: (tMs: number) => Value): Value {
  const focused = useIsFocused();
  const subscribe = useCallback(
    (glance: () => void) => {
      const timer = focused ? setInterval(glance, GLANCE_MS) : undefined;
      return () => clearInterval(timer);
    },
    [focused],
  );
  return useSyncExternalStore(subscribe, () => select(playback.positionMs()));
}
