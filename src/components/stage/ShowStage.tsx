import { useCallback } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { Stage, type StageProps } from './Stage';
import { useStaging } from './useStaging';
import { poseAt } from '../../choreography/poseAt';
import type { Score } from '../../choreography/score';
import { type ClockReading, positionAt } from '../../playback/clock';
import type { Show } from '../../show/show';

interface Props extends Pick<StageProps, 'onPressFace'> {
  show: Show;
  score: Score;
  clock: SharedValue<ClockReading>;
}

/** A show's pumpkins, singing in time with its sound. */
export function ShowStage({ show, score, clock, onPressFace }: Props) {
  const { faces, layout } = useStaging(show);
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const reading = clock.get();
      const tMs = positionAt(reading, nowMs);
      return poseAt(score, tMs, reading.running ? undefined : nowMs);
    },
    [score, clock],
  );
  return <Stage faces={faces} layout={layout} posesAt={posesAt} onPressFace={onPressFace} />;
}
