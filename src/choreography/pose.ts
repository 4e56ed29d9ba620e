import { blinkAt, type EyeSettings, type Gaze, glanceAt, STRAIGHT_AHEAD } from './eyes';
import { type Mouth, RESTING_MOUTH } from './mouth';
import { easeInOut, mix, wander } from '../lib/curves';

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

/** How loud the note being sung is, from 0 to 1, split between wide "ee" sounds and the rest. */
export interface Note {
  open: number;
  wide: number;
}

/** What one pumpkin is doing. */
interface Part {
  pumpkin: number;
  singing: boolean;
  mouth: Mouth;
  note: Note;
  sways: boolean;
}

/** What all the pumpkins share. */
interface Moment {
  /** Times the blinks, glances, breathing and flicker. */
  tMs: number;
  seed: number;
  eyes: EyeSettings;
  /** How many beats of the music have gone by. */
  beats: number;
  /** How far each pumpkin is the center of attention, from 0 to 1. */
  spotlight: readonly number[];
}

const SWAY_DEG = 4;
const LISTENER_TILT_DEG = 0.8;
const SINGER_TILT_DEG = 2.6;

// Unrelated paces, so that no pattern shows.
const BREATH_MS = 3800;
const NOD_MS = 1300;
const FLAME_SWELL_MS = 340;
const FLAME_LEAN_MS = 260;
const FLAME_FLUTTER_MS = 90;

const EE_WIDER_BY = 0.14;

// The loudness over which a note moves the eyes.
const LOUD_FROM = 0.3;
const LOUDEST = 0.9;

/** Room for each of a pumpkin's random movements to have a seed of its own. */
const SEEDS_PER_PUMPKIN = 8;

/** The note that a mouth is singing, for when there is no track to look it up in. */
export function noteOf({ openness, width }: Mouth): Note {
  'worklet';
  // Only "ee" is wider than a resting grin.
  const wide = openness * easeInOut((width - RESTING_MOUTH.width) / EE_WIDER_BY);
  return { open: openness - wide, wide };
}

export function strikePose({ pumpkin, singing, mouth, note, sways }: Part, moment: Moment): Pose {
  'worklet';
  const { tMs, eyes, beats, spotlight } = moment;
  const seed = moment.seed + pumpkin * SEEDS_PER_PUMPKIN;
  const starring = spotlight[pumpkin - 1] ?? 0;
  const swaying = sways ? 1 - starring : 0;
  // Furthest over on each beat, to the right and left by turns.
  const swing = Math.cos(Math.PI * beats);
  const breath = Math.sin((2 * Math.PI * tMs) / BREATH_MS + 2 * pumpkin);
  const nod = wander(seed + 2, tMs / NOD_MS);
  const tiltDeg = mix(LISTENER_TILT_DEG, SINGER_TILT_DEG, starring) * nod;
  const dipOnBeat = 0.5 - swing * swing;

  return {
    singing,
    mouth,
    blink: eyes.blink ? blinkAt(seed, tMs) : 0,
    lift: easeInOut((note.open - LOUD_FROM) / (LOUDEST - LOUD_FROM)),
    squint: easeInOut((note.wide - LOUD_FROM) / (LOUDEST - LOUD_FROM)),
    glance: eyes.glance ? glanceAt(seed + 1, tMs) : STRAIGHT_AHEAD,
    watching: eyes.followSinger ? spotlight.map((share) => share * (1 - starring)) : [],
    swayDeg: swaying > 0 ? SWAY_DEG * swing * swaying : 0,
    tiltDeg: (1 - swaying) * tiltDeg,
    bob: 0.25 * breath + 0.75 * (note.open + note.wide) + 0.7 * swaying * dipOnBeat,
    flare:
      0.6 * wander(seed + 3, tMs / FLAME_SWELL_MS) + 0.4 * wander(seed + 4, tMs / FLAME_FLUTTER_MS),
    flameLean: wander(seed + 5, tMs / FLAME_LEAN_MS),
  };
}

/** A face holding still for its picture. */
export function stillPose(mouth: Mouth): Pose {
  const pose = strikePose(
    { pumpkin: 1, singing: mouth.viseme !== 'rest', mouth, note: noteOf(mouth), sways: false },
    {
      tMs: 0,
      seed: 0,
      eyes: { blink: false, glance: false, followSinger: false },
      beats: 0,
      spotlight: [],
    },
  );
  return { ...pose, tiltDeg: 0, bob: 0, flare: 0, flameLean: 0 };
}
