import { useCallback, useDeferredValue } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { Stage, type StageProps } from './Stage';
import { useEyes } from './useEyes';
import { useStaging } from './useStaging';
import { idlePoseAt } from '../../choreography/plainPoseAt';
import { poseAt } from '../../choreography/poseAt';
import type { Score } from '../../choreography/score';
import { type ClockReading, positionAt } from '../../playback/clock';
import type { Show } from '../../show/show';

interface Props extends Pick<StageProps, 'onPressFace'> {
  show: Show;
  /** Null until the song's analysis has been read. */
  getScore: (() => Score) | null;
  clock: SharedValue<ClockReading>;
}

/** A show's pumpkins, singing in time with its sound. */
export function ShowStage({ show, getScore, clock, onPressFace }: Props) {
  // The screen appears, or answers a tap, before the score is planned.
  const deferredGetScore = useDeferredValue(getScore, null);
  const score = deferredGetScore?.();
  const { faces, layout } = useStaging(show);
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
