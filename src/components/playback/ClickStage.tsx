import { useCallback } from 'react';

import type { Playback } from './usePlayback';
import { easeMouth, type Mouth, mouthOf, RESTING_MOUTH } from '../../choreography/mouth';
import { plainPoseAt } from '../../choreography/plainPoseAt';
import { positionAt } from '../../playback/clock';
import { msSinceClick } from '../../playback/madeSounds';
import { Stage, type StageProps } from '../stage/Stage';

const OPEN_FOR_MS = 100;
const WIDE_OPEN = mouthOf('ah', 1);

/** The eyes hold still, so that only the mouth can be taken for the beat. */
const STILL_EYES = { blink: false, glance: false, followSinger: false };

/** It opens in a single frame, since a sharp edge is the easiest to match to a sound. */
function mouthAt(positionMs: number): Mouth {
  'worklet';
  return easeMouth(WIDE_OPEN, RESTING_MOUTH, msSinceClick(positionMs) - OPEN_FOR_MS);
}

type Props = Pick<Playback, 'clock'> & Pick<StageProps, 'faces' | 'layout' | 'fill'>;

/** Every face opens its mouth on each click. */
export function ClickStage({ clock, ...stage }: Props) {
  const pumpkinCount = stage.layout.placements.length;
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const reading = clock.get();
      const mouth = reading.running ? mouthAt(positionAt(reading, nowMs)) : RESTING_MOUTH;
      const singers = Array.from({ length: pumpkinCount }, (_, index) => index + 1);
      return plainPoseAt({ pumpkinCount, singers, eyes: STILL_EYES, mouth }, nowMs);
    },
    [clock, pumpkinCount],
  );
  return <Stage {...stage} posesAt={posesAt} />;
}
