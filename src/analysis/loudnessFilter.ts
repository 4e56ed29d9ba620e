/** The two stages of BS.1770's K-weighting, as analog values that fit any sample rate. */
const SHELF = { hz: 1681.974, q: 0.70718, gain: 10 ** (4 / 20) };
const HIGH_PASS = { hz: 38.135, q: 0.50033 };

type Taps = [number, number, number];

/** The first `length` samples of the K-weighting filter's impulse response. */
export function kWeightingResponse(sampleRate: number, length: number): Float64Array {
  const warp = (hz: number) => Math.tan((Math.PI * hz) / sampleRate);
  const impulse = new Float64Array(length).fill(1, 0, 1);

  const k = warp(SHELF.hz);
  const shelved = biquad(impulse, taps(k, SHELF.q, SHELF.gain), taps(k, SHELF.q));
  const poles = taps(warp(HIGH_PASS.hz), HIGH_PASS.q);
  return biquad(shelved, [poles[0], -2 * poles[0], poles[0]], poles);
}

/** The bilinear transform of a second-order section. */
function taps(k: number, q: number, gain = 1): Taps {
  const damping = (Math.sqrt(gain) * k) / q;
  return [gain + damping + k * k, 2 * (k * k - gain), gain - damping + k * k];
}

function biquad(input: Float64Array, [b0, b1, b2]: Taps, [a0, a1, a2]: Taps): Float64Array {
  const output = new Float64Array(input.length);
  input.forEach((sample, at) => {
    const forward = b0 * sample + b1 * (input[at - 1] ?? 0) + b2 * (input[at - 2] ?? 0);
    output[at] = (forward - a1 * (output[at - 1] ?? 0) - a2 * (output[at - 2] ?? 0)) / a0;
  });
  return output;
}
