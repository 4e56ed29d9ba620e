import { useCallback } from 'react';

import { idlePoseAt } from '../../choreography/livePoseAt';
import type { Layout } from '../../library/records/layout';
import type { Pumpkin } from '../../library/records/pumpkin';
import { lineUp } from '../../stage/layout';
import { Stage } from './Stage';
import { useEyes } from './useEyes';

interface Props {
  pumpkins: readonly Pumpkin[];
  count: number;
  /** The line-up, unless given. */
  layout?: Layout;
  fill?: boolean;
}

/** Pumpkins waiting for a song: they breathe, blink and look around. */
export function IdleStage({ pumpkins, count, layout, fill }: Props) {
  const eyes = useEyes();
  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      return idlePoseAt(count, eyes, nowMs);
    },
    [count, eyes],
  );
  return (
    <Stage
      faces={pumpkins.map(({ face }) => face)}
      layout={layout ?? lineUp(pumpkins, count)}
      posesAt={posesAt}
      fill={fill}
    />
  );
}
