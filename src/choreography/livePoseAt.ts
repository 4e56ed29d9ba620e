import { trackOf } from './acts';
import { dance } from './dance';
import { NEUTRAL } from './expression';
import type { EyeSettings } from './eyes';
import { type Mouth, RESTING_MOUTH } from './mouth';
import { unknownMusicAt } from './music';
import { startActing } from './playActs';
import { type Pose, SILENT, strikePose } from './pose';
import type { ShareMode } from '../show/show';

/** A performance that isn't known in advance. */
interface LiveScene {
  pumpkinCount: number;
  shareMode: ShareMode;
  eyes: EyeSettings;
  singers: readonly number[];
  /** The singers' mouth now. */
  mouth: Mouth;
}

const NO_ACTS = trackOf([]);

/** The pose of each pumpkin, with `tMs` from any steady clock. */
export function livePoseAt(scene: LiveScene, tMs: number): Pose[] {
  'worklet';
  const { eyes, singers, mouth } = scene;
  const actors = Array.from({ length: scene.pumpkinCount }, (_, index) => ({
    stance: NEUTRAL,
    size: 1,
    lagMs: 0,
    voice: 1,
    sways: scene.shareMode === 'solo' && index > 0,
  }));
  const cast = startActing(actors);
  dance(cast, NO_ACTS, unknownMusicAt(tMs));
  const spotlight = actors.map((_, index) => Number(singers.includes(index + 1)));

  return cast.map((acting, index) => {
    const singing = singers.includes(index + 1);
    if (eyes.followSinger && !singing) acting.watching = acting.facing = spotlight;
    const voice = singing ? { ...SILENT, singing, mouth } : SILENT;
    return strikePose({ actors, eyes, seed: 0 }, index, acting, voice, tMs);
  });
}

/** Pumpkins with nothing to sing. */
export function idlePoseAt(pumpkinCount: number, eyes: EyeSettings, tMs: number): Pose[] {
  'worklet';
  return livePoseAt(
    { pumpkinCount, shareMode: 'together', eyes, singers: [], mouth: RESTING_MOUTH },
    tMs,
  );
}
