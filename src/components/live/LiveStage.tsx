import { useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { singersFor } from '../../choreography/casting';
import { livePoseAt } from '../../choreography/livePoseAt';
import { type LiveFace, liveMouthAt } from '../../karaoke/voice/liveFace';
import type { Cast } from '../../show/newShow';
import type { Staging } from '../../stage/staging';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';
import { useStaging } from '../stage/useStaging';

interface Props {
  cast: Cast;
  face: SharedValue<LiveFace>;
  /** The cast's own, unless given. */
  staging?: Staging;
  fill?: boolean;
}

/** Pumpkins that mouth the voice at the microphone. */
export function LiveStage({ cast, face, staging, fill }: Props) {
  const { shareMode } = cast;
  const own = useStaging(cast);
  const { faces, layout, partCount } = staging ?? own;
  const pumpkinCount = faces.length;
  const eyes = useEyes();
  // A microphone is taken to hear one voice.
  const singersByTurn = useMemo(
    () => Array.from({ length: partCount }, (_, turn) => singersFor(shareMode, partCount, turn, 1)),
    [partCount, shareMode],
  );

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const heard = face.get();
      const singers = singersByTurn[heard.turn % partCount] ?? [];
      const mouth = liveMouthAt(heard, nowMs);
      return livePoseAt({ pumpkinCount, shareMode, eyes, singers, mouth }, nowMs);
    },
    [eyes, face, partCount, pumpkinCount, shareMode, singersByTurn],
  );

  return <Stage faces={faces} layout={layout} posesAt={posesAt} fill={fill} />;
}
