import { useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { singersFor } from '../../choreography/casting';
import { livePoseAt } from '../../choreography/livePoseAt';
import { type LiveFace, liveMouthAt } from '../../karaoke/voice/liveFace';
import type { Layout } from '../../show/layout';
import type { Cast } from '../../show/newShow';
import { lineUp } from '../../stage/layout';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';

interface Props {
  cast: Cast;
  face: SharedValue<LiveFace>;
  /** The line-up, unless given. */
  layout?: Layout;
  fill?: boolean;
}

/** Pumpkins that mouth the voice at the microphone. */
export function LiveStage({ cast, face, layout, fill }: Props) {
  const { pumpkins, pumpkinCount, shareMode } = cast;
  const eyes = useEyes();
  // A microphone is taken to hear one voice.
  const singersByTurn = useMemo(
    () =>
      Array.from({ length: pumpkinCount }, (_, turn) =>
        singersFor(shareMode, pumpkinCount, turn, 1),
      ),
    [pumpkinCount, shareMode],
  );

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const heard = face.get();
      const singers = singersByTurn[heard.turn % pumpkinCount] ?? [];
      const mouth = liveMouthAt(heard, nowMs);
      return livePoseAt({ pumpkinCount, shareMode, eyes, singers, mouth }, nowMs);
    },
    [eyes, face, pumpkinCount, shareMode, singersByTurn],
  );

  return (
    <Stage
      faces={pumpkins.map((pumpkin) => pumpkin.face)}
      layout={layout ?? lineUp(pumpkins, pumpkinCount)}
      posesAt={posesAt}
      fill={fill}
    />
  );
}
