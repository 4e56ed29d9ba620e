import { percentile } from './series';

export interface SteadyBeat {
  tempoBpm: number;
  firstBeatMs: number;
}

/** The times of a beat that never changes its tempo. */
export function steadyBeats({ tempoBpm, firstBeatMs }: SteadyBeat, durationMs: number): number[] {
  const beatMs = 60_000 / tempoBpm;
  const length = Math.ceil((durationMs - firstBeatMs) / beatMs);
  return Array.from({ length }, (_, beat) => Math.round(firstBeatMs + beat * beatMs));
}

/** A beat that differs more than this from the usual one belongs to a section in another tempo. */
const SAME_TEMPO = 0.15;

/** The song's main tempo in beats a minute, or 0 with fewer than two beats. */
export function tempoOf(beatsMs: readonly number[]): number {
  const lengthsMs = beatsMs.slice(1).map((tMs, beat) => tMs - (beatsMs[beat] ?? 0));
  const medianMs = percentile(lengthsMs, 0.5);
  const usualMs = lengthsMs.filter((ms) => Math.abs(ms / medianMs - 1) < SAME_TEMPO);
  return usualMs.length === 0
    ? 0
    : (60_000 * usualMs.length) / usualMs.reduce((sum, ms) => sum + ms);
}

/**
 * Time counted in beats: 0 on the first, and 2.5 halfway from the third to the fourth. Before the
 * first beat and after the last, it runs on at the nearest tempo.
 */
export function beatsAt(beatsMs: ArrayLike<number>, tMs: number): number {
  'worklet';
  if (beatsMs.length < 2) return 0;
  let before = 0;
  let after = beatsMs.length - 1;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if ((beatsMs[middle] ?? 0) <= tMs) before = middle;
    else after = middle;
  }
  const beforeMs = beatsMs[before] ?? 0;
  return before + (tMs - beforeMs) / ((beatsMs[after] ?? 0) - beforeMs);
}
