import { readPadded } from '../analysis/chunks';
import { openGraph } from '../analysis/graph';
import {
  cutIntoBlocks,
  framesSpanned,
  MODEL_RATE,
  planResampling,
  type Resampling,
} from '../analysis/resampling';
import { oneAtATime } from '../lib/oneAtATime';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

export interface SeparatedSong {
  sound: Wav;
  vocals: Wav;
  accompaniment: Wav;
}

/** Turns a song's singer down. Each range is made as it is read, so nothing has to be waited for. */
export interface SingerFader {
  /** The song in its own format, with its singer from 0 (off) to 1 (as recorded). */
  soundAt(singerLevel: number): Wav;
  release(): Promise<void>;
}

/** The graph's grid and context, from model/export/backing.py. Ranges on one grid join exactly. */
const HOPS_PER_SECOND = 25;
const CONTEXT_HOPS = 2;

export async function openSingerFader(
  models: Models,
  { sound, vocals, accompaniment }: SeparatedSong,
): Promise<SingerFader> {
  const { sampleRate, channels } = sound;
  const resampling = planResampling(sampleRate);
  const filter = new models.Tensor(resampling.filter.weights, resampling.filter.dims);
  const margin = new models.Tensor(Int32Array.of(resampling.margin));
  const graph = await openGraph(models, 'backing');
  const inTurn = oneAtATime();
  const frameOf = (hop: number, rate: number) => Math.round((hop * rate) / HOPS_PER_SECOND);

  async function makeHops(firstHop: number, hopCount: number, level: number) {
    const blockCount = frameOf(hopCount, resampling.blocksPerSecond);
    const start = frameOf(firstHop, sampleRate) - resampling.margin;
    const samples = await readPadded(sound, start, framesSpanned(resampling, blockCount));
    const blocks = new Int16Array(blockCount * resampling.blockFrames * channels);
    cutIntoBlocks(resampling, channels, samples, blocks);
    const readStem = (stem: Wav) =>
      readPadded(stem, frameOf(firstHop, MODEL_RATE), frameOf(hopCount, MODEL_RATE));
    const { backing } = await graph.run({
      blocks: new models.Tensor(blocks, [blockCount, resampling.blockFrames, channels]),
      filter,
      margin,
      vocals: new models.Tensor(await readStem(vocals)),
      accompaniment: new models.Tensor(await readStem(accompaniment)),
      singerLevel: new models.Tensor(Float32Array.of(level)),
    });
    return joinBlocks(resampling, channels, backing);
  }

  async function read(start: number, wanted: number, level: number) {
    const end = Math.min(start + wanted, sound.frameCount);
    if (end <= start) return new Int16Array(0);
    const firstHop = Math.floor((start * HOPS_PER_SECOND) / sampleRate) - CONTEXT_HOPS;
    const endHop = Math.ceil((end * HOPS_PER_SECOND) / sampleRate) + CONTEXT_HOPS;
    const samples = await inTurn(() => makeHops(firstHop, endHop - firstHop, level));
    const first = frameOf(firstHop, sampleRate);
    return samples.slice((start - first) * channels, (end - first) * channels);
  }

  return {
    soundAt: (level) => ({ ...sound, read: (start, wanted) => read(start, wanted, level) }),
    release: () => inTurn(graph.release),
  };
}

/** At a rate whose step isn't a whole number of frames, each block is a fraction too long. */
function joinBlocks({ step }: Resampling, channels: number, blocks: Int16Array): Int16Array {
  const length = Math.ceil(step) * channels;
  for (let block = 1; block * length < blocks.length; block++) {
    blocks.copyWithin(Math.round(block * step) * channels, block * length, (block + 1) * length);
  }
  return blocks;
}
