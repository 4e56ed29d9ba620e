import type { ActTrack } from './acts';
import type { Expression } from './expression';
import type { EyeSettings } from './eyes';
import type { Music } from './music';

/** What a frame needs to know of one pumpkin's personality and part. */
export interface Actor {
  stance: Expression;
  /** How big its movements are, with the show's energy. */
  size: number;
  lagMs: number;
  /** How wide it opens its mouth among other singers. */
  voice: number;
  /** Whether it backs a solo. */
  sways: boolean;
}

/** The pumpkins on stage. */
export interface Troupe {
  actors: Actor[];
  eyes: EyeSettings;
  /** The same seed gives the same blinks, glances and flicker. */
  seed: number;
}

/**
 * All that is needed to pose a show at any moment. Its tracks are typed arrays, so the UI thread
 * gets each in one copy.
 */
export interface Score extends Troupe {
  /** These three have a byte a frame. */
  visemes: Uint8Array;
  openness: Uint8Array;
  /** Who sings, as a sum of `bitOf` each pumpkin. */
  singers: Uint8Array;
  music: Music;
  gestures: ActTrack;
  /** Timed in beats, each `BEAT` long. */
  dances: ActTrack;
  /** Apart from the other gestures, since a paused show leaves them out. */
  startAndEnd: ActTrack;
  /** What they do after the song, timed from `endMs`. */
  rest: ActTrack;
  endMs: number;
  /** How far past `endMs` the last laugh or bow runs, where the singing leaves it no room. */
  overrunMs: number;
  /** Whether whole pumpkins are drawn, and so have stems to move. */
  hasBodies: boolean;
}
