export const FULL_SCALE = 32_767;

/** Interleaves channels as 16-bit samples. The phone's audio library has no call for this. */
export function toPcm(channels: Float32Array[]): Int16Array {
  const stride = channels.length;
  const pcm = new Int16Array((channels[0]?.length ?? 0) * stride);
  channels.forEach((samples, channel) => {
    // Without a JIT, Math.min and Math.max would triple the cost of this loop.
    for (let frame = 0, count = samples.length; frame < count; frame++) {
      const sample = samples[frame] ?? 0;
      pcm[frame * stride + channel] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * FULL_SCALE;
    }
  });
  return pcm;
}
