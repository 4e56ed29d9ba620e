import type { Pose } from '../choreography/pose';
import { poseAt } from '../choreography/poseAt';
import { restPoseAt, sleepPoseAt } from '../choreography/restPoseAt';
import type { Score } from '../choreography/score';

/** The poses through a song and the pause after it. `tMs` is the song's time, running on past its end. */
export function stepPoseAt(score: Score, tMs: number, pauseMs: number): Pose[] {
  'worklet';
  if (tMs <= 0) return sleepPoseAt(score, 0, 0);
  const sinceEndMs = tMs - score.endMs;
  return sinceEndMs < 0 ? poseAt(score, tMs) : restPoseAt(score, sinceEndMs, pauseMs - sinceEndMs);
}
