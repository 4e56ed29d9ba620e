import { type Chunk, inChunks, readPadded, wholeSeconds } from './chunks';
import { openGraph } from './graph';
import {
  createUnsungTrack,
  PHONE_FRAME_BYTES,
  PHONE_RATE_HZ,
  type PhoneTrack,
  UNSUNG_ODDS,
} from './phones';
import { MODEL_RATE } from './resampling';
import { FRAME_RATE_HZ } from './types';
import type { Watch } from '../lib/watch';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** The graph hears this much on each side of a chunk, and answers for the chunk alone. */
const CONTEXT_SECONDS = 1;

/** A song has next to no singing where the separator stays below even odds for three seconds. */
const EVEN_ODDS = 0;

/** Mono at `MODEL_RATE`. They add up to the song, as it would be with its singer in the middle. */
export interface Stems {
  vocals: Wav;
  accompaniment: Wav;
}

/** What the vocal stem holds at each frame of the mouth track. */
export interface HeardVoice {
  /** Indexes into `VISEMES`, never `rest`. */
  shapes: Uint8Array;
  /** Log-odds that the stem holds a voice, and not a leak or an echo. */
  singing: Float32Array;
  /** Log-odds that a line of the lyrics starts. */
  lineStarts: Float32Array;
  /** RMS, where full scale is 1. */
  loudness: Float32Array;
  /** The gain of the loudest echo nearby, where 1 is as loud as the voice. */
  echo: Float32Array;
}

/** `mixOdds` are the separator's log-odds of singing. */
export async function hearStems(
  models: Models,
  stems: Stems,
  mixOdds: Float32Array,
  watch: Watch,
): Promise<{ voice: HeardVoice; phones: PhoneTrack }> {
  const seconds = wholeSeconds(stems.vocals);
  const voice = {
    shapes: new Uint8Array(seconds * FRAME_RATE_HZ),
    singing: new Float32Array(seconds * FRAME_RATE_HZ).fill(UNSUNG_ODDS),
    lineStarts: new Float32Array(seconds * FRAME_RATE_HZ),
    loudness: new Float32Array(seconds * FRAME_RATE_HZ),
    echo: new Float32Array(seconds * FRAME_RATE_HZ),
  };
  const phones = createUnsungTrack(seconds * PHONE_RATE_HZ);

  const read = async (stem: Wav, chunk: Chunk) => {
    const start = (chunk.startSecond - CONTEXT_SECONDS) * MODEL_RATE;
    const frames = (chunk.seconds + 2 * CONTEXT_SECONDS) * MODEL_RATE;
    return new models.Tensor(await readPadded(stem, start, frames));
  };

  const graph = await openGraph(models, 'mouth');
  try {
    await inChunks(seconds, watch, async (whole) => {
      const chunk = trimToSinging(whole, mixOdds);
      if (!chunk) return;
      const heard = await graph.run({
        vocals: await read(stems.vocals, chunk),
        accompaniment: await read(stems.accompaniment, chunk),
      });
      const start = chunk.startSecond * FRAME_RATE_HZ;
      voice.shapes.set(heard.shapes, start);
      voice.singing.set(heard.singing, start);
      voice.lineStarts.set(heard.lineStarts, start);
      voice.loudness.set(heard.loudness, start);
      voice.echo.fill(heard.echo[0] ?? 0, start, start + chunk.seconds * FRAME_RATE_HZ);
      phones.set(heard.phones, chunk.startSecond * PHONE_RATE_HZ * PHONE_FRAME_BYTES);
    });
  } finally {
    await graph.release();
  }
  return { voice, phones };
}

/** The chunk without the seconds at each end that are far from any singing. Null if all are. */
function trimToSinging({ startSecond, seconds }: Chunk, mixOdds: Float32Array): Chunk | null {
  const isNearSinging = (second: number) => {
    const start = Math.max(0, second - 1) * FRAME_RATE_HZ;
    return Math.max(...mixOdds.subarray(start, (second + 2) * FRAME_RATE_HZ)) > EVEN_ODDS;
  };
  let [start, end] = [startSecond, startSecond + seconds];
  while (start < end && !isNearSinging(start)) start++;
  while (start < end && !isNearSinging(end - 1)) end--;
  return start < end ? { startSecond: start, seconds: end - start } : null;
}
