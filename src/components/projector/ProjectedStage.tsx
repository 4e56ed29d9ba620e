import { useCallback } from 'react';

import { idlePoseAt } from '../../choreography/livePoseAt';
import { poseAt } from '../../choreography/poseAt';
import { positionAt } from '../../playback/clock';
import type { Layout } from '../../show/layout';
import type { Show } from '../../show/show';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';
import type { Playback } from '../playback/usePlayback';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';

interface Props {
  show: Show;
  layout: Layout;
  clock: Playback['clock'];
  singing: boolean;
}

/** One canvas for song after song. In a silence the faces idle, and never freeze mid-word. */
export function ProjectedStage({
  show: { pumpkins, pumpkinCount },
  layout,
  clock,
  singing,
}: Props) {
  const scored = useSingle(useApp().performance.onStage);
  const score = singing && typeof scored === 'object' ? scored.score : undefined;
  const eyes = useEyes();

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      return score
        ? poseAt(score, positionAt(clock.get(), nowMs))
        : idlePoseAt(pumpkinCount, eyes, nowMs);
    },
    [clock, eyes, pumpkinCount, score],
  );

  return <Stage fill faces={pumpkins.map(({ face }) => face)} layout={layout} posesAt={posesAt} />;
}
