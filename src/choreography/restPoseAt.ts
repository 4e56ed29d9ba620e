import { ASLEEP } from './expression';
import { addMove } from './move';
import { MOVES } from './moves';
import { REST_LOOP_MS } from './plan/planRest';
import { playActs, startActing } from './playActs';
import { type Pose, SILENT, finishPose } from './pose';
import { actingAt } from './poseAt';
import type { Score } from './score';
import { withStems } from './stem';
import { voiceAt } from './voiceAt';
import { easeInOut } from '../lib/curves';

const NOD_OFF_MS = 1000;

/** Sleepers need this much warning to settle into the pose that a song starts from. */
export const STIR_MS = 300;

/** Each sleeper starts to snore this long after the one before, so that they breathe apart. */
const SNORE_APART_MS = 1300;

/**
 * The pumpkins between songs, `sinceMs` after this score's song and `untilMs` before whatever comes
 * next. They carry on from the song's last pose, and end in the pose that every song starts from.
 */
export function restPoseAt(score: Score, sinceMs: number, untilMs: number): Pose[] {
  'worklet';
  const tMs = score.endMs + sinceMs;
  const cast = withStems(
    score,
    (atMs) => {
      const resting = actingAt(score, atMs, false);
      playActs(resting, score.rest, (atMs - score.endMs) % REST_LOOP_MS);
      return resting;
    },
    tMs,
  );
  const nodOffMs = Math.min(NOD_OFF_MS, sinceMs + untilMs);
  return cast.map((acting, index) => {
    acting.expression.asleep += untilMs > 0 ? 1 - easeInOut(untilMs / nodOffMs) : 1;
    return finishPose(score, index, acting, voiceAt(score, index, tMs), tMs);
  });
}

/** The pumpkins asleep. They start and end in the pose that every song starts from. */
export function sleepPoseAt(score: Score, sinceMs: number, untilMs: number): Pose[] {
  'worklet';
  const stirring = easeInOut(sinceMs / NOD_OFF_MS) * easeInOut(untilMs / STIR_MS);
  return startActing(score.actors).map((acting, index) => {
    const expression = { ...ASLEEP, asleep: 1 - stirring };
    addMove(expression, MOVES.snore, sinceMs - index * SNORE_APART_MS, Infinity, 1, 1);
    return finishPose(score, index, { ...acting, expression }, SILENT, sinceMs);
  });
}
