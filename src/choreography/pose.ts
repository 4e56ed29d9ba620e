import { ASLEEP, CHANNELS, type Expression, NEUTRAL } from './expression';
import { blinkAt, glanceAt } from './eyes';
import { expressMouth, type Mouth, RESTING_MOUTH } from './mouth';
import type { Acting } from './playActs';
import type { Troupe } from './score';
import { clamp, easeInOut, mix, wander } from '../lib/curves';

/** Everything that moves in one pumpkin, at one moment. */
export interface Pose extends Expression {
  /** Whether the line being sung is this pumpkin's. */
  singing: boolean;
  mouth: Mouth;
  /** How far its eyes, and its head, are turned to each pumpkin. The stage knows which way that is. */
  watching: readonly number[];
  facing: readonly number[];
  /** From 0, open, to 1, shut, whatever else the lids are doing. */
  blink: number;
  /** Its lean to the beat behind a solo, clockwise. */
  swayDeg: number;
  /** How far its stem has whipped over, clockwise. */
  stemDeg: number;
  /** From -1 to 1. */
  flameLean: number;
  /** The time that it was made for. Where that jumps, the show has been paused or moved. */
  aliveMs: number;
}

/** How loud the note being sung is, from 0 to 1, split between wide "ee" sounds and the rest. */
export interface Note {
  open: number;
  wide: number;
}

/** What one pumpkin is singing. */
export interface Voice {
  singing: boolean;
  mouth: Mouth;
  note: Note;
}

export const SILENT: Voice = { singing: false, mouth: RESTING_MOUTH, note: { open: 0, wide: 0 } };

// Unrelated paces, so that no pattern shows.
const BREATH_MS = 3800;
const DRIFT_MS = 1700;
const FLAME_SWELL_MS = 340;
const FLAME_LEAN_MS = 260;
const FLAME_FLUTTER_MS = 90;

/** Eyes that are fixed on something keep this much of their glancing, or they look painted on. */
const RESTLESSNESS = 0.2;

const EE_WIDER_BY = 0.14;

// The loudness over which a note moves the eyes.
const LOUD_FROM = 0.3;
const LOUDEST = 0.9;

/** However many moves add up, a head eases toward these limits and never reaches them. */
const MOST_TILT_DEG = 17;
const MOST_MOVE = 1.7;

/** Room for each of a pumpkin's random movements to have a seed of its own. */
const SEEDS_PER_PUMPKIN = 8;

/** The note that a mouth is singing, for when there is no track to look it up in. */
function noteOf({ openness, width }: Mouth): Note {
  // Only "ee" is wider than a resting grin.
  const wide = openness * easeInOut((width - RESTING_MOUTH.width) / EE_WIDER_BY);
  return { open: openness - wide, wide };
}

/** Loud open notes lift the brows, and loud wide ones narrow the eyes. */
function addNote(face: Expression, { open, wide }: Note) {
  'worklet';
  face.brows += 0.35 * easeInOut((open - LOUD_FROM) / (LOUDEST - LOUD_FROM));
  face.squint += 0.55 * easeInOut((wide - LOUD_FROM) / (LOUDEST - LOUD_FROM));
  face.stretch += 0.3 * (open - wide);
}

/** Breathing, a head that is never quite still, and the candle's flicker. */
function addLife(face: Expression, seed: number, tMs: number) {
  'worklet';
  const breath = Math.sin((2 * Math.PI * tMs) / BREATH_MS + seed);
  face.stretch += 0.12 * breath;
  face.chin += 0.05 * breath;
  face.tiltDeg += 0.9 * wander(seed + 2, tMs / DRIFT_MS);
  face.flare +=
    0.45 * wander(seed + 3, tMs / FLAME_SWELL_MS) + 0.25 * wander(seed + 4, tMs / FLAME_FLUTTER_MS);
}

function addGlance(face: Expression, watching: readonly number[], seed: number, tMs: number) {
  'worklet';
  const watched = watching.reduce((sum, share) => sum + share, 0);
  const fixed = watched + Math.hypot(face.lookX, face.lookY, face.cross);
  const glance = glanceAt(seed, tMs);
  const share = mix(1, RESTLESSNESS, easeInOut(fixed));
  face.lookX += share * glance.x;
  face.lookY += share * glance.y;
  face.turn += 0.2 * glance.headX;
}

function limitHead(face: Expression, size: number) {
  'worklet';
  face.tiltDeg = MOST_TILT_DEG * Math.tanh((size * face.tiltDeg) / MOST_TILT_DEG);
  face.turn = MOST_MOVE * Math.tanh((size * face.turn) / MOST_MOVE);
  face.chin = MOST_MOVE * Math.tanh((size * face.chin) / MOST_MOVE);
  face.slide = MOST_MOVE * Math.tanh((size * face.slide) / MOST_MOVE);
  face.bob = MOST_MOVE * Math.tanh((size * face.bob) / MOST_MOVE);
  face.stretch = MOST_MOVE * Math.tanh((size * face.stretch) / MOST_MOVE);
}

function fallAsleep(pose: Pose) {
  'worklet';
  const asleep = clamp(pose.asleep, 0, 1);
  const awake = 1 - asleep;
  for (const channel of CHANNELS) pose[channel] = awake * pose[channel] + asleep * ASLEEP[channel];
  pose.asleep = asleep;
  pose.watching = pose.watching.map((share) => awake * share);
  pose.facing = pose.facing.map((share) => awake * share);
  pose.blink *= awake;
  pose.swayDeg *= awake;
  pose.stemDeg *= awake;
  pose.flameLean *= awake;
}

/** Adds to a pumpkin's acts what isn't planned: its voice, and signs of life timed by `aliveMs`. */
export function finishPose(
  troupe: Troupe,
  index: number,
  { actor, expression, watching, facing, swayDeg, stemDeg }: Acting,
  { singing, mouth, note }: Voice,
  aliveMs: number,
): Pose {
  'worklet';
  const { eyes } = troupe;
  const seed = troupe.seed + (index + 1) * SEEDS_PER_PUMPKIN;
  const blink = eyes.blink ? blinkAt(seed, aliveMs) * (1 - easeInOut(expression.stare)) : 0;
  const flameLean = wander(seed + 5, aliveMs / FLAME_LEAN_MS);
  const unplanned = { singing, mouth, blink, flameLean, aliveMs };
  const pose = Object.assign(expression, { watching, facing, swayDeg, stemDeg }, unplanned);

  addNote(pose, note);
  addLife(pose, seed, aliveMs);
  if (eyes.glance) addGlance(pose, watching, seed + 1, aliveMs);
  else pose.lookX = pose.lookY = 0;
  limitHead(pose, actor.size);
  // The sway is the whole of a backing pumpkin's lean.
  if (actor.sways) pose.tiltDeg = 0;
  if (pose.asleep > 0) fallAsleep(pose);
  pose.mouth = expressMouth(mouth, pose);
  return pose;
}

/** A face holding still for its picture. */
export function stillPose(mouth: Mouth): Pose {
  const expression = { ...NEUTRAL };
  addNote(expression, noteOf(mouth));
  return {
    ...expression,
    singing: mouth.viseme !== 'rest',
    mouth,
    watching: [],
    facing: [],
    blink: 0,
    swayDeg: 0,
    stemDeg: 0,
    flameLean: 0,
    aliveMs: 0,
  };
}
