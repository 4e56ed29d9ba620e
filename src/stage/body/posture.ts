import type { Pose } from '../../choreography/pose';

/** How a whole pumpkin stands, in its face's own units. */
export interface Posture {
  /** How far it has slid or rolled rightward. */
  x: number;
  /** How far it is off the ground. */
  height: number;
  leanDeg: number;
  scaleX: number;
  scaleY: number;
}

const SLIDE = 9;
const HOP = 25;
const STRETCH = 0.075;

/** A pumpkin rolls on its base as it leans, by this much a degree. */
const ROLL = 0.7;

/** A small bob only stretches it. It leaves the ground from about here. */
const TAKE_OFF = 0.15;

export function postureOf({ slide, bob, stretch, tiltDeg, swayDeg }: Pose): Posture {
  'worklet';
  const leanDeg = tiltDeg + swayDeg;
  const up = Math.max(0, bob);
  const airborne = Math.hypot(up, TAKE_OFF) - TAKE_OFF;
  // It can't sink into the ground, so it squashes against it. Its volume stays about the same.
  const scaleY = 1 + STRETCH * (stretch + 0.6 * (bob - airborne));
  return {
    x: SLIDE * slide + ROLL * leanDeg,
    height: HOP * airborne,
    leanDeg,
    scaleX: scaleY ** -0.7,
    scaleY,
  };
}
