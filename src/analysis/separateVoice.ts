import { type Chunk, inChunks, readPadded, wholeSeconds } from './chunks';
import { openGraph } from './graph';
import { cutIntoBlocks, framesSpanned, planResampling, type Resampling } from './resampling';
import { FRAME_RATE_HZ } from './types';
import type { Watch } from '../lib/watch';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** The graph hears this much on each side of a chunk, and answers for the chunk alone. */
const CONTEXT_SECONDS = 1;

/** The mask of the spectrum that one chunk hands to the next, so that they join exactly. */
const SEAM_BINS = 512;
const NO_SEAM = -1;

const MIDDLE = 0;

/** Log-odds for each frame of the mouth track. */
export interface VoiceOdds {
  singing: Float32Array;
  several: Float32Array;
}

type AppendStems = (vocals: Int16Array, accompaniment: Int16Array) => Promise<void>;

/** Splits a song into two mono stems at `MODEL_RATE`, padded with silence to a whole second. */
export async function separateVoice(
  models: Models,
  song: Wav,
  appendStems: AppendStems,
  watch: Watch,
): Promise<VoiceOdds> {
  const seconds = wholeSeconds(song);
  const singing = new Float32Array(seconds * FRAME_RATE_HZ);
  const several = new Float32Array(seconds * FRAME_RATE_HZ);
  const resampling = planResampling(song.sampleRate);
  const filter = new models.Tensor(resampling.filter.weights, resampling.filter.dims);
  let seam: Float32Array = new Float32Array(SEAM_BINS).fill(NO_SEAM);

  const graph = await openGraph(models, 'separator');
  try {
    await inChunks(
      seconds,
      watch,
      async (chunk) => {
        const { samples, dims } = await readBlocks(song, resampling, chunk);
        const blocks = new models.Tensor(samples, dims);
        const separateAt = (pan: Float32Array) =>
          graph.run({ blocks, filter, seam: new models.Tensor(seam), pan: new models.Tensor(pan) });
        const heard = await separateAt(Float32Array.of(MIDDLE));
        // A singer at one side, as in 1960s stereo, is heard far better in that channel alone.
        return heard.singerPan[0] === MIDDLE ? heard : separateAt(heard.singerPan);
      },
      async ({ startSecond }, heard) => {
        seam = heard.nextSeam;
        singing.set(heard.singing, startSecond * FRAME_RATE_HZ);
        several.set(heard.several, startSecond * FRAME_RATE_HZ);
        await appendStems(heard.vocals, heard.accompaniment);
      },
    );
  } finally {
    await graph.release();
  }
  return { singing, several };
}

async function readBlocks(song: Wav, resampling: Resampling, { startSecond, seconds }: Chunk) {
  const blockCount = (seconds + 2 * CONTEXT_SECONDS) * resampling.blocksPerSecond;
  const start = (startSecond - CONTEXT_SECONDS) * song.sampleRate - resampling.margin;
  const sound = await readPadded(song, start, framesSpanned(resampling, blockCount));
  const samples = new Int16Array(blockCount * resampling.blockFrames * song.channels);
  cutIntoBlocks(resampling, song.channels, sound, samples);
  return { samples, dims: [blockCount, resampling.blockFrames, song.channels] };
}
