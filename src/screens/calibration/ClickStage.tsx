import { useCallback } from 'react';

import { livePoseAt } from '../../choreography/livePoseAt';
import { easeMouth, type Mouth, mouthOf, RESTING_MOUTH } from '../../choreography/mouth';
import type { Playback } from '../../components/playback/usePlayback';
import { Stage } from '../../components/stage/Stage';
import { positionAt } from '../../playback/clock';
import { CLICK_INTERVAL_MS } from '../../playback/madeSounds';
import { DEFAULT_PUMPKINS } from '../../show/characters';
import { lineUp } from '../../stage/layout';

const OPEN_FOR_MS = 100;
const WIDE_OPEN = mouthOf('ah', 1);

const FACES = DEFAULT_PUMPKINS.slice(0, 1).map(({ face }) => face);
const LAYOUT = lineUp(DEFAULT_PUMPKINS, 1);

/** The eyes hold still, so that only the mouth can be taken for the beat. */
const SOLOIST = {
  pumpkinCount: 1,
  shareMode: 'solo',
  singers: [1],
  eyes: { blink: false, glance: false, followSinger: false },
} as const;

/** It opens in a single frame, since a sharp edge is the easiest to match to a sound. */
function mouthAt(positionMs: number): Mouth {
  'worklet';
  if (positionMs < CLICK_INTERVAL_MS) return RESTING_MOUTH;
  return easeMouth(WIDE_OPEN, RESTING_MOUTH, (positionMs % CLICK_INTERVAL_MS) - OPEN_FOR_MS);
}

export function ClickStage({ clock }: Pick<Playback, 'clock'>) {
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const reading = clock.get();
      const mouth = reading.running ? mouthAt(positionAt(reading, nowMs)) : RESTING_MOUTH;
      return livePoseAt({ ...SOLOIST, mouth }, nowMs);
    },
    [clock],
  );
  return <Stage faces={FACES} layout={LAYOUT} posesAt={posesAt} />;
}
