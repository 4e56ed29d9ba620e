import { useCallback, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { CHORUS, SIX_PUMPKINS } from './showChecks';
import { poseAt } from '../../src/choreography/poseAt';
import type { Score } from '../../src/choreography/score';
import { Stage } from '../../src/components/stage/Stage';
import { clockNow } from '../../src/playback/clock';
import { stagingOf } from '../../src/stage/staging';

const { faces, layout } = stagingOf(SIX_PUMPKINS, null);

/** Six pumpkins sing the chorus, and add each frame that they draw to `frameCount`. */
export function ChorusStage({
  score,
  frameCount,
}: {
  score: Score;
  frameCount: SharedValue<number>;
}) {
  const [songStartMs] = useState(() => clockNow() - CHORUS.startMs);
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      frameCount.set(frameCount.get() + 1);
      return poseAt(score, nowMs - songStartMs);
    },
    [frameCount, score, songStartMs],
  );
  return <Stage faces={faces} layout={layout} posesAt={posesAt} />;
}
