import { useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useBand } from './useBand';
import { livePoseAt } from '../../choreography/live/livePoseAt';
import { liveScoreFor } from '../../choreography/live/liveScoreFor';
import type { SingAlong } from '../../karaoke/singAlong';
import { type LiveFace, liveMouthAt } from '../../karaoke/voice/liveFace';
import { positionAt } from '../../playback/clock';
import type { Cast } from '../../show/newShow';
import type { Staging } from '../../stage/staging';
import { useSameItems } from '../app/useSameItems';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';
import { useStaging } from '../stage/useStaging';

interface Props {
  cast: Cast;
  face: SharedValue<LiveFace>;
  /** The cast's own, unless given. */
  staging?: Staging;
  /** They dance to its backing. */
  singAlong?: SingAlong;
  /** This pumpkin has every line, whatever the sharing mode. */
  singer?: number;
  fill?: boolean;
}

/** Pumpkins that perform the voice at the microphone. */
export function LiveStage({ cast, face, staging, singAlong, singer, fill }: Props) {
  const { shareMode, energy } = cast;
  const own = useStaging(cast);
  const { faces, layout, partCount } = staging ?? own;
  const sameFaces = useSameItems(faces);
  const { band, clock } = useBand(singAlong);
  const eyes = useEyes();
  const score = useMemo(() => {
    const company = { faces: sameFaces, pumpkinCount: partCount, shareMode, energy, eyes };
    return { ...liveScoreFor(company, band), ...(singer && { singersByTurn: [[singer]] }) };
  }, [band, energy, eyes, partCount, sameFaces, shareMode, singer]);

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      const heard = face.get();
      const reading = clock?.get();
      const backingMs = reading?.running ? positionAt(reading, nowMs) : undefined;
      return livePoseAt(score, { ...heard, mouth: liveMouthAt(heard, nowMs) }, nowMs, backingMs);
    },
    [clock, face, score],
  );

  return <Stage faces={faces} layout={layout} posesAt={posesAt} fill={fill} />;
}
