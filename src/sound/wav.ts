import { CHUNK_HEADER_BYTES, idAt, RIFF_HEADER_BYTES } from './riff';
import { writeWhole } from '../lib/writeWhole';
import type { Files } from '../services/files';

export interface SoundFormat {
  sampleRate: number;
  channels: number;
}

/** A 16-bit PCM WAV on disk, read in ranges so that no song is ever whole in memory. */
export interface Wav extends SoundFormat {
  /** A frame is one sample of every channel. */
  frameCount: number;
  durationMs: number;
  /** Interleaved samples. A range past the end comes back short. */
  read(startFrame: number, frameCount: number): Promise<Int16Array>;
}

export const BYTES_PER_SAMPLE = 2;
const FORMAT_BYTES = 16;
const WAV_HEADER_BYTES = 44;
const COPY_SECONDS = 10;

export async function openWav(files: Files, path: string): Promise<Wav> {
  const { format, dataOffset, dataBytes } = await findSamples(files, path);
  const frameBytes = format.channels * BYTES_PER_SAMPLE;
  const frameCount = Math.floor(dataBytes / frameBytes);
  return {
    ...format,
    frameCount,
    durationMs: Math.round((frameCount * 1000) / format.sampleRate),
    async read(startFrame, wanted) {
      const count = Math.min(wanted, frameCount - startFrame);
      if (count <= 0) return new Int16Array(0);
      const offset = dataOffset + startFrame * frameBytes;
      const bytes = await files.read(path, { offset, length: count * frameBytes });
      return new Int16Array(bytes.buffer);
    },
  };
}

/** Writes the interleaved samples that `produce` appends. If it throws, no file is left. */
export function writeWav(
  files: Files,
  path: string,
  format: SoundFormat,
  produce: (append: (samples: Int16Array) => Promise<void>) => Promise<void>,
): Promise<void> {
  return writeWhole(files, path, async (writer) => {
    let dataBytes = 0;
    await writer.append(wavHeader(format, 0));
    await produce((samples) => {
      dataBytes += samples.byteLength;
      return writer.append(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
    });
    await writer.overwrite(0, wavHeader(format, dataBytes));
  });
}

/** Writes any sound to a file, a few seconds at a time. */
export function copyWav(files: Files, path: string, sound: Wav): Promise<void> {
  const step = COPY_SECONDS * sound.sampleRate;
  return writeWav(files, path, sound, async (append) => {
    for (let frame = 0; frame < sound.frameCount; frame += step) {
      await append(await sound.read(frame, step));
    }
  });
}

export function wavHeader({ sampleRate, channels }: SoundFormat, dataBytes: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const text = new TextEncoder();
  header.set(text.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataBytes, true);
  header.set(text.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_BYTES, true);
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, channels, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * channels * BYTES_PER_SAMPLE, true);
  view.setUint16(32, channels * BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(text.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Walks the chunks, since decoders put the song's tags between the format and the samples. */
async function findSamples(files: Files, path: string) {
  const fileBytes = (await files.sizeOf(path)) ?? 0;
  let format: SoundFormat | undefined;
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= fileBytes) {
    const header = await files.read(path, { offset, length: CHUNK_HEADER_BYTES });
    const id = idAt(header, 0);
    const size = new DataView(header.buffer).getUint32(4, true);
    offset += CHUNK_HEADER_BYTES;
    if (id === 'fmt ')
      format = readFormat(await files.read(path, { offset, length: FORMAT_BYTES }));
    if (id === 'data' && format) {
      return { format, dataOffset: offset, dataBytes: Math.min(size, fileBytes - offset) };
    }
    offset += size + (size % 2); // Chunks are padded to an even length.
  }
  throw new Error(`${path} is not a 16-bit WAV file`);
}

function readFormat(bytes: Uint8Array): SoundFormat | undefined {
  if (bytes.length < FORMAT_BYTES) return undefined;
  const view = new DataView(bytes.buffer);
  const channels = view.getUint16(2, true);
  const sampleRate = view.getUint32(4, true);
  const is16Bit = view.getUint16(14, true) === BYTES_PER_SAMPLE * 8;
  return is16Bit && channels > 0 && sampleRate > 0 ? { sampleRate, channels } : undefined;
}
