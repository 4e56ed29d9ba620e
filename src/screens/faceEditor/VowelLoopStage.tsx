import { useCallback } from 'react';

import { plainPoseAt } from '../../choreography/plainPoseAt';
import { vowelLoopAt } from '../../choreography/vowelLoop';
import { Stage } from '../../components/stage/Stage';
import { useEyes } from '../../components/stage/useEyes';
import type { Staging } from '../../stage/staging';

interface Props {
  staging: Staging;
  singer: number;
  onPressFace: (pumpkin: number) => void;
}

/** The whole stage, with one pumpkin running through its mouth shapes. */
export function VowelLoopStage({ staging: { faces, layout }, singer, onPressFace }: Props) {
  const eyes = useEyes();
  const pumpkinCount = faces.length;
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const mouth = vowelLoopAt(nowMs);
      return plainPoseAt({ pumpkinCount, eyes, singers: [singer], mouth }, nowMs);
    },
    [pumpkinCount, eyes, singer],
  );
  return (
    <Stage
      faces={faces}
      layout={layout}
      posesAt={posesAt}
      onPressFace={pumpkinCount > 1 ? onPressFace : undefined}
    />
  );
}
