import { onThePorch } from './onThePorch';
import type { Picture } from './picture';
import { mouthOf } from '../../src/choreography/mouth';
import { stillPose } from '../../src/choreography/pose';
import type { Aspect } from '../../src/show/render';

const POSES = [
  { ...stillPose(mouthOf('ah', 0.65)), turn: 0.4, lookX: 0.6, tiltDeg: 3, smile: 0.5 },
  { ...stillPose(mouthOf('oh', 0.8)), chin: 0.3, tiltDeg: -4, stretch: 0.5 },
  { ...stillPose(mouthOf('ah', 0.65)), turn: -0.4, lookX: -0.5, tiltDeg: 2 },
];

/** Three characters on the porch, singing to one another. */
export function hero(aspect: Aspect, width: number): Picture {
  const { open, ...size } = onThePorch(POSES.length, aspect, width);
  return { ...size, draw: ({ skia, canvas }) => open(skia)(canvas, POSES, 1000) };
}
