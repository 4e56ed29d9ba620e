import { percentile } from './series';
import { FULL_INTENSITY, INTENSITY_RATE_HZ, NEUTRAL_INTENSITY } from './types';
import { clamp, mix } from '../lib/curves';

/** The shares of a song that are quieter than its fullest moments, and than its verses. */
const FULLEST_SHARE = 0.95;
const VERSE_SHARE = 0.3;
/** A verse is taken to lie this far below the fullest, so a song that never changes gets no swells. */
const LEAST_RANGE_DB = 3;
const MOST_RANGE_DB = 10;
/** This far below a verse, the band has stopped. */
const STOPPED_DB = 22;

/** The band's levels in decibels, judged against the song's own range. */
export function intensityOf(levelsDb: Float32Array): Uint8Array {
  const fullestDb = percentile(levelsDb, FULLEST_SHARE);
  const rangeDb = clamp(
    fullestDb - percentile(levelsDb, VERSE_SHARE),
    LEAST_RANGE_DB,
    MOST_RANGE_DB,
  );
  const intensities = levelsDb.map((levelDb) => {
    const aboveVerseDb = levelDb - (fullestDb - rangeDb);
    return aboveVerseDb > 0
      ? mix(NEUTRAL_INTENSITY, FULL_INTENSITY, Math.min(1, aboveVerseDb / rangeDb))
      : mix(NEUTRAL_INTENSITY, 0, Math.min(1, -aboveVerseDb / STOPPED_DB));
  });
  return new Uint8Array(intensities);
}

export function neutralIntensity(durationMs: number): Uint8Array {
  return new Uint8Array(intensityLength(durationMs)).fill(NEUTRAL_INTENSITY);
}

export function intensityLength(durationMs: number): number {
  return Math.ceil((durationMs * INTENSITY_RATE_HZ) / 1000);
}
