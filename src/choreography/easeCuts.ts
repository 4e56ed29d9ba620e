import { CHANNELS } from './expression';
import { mixMouths } from './mouth';
import type { Pose } from './pose';
import { easeInOut, mix } from '../lib/curves';

/** What a screen last showed. */
export interface Shown {
  poses: Pose[];
  atMs: number;
  /** What it showed just before the latest cut. */
  beforeCut: Pose[];
  cutAtMs: number;
}

export const NOTHING_SHOWN: Shown = { poses: [], atMs: 0, beforeCut: [], cutAtMs: 0 };

/** An audio clock's own corrections are smaller than this. */
const SMALLEST_CUT_MS = 120;
const EASE_MS = 350;

function mixPoses(from: Pose, to: Pose, share: number): Pose {
  'worklet';
  const mixed = {
    ...to,
    // A mouth that is singing must be on time, whatever the rest of the face is doing.
    mouth: to.singing ? to.mouth : mixMouths(from.mouth, to.mouth, share),
    watching: to.watching.map((now, index) => mix(from.watching[index] ?? 0, now, share)),
    facing: to.facing.map((now, index) => mix(from.facing[index] ?? 0, now, share)),
    blink: mix(from.blink, to.blink, share),
    swayDeg: mix(from.swayDeg, to.swayDeg, share),
  };
  for (const channel of CHANNELS) mixed[channel] = mix(from[channel], to[channel], share);
  return mixed;
}

/**
 * What to show at `nowMs`. That is `poses`, except just after a pause or a seek has made their time
 * jump, when the faces ease over from where they were.
 */
export function easeCuts(last: Shown, poses: Pose[], nowMs: number): Shown {
  'worklet';
  const movedMs = (poses[0]?.aliveMs ?? 0) - (last.poses[0]?.aliveMs ?? 0);
  const isCut = Math.abs(movedMs - (nowMs - last.atMs)) > SMALLEST_CUT_MS;
  const beforeCut = isCut ? last.poses : last.beforeCut;
  const cutAtMs = isCut ? last.atMs : last.cutAtMs;
  const share = easeInOut((nowMs - cutAtMs) / EASE_MS);
  const eased = poses.map((pose, index) => {
    const before = beforeCut[index];
    return before && share < 1 ? mixPoses(before, pose, share) : pose;
  });
  return { poses: eased, atMs: nowMs, beforeCut, cutAtMs };
}
