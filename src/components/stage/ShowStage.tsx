import { useCallback, useDeferredValue } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { Stage, type StageProps } from './Stage';
import { useEyes } from './useEyes';
import { idlePoseAt } from '../../choreography/plainPoseAt';
import { poseAt } from '../../choreography/poseAt';
import { type ClockReading, positionAt } from '../../playback/clock';
import type { StagedShow } from '../../playback/showOnStage';

interface Props extends Pick<StageProps, 'onPressFace'> {
  staged: StagedShow;
  clock: SharedValue<ClockReading>;
}

/** A show's pumpkins, singing in time with its sound. */
export function ShowStage({ staged, clock, onPressFace }: Props) {
  // The screen appears, or answers a tap, before the score is planned.
  const planned = useDeferredValue<StagedShow | null>(staged, null);
  const score = planned?.getScore();
  const { faces, layout } = (planned ?? staged).staging;
  const pumpkinCount = faces.length;
  const eyes = useEyes();

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      if (!score) return idlePoseAt(pumpkinCount, eyes, nowMs);
      const reading = clock.get();
      const tMs = positionAt(reading, nowMs);
      return poseAt(score, tMs, reading.running ? undefined : nowMs);
    },
    [clock, eyes, pumpkinCount, score],
  );
  return <Stage faces={faces} layout={layout} posesAt={posesAt} onPressFace={onPressFace} />;
}
