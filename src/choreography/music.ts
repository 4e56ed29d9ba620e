import { beatsAt } from '../analysis/beatTimes';
import { type Analysis, FULL_INTENSITY, INTENSITY_RATE_HZ } from '../analysis/types';
import { clamp, easeInOut, mix } from '../lib/curves';

/** The band, as a dancer hears it. Its tracks run from 0 to 1, a value each `STEP_MS`. */
export interface Music {
  hasBand: boolean;
  beatsMs: Uint32Array;
  /** How full the music is, over a bar or so. */
  swell: Float32Array;
  /** 0 in a break. */
  playing: Float32Array;
}

export interface MusicNow {
  /** How many beats have gone by. */
  beats: number;
  swell: number;
  playing: number;
}

export const STEP_MS = 1000 / INTENSITY_RATE_HZ;

/** With no known tempo, pumpkins sway at a ballad's. */
const EASY_BEAT_MS = 830;

// How far before and after a moment each is judged.
const SWELL_REACH_MS = 900;
const PASSAGE_REACH_MS = 3000;
const STOPPING_REACH_MS = 200;

/** The band has stopped where it falls to this share of the passage around it. */
const BREAK_SHARE = 0.3;
/** Below this intensity there is no band at all. */
const SILENT = 0.03;
/** A voice alone may have a stray noise in it, but a band plays for more than this share of the time. */
const LEAST_BAND_SHARE = 0.2;
/** A voice alone is moved to as a soft verse would be. */
const WITHOUT_BAND = 0.35;

/** Beyond the ends, the first and last values are taken to go on. */
function meanAround(values: Float32Array, reachMs: number): Float32Array {
  const { length } = values;
  const reach = Math.round(reachMs / STEP_MS);
  const width = 2 * reach + 1;
  const padded = new Float32Array(length + width);
  padded.fill(values[0] ?? 0).fill(values.at(-1) ?? 0, reach);
  padded.set(values, reach);

  const means = new Float32Array(length);
  let sum = padded.subarray(0, width).reduce((total, value) => total + value);
  for (let step = 0; step < length; step++) {
    means[step] = sum / width;
    sum += (padded[step + width] ?? 0) - (padded[step] ?? 0);
  }
  return means;
}

export function musicOf({ beatsMs, intensity }: Pick<Analysis, 'beatsMs' | 'intensity'>): Music {
  const levels = new Float32Array(intensity).map((level) => level / FULL_INTENSITY);
  const hasBand =
    levels.filter((level) => level > SILENT).length > LEAST_BAND_SHARE * levels.length;
  if (!hasBand) levels.fill(WITHOUT_BAND);
  const playing = meanAround(levels, PASSAGE_REACH_MS).map((passage, step) =>
    easeInOut((levels[step] ?? 0) / Math.max(SILENT, BREAK_SHARE * passage) - 1),
  );
  return {
    hasBand,
    // A MIDI file can put two beats at one time.
    beatsMs: Uint32Array.from(new Set(beatsMs)),
    swell: meanAround(levels, SWELL_REACH_MS),
    playing: meanAround(playing, STOPPING_REACH_MS),
  };
}

/** One of the music's tracks at any time. Beyond the song it keeps its first or last value. */
export function levelAt(track: Float32Array, tMs: number): number {
  'worklet';
  const position = clamp(tMs / STEP_MS - 0.5, 0, Math.max(0, track.length - 1));
  const step = Math.floor(position);
  return mix(track[step] ?? 0, track[step + 1] ?? 0, position - step);
}

export function musicAt(music: Music, tMs: number): MusicNow {
  'worklet';
  return {
    beats: beatsAt(music.beatsMs, tMs),
    swell: levelAt(music.swell, tMs),
    playing: levelAt(music.playing, tMs),
  };
}

/** Music that can't be heard in advance can still be swayed to. */
export function unknownMusicAt(tMs: number): MusicNow {
  'worklet';
  return { beats: tMs / EASY_BEAT_MS, swell: 0.5, playing: 1 };
}
