import { useCallback } from 'react';

import type { Analysis } from '../../analysis/types';
import { idlePoseAt } from '../../choreography/livePoseAt';
import { poseAt } from '../../choreography/poseAt';
import { positionAt } from '../../playback/clock';
import type { Layout } from '../../show/layout';
import type { Show } from '../../show/show';
import type { Playback } from '../playback/usePlayback';
import { useAnalysis } from '../show/useAnalysis';
import { Stage } from '../stage/Stage';
import { useScore } from '../stage/useScore';

const NO_FRAMES = new Uint8Array(0);
const NOT_YET_READ: Analysis = {
  durationMs: 0,
  mouth: { visemes: NO_FRAMES, openness: NO_FRAMES, voiceCounts: NO_FRAMES },
  phrases: [],
  modelVersion: 0,
  phones: NO_FRAMES,
  beatsMs: [],
  intensity: NO_FRAMES,
  loudnessLufs: null,
};

interface Props {
  show: Show;
  layout: Layout;
  clock: Playback['clock'];
  singing: boolean;
}

/** One canvas for song after song. In a silence the faces idle, and never freeze mid-word. */
export function ProjectedStage({ show, layout, clock, singing }: Props) {
  const load = useAnalysis(show.songId);
  const score = useScore(show, load.status === 'ready' ? load.analysis : NOT_YET_READ);
  const followsSong = singing && load.status === 'ready';
  const { pumpkinCount } = show;

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      return followsSong
        ? poseAt(score, positionAt(clock.get(), nowMs))
        : idlePoseAt(pumpkinCount, score.eyes, nowMs);
    },
    [clock, followsSong, pumpkinCount, score],
  );

  return (
    <Stage fill faces={show.pumpkins.map(({ face }) => face)} layout={layout} posesAt={posesAt} />
  );
}
