import { readPadded } from './chunks';
import { openGraph } from './graph';
import { kWeightingResponse } from './loudnessFilter';
import { cutIntoBlocks, framesSpanned, type Resampling } from './resampling';
import { stopIfCanceled } from '../lib/watch';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** BS.1770 measures windows of 400 ms, one starting every 100 ms. */
const BLOCKS_PER_SECOND = 10;
const BLOCKS_PER_WINDOW = 4;
const SILENT_LUFS = -70;
/** Windows this far below the song's mean don't count, so a quiet intro doesn't lower it. */
const RELATIVE_GATE_LU = 10;

const BLOCKS_PER_RUN = 100;
const FILTER_SECONDS = 0.03;

/**
 * A mean square needs only a spread of a block's samples, so no more than these are filtered.
 * The count is prime, so that they fall on every phase of a steady tone.
 */
const SAMPLES_PER_BLOCK = 97;

/**
 * A sound's integrated loudness in LUFS by ITU-R BS.1770, or null if it is silent.
 * Mono counts twice, since it is played on both speakers.
 */
export async function measureLoudness(
  models: Models,
  sound: Wav,
  signal?: AbortSignal,
): Promise<number | null> {
  const blocks = await measureBlocks(models, sound, signal);
  const speakers = sound.channels === 1 ? 2 : 1;
  const windows = blocks
    .slice(BLOCKS_PER_WINDOW - 1)
    .map((_, first) => speakers * mean(blocks.slice(first, first + BLOCKS_PER_WINDOW)));

  const audible = windows.filter((power) => toLufs(power) > SILENT_LUFS);
  if (audible.length === 0) return null;
  const gateLufs = toLufs(mean(audible)) - RELATIVE_GATE_LU;
  return toLufs(mean(audible.filter((power) => toLufs(power) > gateLufs)));
}

/** Each block's K-weighted power, summed over the channels. */
async function measureBlocks(models: Models, sound: Wav, signal?: AbortSignal): Promise<number[]> {
  const plan = planWeighting(sound.sampleRate);
  const filter = new models.Tensor(plan.filter.weights, plan.filter.dims);
  const blockCount = Math.floor(sound.frameCount / plan.step);
  const powers: number[] = [];

  const graph = await openGraph(models, 'loudness');
  try {
    while (powers.length < blockCount) {
      stopIfCanceled(signal);
      const count = Math.min(BLOCKS_PER_RUN, blockCount - powers.length);
      const start = Math.round(powers.length * plan.step) - plan.margin;
      const range = await readPadded(sound, start, framesSpanned(plan, count));
      const samples = new Int16Array(count * plan.blockFrames * sound.channels);
      cutIntoBlocks(plan, sound.channels, range, samples);
      const blocks = new models.Tensor(samples, [count, plan.blockFrames, sound.channels]);
      powers.push(...(await graph.run({ blocks, filter })).powers);
    }
  } finally {
    await graph.release();
  }
  return powers;
}

/** Resampling to a low rate, with K-weighting in place of the low-pass filter. */
function planWeighting(sampleRate: number): Resampling {
  const step = sampleRate / BLOCKS_PER_SECOND;
  const margin = Math.ceil(FILTER_SECONDS * sampleRate);
  const blockFrames = margin + Math.ceil(step);
  const response = kWeightingResponse(sampleRate, margin);

  const weights = new Float32Array(blockFrames * SAMPLES_PER_BLOCK);
  for (let output = 0; output < SAMPLES_PER_BLOCK; output++) {
    const frame = margin + Math.floor((output * step) / SAMPLES_PER_BLOCK);
    for (let age = 0; age < margin; age++) {
      weights[(frame - age) * SAMPLES_PER_BLOCK + output] = response[age] ?? 0;
    }
  }
  const filter: Resampling['filter'] = { weights, dims: [blockFrames, SAMPLES_PER_BLOCK] };
  return { blocksPerSecond: BLOCKS_PER_SECOND, step, margin, blockFrames, filter };
}

function toLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}
