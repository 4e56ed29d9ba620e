export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function mix(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}

/** Rises from 0 to 1 as `progress` does, starting and stopping gently. */
export function easeInOut(progress: number): number {
  'worklet';
  if (progress <= 0) return 0;
  return progress >= 1 ? 1 : progress * progress * (3 - 2 * progress);
}

/** A number from 0 to 1 that looks random, and is always the same for this seed and step. */
export function chance(seed: number, step: number): number {
  'worklet';
  let bits = Math.imul(seed, 0x9e3779b1) ^ Math.imul(step, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Drifts smoothly between -1 and 1, heading somewhere new at each whole `position`. */
export function wander(seed: number, position: number): number {
  'worklet';
  const step = Math.floor(position);
  return 2 * mix(chance(seed, step), chance(seed, step + 1), easeInOut(position - step)) - 1;
}
