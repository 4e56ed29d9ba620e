import type { Beat } from '../analysis/types';
import { easeInOut, wander } from './curves';
import { blinkAt, type EyeSettings, type Gaze, glanceAt, STRAIGHT_AHEAD } from './eyes';
import type { Mouth } from './mouth';

/** Everything that moves in one face, at one moment. */
export interface Pose {
  /** Whether the line being sung is this pumpkin's. */
  singing: boolean;
  mouth: Mouth;
  /** From 0, open, to 1, shut. */
  blink: number;
  /** From 0 to 1: loud open notes lift the eyes, and loud wide ones narrow them. */
  lift: number;
  squint: number;
  glance: Gaze;
  /** How closely it watches each pumpkin, from 0 to 1. The stage knows which way that is. */
  watching: readonly number[];
  /** Its lean to the beat, clockwise. */
  swayDeg: number;
  /** The small tilt of a head that isn't swaying. */
  tiltDeg: number;
  /** How far it has bobbed up, from about -1 to 1. */
  bob: number;
  /** The candle's flicker: each from -1 to 1. */
  flare: number;
  flameLean: number;
}

/** What one pumpkin is doing. */
interface Part {
  pumpkin: number;
  singing: boolean;
  mouth: Mouth;
  sways: boolean;
}

/** What all the pumpkins share. */
interface Moment {
  tMs: number;
  seed: number;
  eyes: EyeSettings;
  beat: Beat;
  /** How far each pumpkin is the centre of attention, from 0 to 1. */
  spotlight: readonly number[];
}

const SWAY_DEG = 4;
const BREATH_MS = 3800;
/** Notes quieter than this leave the eyes alone. */
const LOUD_FROM = 0.35;
/** Room for each of a pumpkin's random movements to have a seed of its own. */
const SEEDS_PER_PUMPKIN = 8;

export function strikePose({ pumpkin, singing, mouth, sways }: Part, moment: Moment): Pose {
  'worklet';
  const { tMs, eyes, beat, spotlight } = moment;
  const seed = moment.seed + pumpkin * SEEDS_PER_PUMPKIN;
  const starring = spotlight[pumpkin - 1] ?? 0;
  const swaying = sways ? 1 - starring : 0;
  // Furthest over on each beat, to the right and left by turns.
  const swing = Math.cos((Math.PI * (tMs - beat.firstBeatMs) * beat.tempoBpm) / 60_000);
  const breath = Math.sin((2 * Math.PI * tMs) / BREATH_MS + 2 * pumpkin);
  const belt = easeInOut((mouth.openness - LOUD_FROM) / (1 - LOUD_FROM));
  const wide = easeInOut((mouth.width - 0.86) / 0.2);

  return {
    singing,
    mouth,
    blink: eyes.blink ? blinkAt(seed, tMs) : 0,
    lift: belt * (1 - wide),
    squint: belt * wide,
    glance: eyes.glance ? glanceAt(seed + 1, tMs) : STRAIGHT_AHEAD,
    watching: eyes.followSinger ? spotlight.map((share) => share * (1 - starring)) : [],
    swayDeg: swaying > 0 ? SWAY_DEG * swing * swaying : 0,
    tiltDeg: (1 - swaying) * (0.8 + 1.8 * starring) * wander(seed + 2, tMs / 1300),
    bob: 0.25 * breath + 0.75 * mouth.openness + swaying * (0.35 - 0.7 * swing * swing),
    flare: 0.6 * wander(seed + 3, tMs / 340) + 0.4 * wander(seed + 4, tMs / 85),
    flameLean: wander(seed + 5, tMs / 260),
  };
}

/** A face holding still for its picture. */
export function stillPose(mouth: Mouth): Pose {
  const pose = strikePose(
    { pumpkin: 1, singing: mouth.viseme !== 'rest', mouth, sways: false },
    {
      tMs: 0,
      seed: 0,
      eyes: { blink: false, glance: false, followSinger: false },
      beat: { tempoBpm: 0, firstBeatMs: 0 },
      spotlight: [],
    },
  );
  return { ...pose, tiltDeg: 0, bob: 0, flare: 0, flameLean: 0 };
}
