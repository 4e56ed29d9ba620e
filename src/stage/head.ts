import type { Point } from './outline';
import type { Gaze } from '../choreography/eyes';
import type { Pose } from '../choreography/pose';

/** How a carving is moved over its pumpkin, in the face's own units. */
export interface Head {
  /** How far the middle of the face has turned, rightward and downward. */
  turnX: number;
  turnY: number;
  shiftX: number;
  shiftY: number;
  scaleX: number;
  scaleY: number;
}

// All that lies beyond the flat middle is squeezed into the rim. Together they stop short of the
// Align outline, which leaves room for the glow.
const FLAT_RADIUS = 68;
const RIM = 27;

/** Points this far from the middle of a face are on the pumpkin's sides, where a turn doesn't move them. */
const SIDE = 128;

/** A carving fills its square, so it is made smaller and raised to sit in the circle. */
const FIT = { scale: 0.93, shiftY: -1 };

const TURN = { x: 30, y: 19 };
/** How far a head turns to someone that it faces. */
const FACING = { x: 0.6, y: 0.5 };
const SLIDE = 10;
const BOB = 10;
const STRETCH = 0.07;

/** The turn alone, for a face on a drawn pumpkin whose whole body makes the other moves. */
export function turnedHead({ turn, chin }: Pose, facing: Gaze): Head {
  'worklet';
  return {
    turnX: TURN.x * 1.3 * Math.tanh((turn + FACING.x * facing.x) / 1.3),
    turnY: TURN.y * (FACING.y * facing.y - chin),
    shiftX: 0,
    shiftY: FIT.shiftY,
    scaleX: FIT.scale,
    scaleY: FIT.scale,
  };
}

/** Every move of the head, for a face on a real pumpkin that can't make any. */
export function movedHead(pose: Pose, facing: Gaze): Head {
  'worklet';
  const head = turnedHead(pose, facing);
  head.shiftX += SLIDE * pose.slide;
  head.shiftY -= BOB * pose.bob;
  head.scaleX *= 1 - STRETCH * pose.stretch;
  head.scaleY *= 1 + STRETCH * pose.stretch;
  return head;
}

/**
 * Where a point of the flat carving is seen. The middle of a face stands nearest, so it turns
 * furthest. Toward the edge the rind curves away, so that nothing ever passes the rim.
 */
export function onHead(head: Head, flatX: number, flatY: number): Point {
  'worklet';
  const nearness = 1 - (flatX * flatX + flatY * flatY) / (SIDE * SIDE);
  const x = flatX * head.scaleX + nearness * head.turnX + head.shiftX;
  const y = flatY * head.scaleY + nearness * head.turnY + head.shiftY;
  const squared = x * x + y * y;
  if (squared <= FLAT_RADIUS * FLAT_RADIUS) return { x, y };
  const radius = Math.sqrt(squared);
  const beyond = (radius - FLAT_RADIUS) / RIM;
  const curve = (FLAT_RADIUS + (RIM * beyond) / Math.sqrt(1 + beyond * beyond)) / radius;
  return { x: x * curve, y: y * curve };
}
