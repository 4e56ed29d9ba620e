import type { ActTrack } from './acts';
import { BEAT } from './moves/dances';
import type { MusicNow } from './music';
import { type Acting, playActs } from './playActs';
import { easeInOut, mix } from '../lib/curves';

const SWAY_DEG = 4;

/** How big a dance is in the softest music, and in the fullest. */
const SOFTEST = 0.45;
const FULLEST = 1.2;

/** How much higher a candle burns in the fullest music than in the softest. */
const CANDLE_SWELL = 1.6;

export function danceSizeAt(swell: number): number {
  'worklet';
  return mix(SOFTEST, FULLEST, swell * swell);
}

/** Adds what the music does to everyone. It comes after the gestures, which may hold a dancer still. */
export function dance(cast: Acting[], dances: ActTrack, now: MusicNow): void {
  'worklet';
  const { beats, swell, playing } = now;
  const size = playing * danceSizeAt(swell);
  const sizes = cast.map(({ expression }) => size * (1 - easeInOut(expression.still)));
  playActs(cast, dances, beats * BEAT, sizes);

  // Furthest over on each beat, to the right and left by turns.
  const swayDeg = SWAY_DEG * playing * Math.cos(Math.PI * beats);
  for (const acting of cast) {
    acting.expression.flare += CANDLE_SWELL * (swell * swell - 0.3);
    if (acting.actor.sways) acting.swayDeg = swayDeg;
  }
}
