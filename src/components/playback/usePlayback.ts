import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useFaceClock } from './useFaceClock';
import type { ClockReading } from '../../playback/clock';
import type { Player } from '../../playback/player';

export const SPEAKER_BUSY = 'The speaker is busy. Try again after the call or alarm.';

export interface Playback extends Pick<Player, 'play' | 'pause' | 'seek' | 'positionMs'> {
  /** The time to draw, with the user's offset applied. */
  clock: SharedValue<ClockReading>;
  playing: boolean;
}

/** A player as a screen sees it. It pauses when the screen is left or covered. */
export function usePlayback(player: Player): Playback {
  const { play, pause, seek, positionMs } = player;
  const clock = useFaceClock(player);
  const playing = useSyncExternalStore(player.subscribe, player.status) === 'playing';

  useFocusEffect(useCallback(() => pause, [pause]));

  return useMemo(
    () => ({ clock, playing, play, pause, seek, positionMs }),
    [clock, playing, play, pause, seek, positionMs],
  );
}
