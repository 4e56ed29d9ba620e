import type { EyeSettings } from './eyes';
import { type Mouth, RESTING_MOUTH } from './mouth';
import { noteOf, type Pose, strikePose } from './pose';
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

/** A live voice has no known tempo, so pumpkins sway at a ballad's. */
const EASY_BEAT_MS = 830;

/** The pose of each pumpkin, with `tMs` from any steady clock. */
export function livePoseAt(scene: LiveScene, tMs: number): Pose[] {
  'worklet';
  const spotlight = Array.from({ length: scene.pumpkinCount }, (_, index) =>
    scene.singers.includes(index + 1) ? 1 : 0,
  );
  const moment = { tMs, seed: 0, eyes: scene.eyes, beats: tMs / EASY_BEAT_MS, spotlight };

  return spotlight.map((share, index) => {
    const singing = share > 0;
    const mouth = singing ? scene.mouth : RESTING_MOUTH;
    const sways = scene.shareMode === 'solo' && index > 0;
    return strikePose({ pumpkin: index + 1, singing, mouth, note: noteOf(mouth), sways }, moment);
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
