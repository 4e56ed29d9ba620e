import type { PhoneTrack } from './phones';

/** Raised whenever the analysis improves enough that stored songs should be analyzed again. */
export const MODEL_VERSION = 3;

export const VISEMES = ['rest', 'ah', 'ee', 'oh', 'oo', 'mbp', 'fv', 'l'] as const;
export type Viseme = (typeof VISEMES)[number];

export const FRAME_RATE_HZ = 60;

/** Openness is stored as a byte, and this value is a mouth wide open. */
export const FULLY_OPEN = 255;

/** What the singer's mouth does, true to the sound. Frame `i` is centered on `i / FRAME_RATE_HZ` s. */
export interface MouthTrack {
  /** Indexes into `VISEMES`. */
  visemes: Uint8Array;
  /** From 0 to `FULLY_OPEN`. */
  openness: Uint8Array;
  /** 0 at rest, 1 for one voice, 2 for several. */
  voiceCounts: Uint8Array;
}

export interface Phrase {
  startMs: number;
  endMs: number;
  /** Above 1 means several voices. */
  voiceCount: number;
}

export const INTENSITY_RATE_HZ = 10;

/** Intensity is stored as a byte: 0 where the music stops, and this where it is at its fullest. */
export const FULL_INTENSITY = 255;
/** About that of a verse, and what stands in where the intensity isn't known. */
export const NEUTRAL_INTENSITY = 128;

/** A song with no singing has no phrases. */
export interface Analysis {
  /** The `MODEL_VERSION` that made it. */
  modelVersion: number;
  durationMs: number;
  mouth: MouthTrack;
  phrases: Phrase[];
  /** Empty in an analysis by model 1. */
  phones: PhoneTrack;
  /** Each beat's time, rising. The beats run on through breaks, and in a sound with no pulse. */
  beatsMs: number[];
  /** How intense the music is. Byte `i` covers the moment from `i / INTENSITY_RATE_HZ` s. */
  intensity: Uint8Array;
  /** Integrated loudness by ITU-R BS.1770. Null if it isn't known, or the sound is silent. */
  loudnessLufs: number | null;
}
