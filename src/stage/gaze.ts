import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';
import { mix } from '../lib/curves';
import type { Placement } from '../show/layout';

/** Eyes fixed on a singer keep this much of their glancing, or they would look painted on. */
const RESTLESSNESS = 0.2;

/** Where a face looks: toward the pumpkins that it watches, wherever they have been placed. */
export function gazeOf(pose: Pose, own: Placement, placements: readonly Placement[]): Gaze {
  'worklet';
  let towardX = 0;
  let towardY = 0;
  let attention = 0;
  pose.watching.forEach((share, index) => {
    const other = placements[index];
    if (!other || share === 0) return;
    const distance = Math.hypot(other.x - own.x, other.y - own.y);
    if (distance === 0) return;
    towardX += (share * (other.x - own.x)) / distance;
    towardY += (share * (other.y - own.y)) / distance;
    attention += share;
  });

  const turn = (own.rotationDeg * Math.PI) / 180;
  const watched = Math.max(1, attention);
  const glancing = mix(1, RESTLESSNESS, Math.min(1, attention));
  return {
    x: (towardX * Math.cos(turn) + towardY * Math.sin(turn)) / watched + glancing * pose.glance.x,
    y: (towardY * Math.cos(turn) - towardX * Math.sin(turn)) / watched + glancing * pose.glance.y,
  };
}
