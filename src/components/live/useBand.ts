import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { SingAlong } from '../../karaoke/singAlong';
import { clockNow, follow, stoppedAt } from '../../playback/clock';
import { useOffset } from '../playback/useOffset';

/** The music of a sing-along's backing, and a clock for the UI thread that runs while it plays. */
export function useBand(singAlong?: SingAlong) {
  const backing = singAlong?.backing();
  const band = backing?.kind === 'audio' ? backing.analysis : backing?.band;
  const clock = useSharedValue(stoppedAt(0));
  const { offsetMs } = useOffset();

  useEffect(() => {
    const heardMs = () => (singAlong?.positionMs() ?? 0) - offsetMs;
    let reading = stoppedAt(heardMs());
    clock.set(reading);
    if (!singAlong || !band) return;
    return singAlong.subscribe(() => {
      const positionMs = heardMs();
      // A backing takes a moment to start.
      const hasStarted = reading.running || positionMs > reading.positionMs;
      const isPlaying = singAlong.status() === 'singing' && hasStarted;
      reading = isPlaying ? follow(reading, positionMs, clockNow()) : stoppedAt(positionMs);
      clock.set(reading);
    });
  }, [band, clock, offsetMs, singAlong]);

  return { band, clock };
}
