import { NEUTRAL } from './expression';
import type { EyeSettings } from './eyes';
import { type Mouth, RESTING_MOUTH } from './mouth';
import { startActing } from './playActs';
import { type Pose, SILENT, finishPose } from './pose';
import type { Actor } from './score';

interface PlainScene {
  pumpkinCount: number;
  eyes: EyeSettings;
  singers: readonly number[];
  /** The singers' mouth now. */
  mouth: Mouth;
}

const PLAIN_ACTOR: Actor = { stance: NEUTRAL, size: 1, lagMs: 0, voice: 1, sways: false };

/** Faces that are alive but don't act, for carving, aligning and syncing. Any steady clock will do. */
export function plainPoseAt(
  { pumpkinCount, eyes, singers, mouth }: PlainScene,
  tMs: number,
): Pose[] {
  'worklet';
  const actors = new Array<Actor>(pumpkinCount).fill(PLAIN_ACTOR);
  const onSingers = actors.map((_, index) => Number(singers.includes(index + 1)));

  return startActing(actors).map((acting, index) => {
    const singing = singers.includes(index + 1);
    if (eyes.followSinger && !singing) acting.watching = acting.facing = onSingers;
    const voice = singing ? { ...SILENT, singing, mouth } : SILENT;
    return finishPose({ actors, eyes, seed: 0 }, index, acting, voice, tMs);
  });
}

/** Pumpkins with nothing to sing. */
export function idlePoseAt(pumpkinCount: number, eyes: EyeSettings, tMs: number): Pose[] {
  'worklet';
  return plainPoseAt({ pumpkinCount, eyes, singers: [], mouth: RESTING_MOUTH }, tMs);
}
