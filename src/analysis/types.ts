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

export interface Beat {
  tempoBpm: number;
  firstBeatMs: number;
}

/** A song with no singing has no phrases. */
export interface Analysis {
  durationMs: number;
  mouth: MouthTrack;
  phrases: Phrase[];
  beat: Beat;
}
