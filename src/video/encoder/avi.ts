import { writeWhole } from '../../lib/writeWhole';
import type { Files } from '../../services/files';
import { type AddFrame, FRAMES_PER_SECOND, type PictureFormat } from '../../services/video';

type PictureSize = Pick<PictureFormat, 'width' | 'height'>;

/** Everything in an AVI's header is four bytes long: a name, or a little-endian number. */
type Word = string | number;
const WORD_BYTES = 4;

/** Leaves a field for the reader to work out. */
const UNSTATED = 0;
const NO_FLAGS = 0;

/** Writes the JPEG frames that `draw` adds as a silent AVI. The format ends at 4 GB. */
export function writeAvi(
  files: Files,
  path: string,
  size: PictureSize,
  draw: (addFrame: AddFrame) => Promise<void>,
): Promise<void> {
  return writeWhole(files, path, async (writer) => {
    let frameCount = 0;
    let frameBytes = 0;
    await writer.append(aviHeader(size, 0, 0));
    await draw((jpeg) => {
      const frame = frameChunk(jpeg);
      frameCount += 1;
      frameBytes += frame.length;
      return writer.append(frame);
    });
    await writer.overwrite(0, aviHeader(size, frameCount, frameBytes));
  });
}

function frameChunk(jpeg: Uint8Array): Uint8Array {
  const header = toBytes(['00dc', jpeg.length]);
  // Chunks are padded to an even length.
  const frame = new Uint8Array(header.length + jpeg.length + (jpeg.length % 2));
  frame.set(header);
  frame.set(jpeg, header.length);
  return frame;
}

function aviHeader(size: PictureSize, frameCount: number, frameBytes: number) {
  const streamList = chunk('LIST', [
    'strl',
    ...chunk('strh', Object.values(streamHeader(frameCount))),
    ...chunk('strf', Object.values(bitmapHeader(size))),
  ]);
  const main = chunk('avih', Object.values(mainHeader(size, frameCount)));
  const headerList = chunk('LIST', ['hdrl', ...main, ...streamList]);
  const frameList = chunk('LIST', ['movi'], frameBytes);
  return toBytes(chunk('RIFF', ['AVI ', ...headerList, ...frameList], frameBytes));
}

// The format's AVIMAINHEADER, AVISTREAMHEADER and BITMAPINFOHEADER, a word a field, in file order.

const mainHeader = ({ width, height }: PictureSize, frameCount: number) => ({
  microsecondsPerFrame: Math.round(1e6 / FRAMES_PER_SECOND),
  maxBytesPerSecond: UNSTATED,
  paddingGranularity: UNSTATED,
  flags: NO_FLAGS,
  frameCount,
  initialFrames: 0,
  streamCount: 1,
  suggestedBufferBytes: UNSTATED,
  width,
  height,
  reserved1: 0,
  reserved2: 0,
  reserved3: 0,
  reserved4: 0,
});

const streamHeader = (frameCount: number) => ({
  kind: 'vids',
  codec: 'MJPG',
  flags: NO_FLAGS,
  priorityAndLanguage: UNSTATED,
  initialFrames: 0,
  ticksPerFrame: 1,
  ticksPerSecond: FRAMES_PER_SECOND,
  firstFrame: 0,
  frameCount,
  suggestedBufferBytes: UNSTATED,
  quality: UNSTATED,
  bytesPerFrame: UNSTATED,
  leftAndTop: UNSTATED,
  rightAndBottom: UNSTATED,
});

const bitmapHeader = ({ width, height }: PictureSize) => ({
  headerBytes: 10 * WORD_BYTES,
  width,
  height,
  planesAndBitsPerPixel: 1 + (24 << 16),
  codec: 'MJPG',
  imageBytes: UNSTATED,
  pixelsPerMeterAcross: UNSTATED,
  pixelsPerMeterDown: UNSTATED,
  paletteColors: 0,
  importantColors: 0,
});

function chunk(name: string, words: Word[], bytesToFollow = 0): Word[] {
  return [name, words.length * WORD_BYTES + bytesToFollow, ...words];
}

function toBytes(words: Word[]): Uint8Array {
  const bytes = new Uint8Array(words.length * WORD_BYTES);
  const view = new DataView(bytes.buffer);
  words.forEach((word, index) => {
    if (typeof word === 'number') view.setUint32(index * WORD_BYTES, word, true);
    else bytes.set(new TextEncoder().encode(word), index * WORD_BYTES);
  });
  return bytes;
}
