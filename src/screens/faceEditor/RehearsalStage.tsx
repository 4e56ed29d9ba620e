import { useCallback } from 'react';

import { livePoseAt } from '../../choreography/livePoseAt';
import { vowelLoopAt } from '../../choreography/vowelLoop';
import { Stage } from '../../components/stage/Stage';
import { useEyes } from '../../components/stage/useEyes';
import type { Show } from '../../show/show';
import { lineUp } from '../../stage/layout';

interface Props {
  show: Show;
  singer: number;
  onPressFace: (pumpkin: number) => void;
}

/** The whole line-up, with one pumpkin running through its mouth shapes. */
export function RehearsalStage({ show: { pumpkins, pumpkinCount }, singer, onPressFace }: Props) {
  const eyes = useEyes();
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const mouth = vowelLoopAt(nowMs);
      return livePoseAt(
        { pumpkinCount, shareMode: 'turns', eyes, singers: [singer], mouth },
        nowMs,
      );
    },
    [pumpkinCount, eyes, singer],
  );
  return (
    <Stage
      faces={pumpkins.map(({ face }) => face)}
      layout={lineUp(pumpkins, pumpkinCount)}
      posesAt={posesAt}
      onPressFace={pumpkinCount > 1 ? onPressFace : undefined}
    />
  );
}
