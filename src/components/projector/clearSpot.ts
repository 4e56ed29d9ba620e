import { clamp } from '../../lib/curves';
import type { Size } from '../../stage/layout';

export interface Box extends Size {
  left: number;
  top: number;
}

export interface Obstacle extends Box {
  /** How much worse it is to cover this than another. 1 unless given. */
  weight?: number;
}

/** Across and down the room, in order of preference: the bottom middle is under the thumb. */
const ANCHORS = [1, 0, 0.5].flatMap((down) => [0.5, 0, 1].map((across) => ({ across, down })));

/** Buttons hold still under a thumb, unless moving would uncover this share of an obstacle. */
const WORTH_MOVING = 0.02;

const areaOf = ({ width, height }: Size) => width * height;

export function overlap(a: Box, b: Box): number {
  const width = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const height = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

interface Surroundings {
  room: Box;
  obstacles: Obstacle[];
  /** What it belongs with. Just above or below that is preferred. */
  beside?: Box;
  /** Where it is now. */
  current?: Box;
}

function aboveAndBelow(box: Box, size: Size, room: Box): Box[] {
  const centered = box.left + (box.width - size.width) / 2;
  const left = clamp(centered, room.left, room.left + room.width - size.width);
  return [box.top - size.height, box.top + box.height].map((top) => ({ ...size, left, top }));
}

/** Where something that can take any of these sizes covers the least. The first size is preferred. */
export function clearestSpot(
  sizes: Size[],
  { room, obstacles, beside, current }: Surroundings,
): Box {
  function costOf(spot: Box): number {
    const outsideRoom = Math.round(areaOf(spot) - overlap(spot, room));
    return obstacles.reduce(
      (cost, each) => cost + ((each.weight ?? 1) * overlap(spot, each)) / areaOf(each),
      outsideRoom - (current && isSameBox(spot, current) ? WORTH_MOVING : 0),
    );
  }

  const near = beside ? sizes.flatMap((size) => aboveAndBelow(beside, size, room)) : [];
  const anchored = sizes.flatMap((size) =>
    ANCHORS.map(({ across, down }) => ({
      ...size,
      left: room.left + across * (room.width - size.width),
      top: room.top + down * (room.height - size.height),
    })),
  );
  return [...near, ...anchored].reduce((best, spot) => (costOf(spot) < costOf(best) ? spot : best));
}

export function isSameBox(a: Box, b: Box): boolean {
  return a.left === b.left && a.top === b.top && a.width === b.width && a.height === b.height;
}
