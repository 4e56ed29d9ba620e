import { useCallback } from 'react';

import { idlePoseAt } from '../../choreography/plainPoseAt';
import type { PorchPumpkins } from '../../show/porch';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';

/** Full-screen faces that only look around. */
export function IdleStage({ faces, layout }: PorchPumpkins) {
  const eyes = useEyes();
  const count = faces.length;
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      return idlePoseAt(count, eyes, nowMs);
    },
    [count, eyes],
  );
  return <Stage fill faces={faces} layout={layout} posesAt={posesAt} />;
}
