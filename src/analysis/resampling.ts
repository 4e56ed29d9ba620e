/** The rate at which the models listen, and at which the stems are written. */
export const MODEL_RATE = 16_000;

/** Half the filter's length, in samples of the lower of the two rates. */
const FILTER_REACH = 16;

/**
 * Resampling as one matrix product, which a graph does natively: the sound is cut into short
 * overlapping blocks, and each block times `filter` is that block at `MODEL_RATE`.
 */
export interface Resampling {
  blocksPerSecond: number;
  /** Frames from one block's start to the next; fractional only at unusual rates. */
  step: number;
  /** Frames by which a block reaches into each neighbor. */
  margin: number;
  blockFrames: number;
  filter: { weights: Float32Array; dims: [number, number] };
}

export function planResampling(sampleRate: number): Resampling {
  const blocksPerSecond = [100, 50, 25].find((count) => sampleRate % count === 0) ?? 100;
  const step = sampleRate / blocksPerSecond;
  const ratio = sampleRate / MODEL_RATE;
  const stretch = Math.max(1, ratio);
  const margin = Math.ceil(FILTER_REACH * stretch);
  const blockFrames = Math.ceil(step) + 2 * margin;
  const outputs = MODEL_RATE / blocksPerSecond;

  const weights = new Float32Array(blockFrames * outputs);
  for (let output = 0; output < outputs; output++) {
    const center = margin + output * ratio;
    for (let frame = Math.ceil(center - margin); frame < center + margin; frame++) {
      const distance = frame - center;
      const hann = Math.cos((Math.PI * distance) / (2 * margin)) ** 2;
      weights[frame * outputs + output] = (hann * sinc(distance / stretch)) / stretch;
    }
  }
  const filter: Resampling['filter'] = { weights, dims: [blockFrames, outputs] };
  return { blocksPerSecond, step, margin, blockFrames, filter };
}

/** How many frames `blockCount` blocks are cut from, margins included. */
export function framesSpanned({ step, blockFrames }: Resampling, blockCount: number): number {
  return Math.round((blockCount - 1) * step) + blockFrames;
}

/** Fills `blocks` with overlapping copies of the interleaved `sound`. */
export function cutIntoBlocks<Samples extends Int16Array | Float32Array>(
  { step, blockFrames }: Resampling,
  channels: number,
  sound: Samples,
  blocks: Samples,
): void {
  const length = blockFrames * channels;
  for (let block = 0; block * length < blocks.length; block++) {
    const start = Math.round(block * step) * channels;
    blocks.set(sound.subarray(start, start + length), block * length);
  }
}

function sinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}
