import { useCallback } from 'react';

import { idlePoseAt } from '../../choreography/livePoseAt';
import { poseAt } from '../../choreography/poseAt';
import { positionAt } from '../../playback/clock';
import type { Staging } from '../../stage/staging';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';
import type { Playback } from '../playback/usePlayback';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';

interface Props {
  staging: Staging;
  clock: Playback['clock'];
  singing: boolean;
}

/** One canvas for song after song. In a silence the faces idle, and never freeze mid-word. */
export function ProjectedStage({ staging: { faces, layout }, clock, singing }: Props) {
  const scored = useSingle(useApp().performance.onStage);
  const score = singing && typeof scored === 'object' ? scored.score : undefined;
  const eyes = useEyes();
  const pumpkinCount = faces.length;

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      return score
        ? poseAt(score, positionAt(clock.get(), nowMs))
        : idlePoseAt(pumpkinCount, eyes, nowMs);
    },
    [clock, eyes, pumpkinCount, score],
  );

  return <Stage fill faces={faces} layout={layout} posesAt={posesAt} />;
}
