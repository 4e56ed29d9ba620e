import { useCallback, useState } from 'react';

import { idlePoseAt } from '../../choreography/plainPoseAt';
import { sleepPoseAt } from '../../choreography/restPoseAt';
import type { Score } from '../../choreography/score';
import { positionAt } from '../../playback/clock';
import { stepPoseAt } from '../../playback/stepPoseAt';
import type { Staging } from '../../stage/staging';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';
import type { Playback } from '../playback/usePlayback';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';

interface Props {
  staging: Staging;
  clock: Playback['clock'];
  /** When false the faces idle, and never freeze mid-word. */
  playing: boolean;
  dark?: boolean;
  asleep?: boolean;
  /** How long they sleep, or rest after the song. */
  silenceMs?: number;
}

/** The last score stands in while the next is read, since every song starts in the same pose. */
function useLatestScore(): Score | undefined {
  const scored = useSingle(useApp().performance.onStage);
  const [kept, setKept] = useState<Score>();
  const latest = typeof scored === 'object' ? scored.score : kept;
  if (latest !== kept) setKept(latest);
  return latest;
}

/** One canvas for song after song. */
export function ProjectedStage({
  staging,
  clock,
  playing,
  dark,
  asleep,
  silenceMs = Infinity,
}: Props) {
  const { faces, layout } = staging;
  const latestScore = useLatestScore();
  const score = playing ? latestScore : undefined;
  const eyes = useEyes();
  const pumpkinCount = faces.length;

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      if (!score) return idlePoseAt(pumpkinCount, eyes, nowMs);
      const tMs = positionAt(clock.get(), nowMs);
      return asleep ? sleepPoseAt(score, tMs, silenceMs - tMs) : stepPoseAt(score, tMs, silenceMs);
    },
    [asleep, clock, eyes, pumpkinCount, score, silenceMs],
  );

  return (
    <Stage
      fill
      faces={faces}
      layout={dark ? { ...layout, placements: [] } : layout}
      posesAt={posesAt}
    />
  );
}
