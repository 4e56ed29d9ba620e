import { useCallback, useState, useSyncExternalStore } from 'react';

import { idlePoseAt } from '../../choreography/plainPoseAt';
import { sleepPoseAt } from '../../choreography/restPoseAt';
import type { Score } from '../../choreography/score';
import { positionAt } from '../../playback/clock';
import { stepPoseAt } from '../../playback/stepPoseAt';
import type { PorchPumpkins } from '../../show/porch';
import { useApp } from '../app/useApp';
import type { Playback } from '../playback/usePlayback';
import { Stage } from '../stage/Stage';
import { useEyes } from '../stage/useEyes';

interface Props {
  pumpkins: PorchPumpkins;
  /** Unless it is playing, the faces look around, and never freeze mid-word. */
  playback?: Playback;
  dark?: boolean;
  asleep?: boolean;
  /** How long they sleep, or rest after the song. */
  silenceMs?: number;
}

/** The last score stands in while the next is read, since every song starts in the same pose. */
function useLatestScore(): Score | undefined {
  const { onStage } = useApp().performance;
  const staged = useSyncExternalStore(onStage.subscribe, onStage.projected);
  const [kept, setKept] = useState<Score>();
  const latest = typeof staged === 'object' ? staged.getScore() : kept;
  if (latest !== kept) setKept(latest);
  return latest;
}

/** One canvas for song after song. */
export function ProjectedStage({ pumpkins, playback, dark, asleep, silenceMs = Infinity }: Props) {
  const { faces, layout } = pumpkins;
  const clock = playback?.clock;
  const latestScore = useLatestScore();
  const score = playback?.playing ? latestScore : undefined;
  const eyes = useEyes();
  const pumpkinCount = faces.length;

  const posesAt = useCallback(
    (nowMs: number) => {
      'worklet';
      if (!score || !clock) return idlePoseAt(pumpkinCount, eyes, nowMs);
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
