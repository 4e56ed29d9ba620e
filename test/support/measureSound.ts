import { MICROPHONE_RATE } from '../../src/services/microphone';

// Jest's sandbox is slow to look up a global.
const { sin } = Math;

export function sine({ hz = 220, ms, level = 0.3, sampleRate = MICROPHONE_RATE }) {
  const step = (2 * Math.PI * hz) / sampleRate;
  return new Float32Array((ms * sampleRate) / 1000).map((_, i) => level * sin(step * i));
}

export const peakOf = (samples) => samples.reduce((peak, x) => Math.max(peak, Math.abs(x)), 0);

export const rmsOf = (samples) =>
  Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

/** The pitch of a tone that rises through zero once a cycle. */
export function pitchOf(samples, sampleRate) {
  const rises = [...samples.keys()].filter((i) => samples[i - 1] < 0 && samples[i] >= 0);
  return ((rises.length - 1) * sampleRate) / (rises.at(-1) - rises[0]);
}

/** When each sound begins that follows at least 20 ms of quiet, in milliseconds. */
export function onsetsOf(samples, sampleRate) {
  const threshold = peakOf(samples) / 50;
  const loudMs = [...samples.keys()]
    .filter((i) => Math.abs(samples[i]) > threshold)
    .map((i) => (i * 1000) / sampleRate);
  return loudMs.filter((ms, i) => i === 0 || ms - loudMs[i - 1] > 20);
}
