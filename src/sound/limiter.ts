import type { SoundGraph, SoundNode } from '../services/soundGraphs';

/** Sound under this level passes unchanged. Above it, peaks are rounded off. */
const KNEE = 0.7;
const CEILING = 0.98;

/** A wave shaper's curve spans -1 to 1, so the sound is scaled down by this much to fit. */
const HEADROOM = 4;

/** Odd, so that silence falls on a point and stays silence. */
const CURVE_POINTS = 1025;

/** An input to the graph's output that never clips. The phone has no compressor node. */
export function createLimiter(graph: SoundGraph): SoundNode {
  const input = graph.createGain();
  input.gain.value = 1 / HEADROOM;
  const shaper = graph.createWaveShaper();
  shaper.curve = Float32Array.from({ length: CURVE_POINTS }, (_, point) =>
    limit(((2 * point) / (CURVE_POINTS - 1) - 1) * HEADROOM),
  );
  input.connect(shaper);
  shaper.connect(graph.destination);
  return input;
}

function limit(sample: number): number {
  const excess = Math.abs(sample) - KNEE;
  if (excess <= 0) return sample;
  const room = CEILING - KNEE;
  return Math.sign(sample) * (KNEE + room * Math.tanh(excess / room));
}
