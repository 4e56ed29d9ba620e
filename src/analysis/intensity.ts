import { INTENSITY_RATE_HZ, NEUTRAL_INTENSITY } from './types';

export function neutralIntensity(durationMs: number): Uint8Array {
  return new Uint8Array(Math.ceil((durationMs * INTENSITY_RATE_HZ) / 1000)).fill(NEUTRAL_INTENSITY);
}
