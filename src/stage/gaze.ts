import type { Gaze } from '../choreography/eyes';
import type { Placement } from '../show/layout';

/** Which way the pumpkins with a share of a face's attention lie from it, wherever they are placed. */
export function directionOf(
  shares: readonly number[],
  own: Placement,
  placements: readonly Placement[],
): Gaze {
  'worklet';
  let towardX = 0;
  let towardY = 0;
  let attention = 0;
  shares.forEach((share, index) => {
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
  return {
    x: (towardX * Math.cos(turn) + towardY * Math.sin(turn)) / watched,
    y: (towardY * Math.cos(turn) - towardX * Math.sin(turn)) / watched,
  };
}
