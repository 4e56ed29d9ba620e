import type { SteadyBeat as Beat } from './beatTimes';

export const ONSET_RATE_HZ = 100;

export interface Rhythm {
  /** How sharply the accompaniment rises at each moment, around a mean of zero. */
  onsets: Float32Array;
  /** The autocorrelation of `onsets`, by lag. */
  periodicity: Float32Array;
}

/** One octave and a little more, so that every song has a pulse in it that is good to sway to. */
const SLOWEST_BPM = 70;
const FASTEST_BPM = 160;

/** An easy sway, for a sound that has no pulse. */
const NO_PULSE: Beat = { tempoBpm: 90, firstBeatMs: 0 };

const ROUGH_STEP = 0.001;
/** How far the exact tempo may lie from the rough one. */
const ROUGH_ERROR = 0.003;
const PHASES = 24;
const BEATS_PER_PASSAGE = 16;

/** One steady tempo, and the phase at which it best fits the whole song. */
export function findBeat({ onsets, periodicity }: Rhythm): Beat {
  const rough = roughPeriod(periodicity);
  if (rough === undefined) return NO_PULSE;

  // A period that is slightly off makes the beat's phase drift from passage to passage. The drift
  // that stacks the passages into the sharpest peak gives the exact period, and the peak its phase.
  const passages = foldPassages(onsets, rough);
  const mostDrift = ROUGH_ERROR * BEATS_PER_PASSAGE * PHASES;
  const steps = Math.min(2 * passages.length, 40);
  let best = { height: -Infinity, drift: 0, phase: 0 };
  for (let step = -steps; step <= steps; step++) {
    const drift = (mostDrift * step) / steps;
    const stacked = stack(passages, drift);
    const height = Math.max(...stacked);
    if (height > best.height) best = { height, drift, phase: stacked.indexOf(height) };
  }

  const period = rough * (1 + best.drift / (BEATS_PER_PASSAGE * PHASES));
  return {
    tempoBpm: (60 * ONSET_RATE_HZ) / period,
    firstBeatMs: Math.round((best.phase / PHASES) * period * (1000 / ONSET_RATE_HZ)),
  };
}

/** The beat length, in onset frames, at whose half, whole and multiples the rhythm repeats most. */
function roughPeriod(periodicity: Float32Array): number | undefined {
  let best: { score: number; period?: number } = { score: 0 };
  for (let bpm = SLOWEST_BPM; bpm <= FASTEST_BPM; bpm *= 1 + ROUGH_STEP) {
    const period = (60 * ONSET_RATE_HZ) / bpm;
    let score = 0;
    for (const beats of [0.5, 1, 2, 4]) score += interpolate(periodicity, beats * period);
    if (score > best.score) best = { score, period };
  }
  return best.period;
}

/** For each passage, its onset strength summed by phase within the beat. */
function foldPassages(onsets: Float32Array, period: number): Float32Array[] {
  const count = Math.ceil(onsets.length / (period * BEATS_PER_PASSAGE));
  return Array.from({ length: count }, (_, passage) => {
    const folded = new Float32Array(PHASES);
    for (let tick = 0; tick < BEATS_PER_PASSAGE * PHASES; tick++) {
      const frame = Math.round((passage * BEATS_PER_PASSAGE + tick / PHASES) * period);
      folded[tick % PHASES] = (folded[tick % PHASES] ?? 0) + (onsets[frame] ?? 0);
    }
    return folded;
  });
}

/** Adds up the passages, each turned back by `drift` phases more than the one before. */
function stack(passages: Float32Array[], drift: number): Float32Array {
  const stacked = new Float32Array(PHASES);
  passages.forEach((folded, passage) => {
    const turn = (Math.round(drift * (passage + 0.5)) % PHASES) + PHASES;
    for (let phase = 0; phase < PHASES; phase++) {
      stacked[phase] = (stacked[phase] ?? 0) + (folded[(phase + turn) % PHASES] ?? 0);
    }
  });
  return stacked;
}

/** Along a parabola through the three nearest values, so that a peak between two is found. */
function interpolate(values: Float32Array, place: number): number {
  const nearest = Math.round(place);
  const before = values[nearest - 1] ?? 0;
  const at = values[nearest] ?? 0;
  const after = values[nearest + 1] ?? 0;
  const offset = place - nearest;
  return at + (offset * (after - before + offset * (before - 2 * at + after))) / 2;
}
