import { openGraph } from './graph';
import { cutIntoBlocks, framesSpanned, planResampling } from './resampling';
import { type Viseme, VISEMES } from './types';
import type { Models } from '../services/models';

/** What the live model's one answer rests on: 50 overlapping frames, 10 ms apart. */
const WINDOW_SECONDS = 0.52;

export interface LiveShape {
  /** The likeliest shape if this is a voice, so never `rest`. */
  viseme: Viseme;
  /** The chance that it is a voice, and not hum, noise or music from a speaker. */
  voice: number;
}

/** Keeps no state between calls, so any of them may be skipped. */
export interface LiveShaper {
  windowSamples: number;
  /** The shape at the very end of `window`, the newest `windowSamples` mono samples. */
  shape(window: Float32Array): Promise<LiveShape>;
  release(): Promise<void>;
}

export async function createLiveShaper(models: Models, sampleRate: number): Promise<LiveShaper> {
  const resampling = planResampling(sampleRate);
  const filter = new models.Tensor(resampling.filter.weights, resampling.filter.dims);
  const blockCount = Math.round(WINDOW_SECONDS * resampling.blocksPerSecond);
  const graph = await openGraph(models, 'live');
  return {
    windowSamples: framesSpanned(resampling, blockCount),
    async shape(window) {
      const samples = new Float32Array(blockCount * resampling.blockFrames);
      cutIntoBlocks(resampling, 1, window, samples);
      const blocks = new models.Tensor(samples, [blockCount, resampling.blockFrames]);
      const { shape, voice } = await graph.run({ blocks, filter });
      return { viseme: VISEMES[shape[0] ?? 0] ?? 'ah', voice: voice[0] ?? 0 };
    },
    release: graph.release,
  };
}
