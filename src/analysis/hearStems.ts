import { type Chunk, inChunks, readPadded, type Watch, wholeSeconds } from './chunks';
import { openGraph } from './graph';
import { PHONE_FRAME_BYTES, PHONE_RATE_HZ, type PhoneTrack } from './phones';
import { MODEL_RATE } from './resampling';
import { FRAME_RATE_HZ } from './types';
import type { Models } from '../services/models';
import type { Wav } from '../sound/wav';

/** The graph hears this much on each side of a chunk, and answers for the chunk alone. */
const CONTEXT_SECONDS = 2;

/** Mono at `MODEL_RATE`. They add up to the song. */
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
  /** RMS, where full scale is 1, corrected for what the separator lost or let in. */
  loudness: Float32Array;
  /** The gain of the loudest echo nearby, where 1 is as loud as the voice. */
  echo: Float32Array;
}

export async function hearStems(
  models: Models,
  stems: Stems,
  watch: Watch,
): Promise<{ voice: HeardVoice; phones: PhoneTrack }> {
  const seconds = wholeSeconds(stems.vocals);
  const voice = {
    shapes: new Uint8Array(seconds * FRAME_RATE_HZ),
    singing: new Float32Array(seconds * FRAME_RATE_HZ),
    lineStarts: new Float32Array(seconds * FRAME_RATE_HZ),
    loudness: new Float32Array(seconds * FRAME_RATE_HZ),
    echo: new Float32Array(seconds * FRAME_RATE_HZ),
  };
  const phones = new Uint8Array(seconds * PHONE_RATE_HZ * PHONE_FRAME_BYTES);

  const read = async (stem: Wav, chunk: Chunk) => {
    const start = (chunk.startSecond - CONTEXT_SECONDS) * MODEL_RATE;
    const frames = (chunk.seconds + 2 * CONTEXT_SECONDS) * MODEL_RATE;
    return new models.Tensor(await readPadded(stem, start, frames));
  };

  const graph = await openGraph(models, 'mouth');
  try {
    await inChunks(
      seconds,
      watch,
      async (chunk) =>
        graph.run({
          vocals: await read(stems.vocals, chunk),
          accompaniment: await read(stems.accompaniment, chunk),
        }),
      (chunk, heard) => {
        const start = chunk.startSecond * FRAME_RATE_HZ;
        voice.shapes.set(heard.shapes, start);
        voice.singing.set(heard.singing, start);
        voice.lineStarts.set(heard.lineStarts, start);
        voice.loudness.set(heard.loudness, start);
        voice.echo.fill(heard.echo[0] ?? 0, start, start + chunk.seconds * FRAME_RATE_HZ);
        phones.set(heard.phones, chunk.startSecond * PHONE_RATE_HZ * PHONE_FRAME_BYTES);
      },
    );
  } finally {
    await graph.release();
  }
  return { voice, phones };
}
