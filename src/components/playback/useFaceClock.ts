import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type ClockReading, delayed, stoppedAt } from '../../playback/clock';
import type { Player } from '../../playback/player';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';

/** Hands a player's clock to the UI thread, with the user's offset and without a render. */
export function useFaceClock(
  player: Pick<Player, 'reading' | 'subscribe'>,
): SharedValue<ClockReading> {
  const { offsetMs } = useSingle(useApp().library.settings);
  const clock = useSharedValue(stoppedAt(0));

  useEffect(() => {
    const update = () => clock.set(delayed(player.reading(), offsetMs));
    update();
    return player.subscribe(update);
  }, [clock, offsetMs, player]);

  return clock;
}
