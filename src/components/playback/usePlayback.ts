import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { ClockReading } from '../../playback/clock';
import type { Player } from '../../playback/player';

export interface Playback extends Pick<Player, 'play' | 'pause' | 'seek' | 'positionMs'> {
  /** The time to draw, with the user's offset applied. It reaches the UI thread without a render. */
  clock: SharedValue<ClockReading>;
  playing: boolean;
}

/** A player as a screen sees it. It is paused when the screen is left or covered. */
export function usePlayback(player: Player): Playback {
  const { pause } = player;
  useFocusEffect(useCallback(() => pause, [pause]));
  return useLastingPlayback(player);
}

/** The same, for a player that plays on without the screen. */
export function useLastingPlayback(player: Player): Playback {
  const { play, pause, seek, positionMs } = player;
  const clock = useSharedValue(player.reading());
  // A covered screen must not follow, or steer, what the one in front is playing.
  const inFront = useIsFocused();
  const playing = useSyncExternalStore(player.subscribe, player.status) === 'playing' && inFront;

  useEffect(() => {
    if (!inFront) return;
    const update = () => clock.set(player.reading());
    update();
    return player.subscribe(update);
  }, [clock, inFront, player]);

  return useMemo(
    () => ({ clock, playing, play, pause, seek, positionMs }),
    [clock, playing, play, pause, seek, positionMs],
  );
}
