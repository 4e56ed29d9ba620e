import type { EyeSettings } from './eyes';

/**
 * All that is needed to pose a show at any moment. Its tracks are a byte a frame, so a moment is
 * looked up without a search, and the UI thread gets each track in one copy.
 */
export interface Score {
  visemes: Uint8Array;
  openness: Uint8Array;
  /** Who sings, as a sum of `bitOf` each pumpkin. */
  singers: Uint8Array;
  /** Whom the others watch, in the same form. */
  watched: Uint8Array;
  /** For each pumpkin on stage, whether it sways while it isn't singing. */
  sways: boolean[];
  beatsMs: Uint32Array;
  eyes: EyeSettings;
  /** The same seed gives the same blinks, glances and flicker. */
  seed: number;
}

export function bitOf(pumpkin: number): number {
  'worklet';
  return 1 << (pumpkin - 1);
}
