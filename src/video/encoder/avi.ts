import { writeWhole } from '../../lib/writeWhole';
import type { Files } from '../../services/files';
import { type AddFrame, FRAMES_PER_SECOND, type PictureFormat } from '../../services/video';

type PictureSize = Pick<PictureFormat, 'width' | 'height'>;

/** Everything in an AVI's header is four bytes long: a name, or a little-endian number. */
type Word = string | number;
const WORD_BYTES = 4;

const ONE_PLANE_OF_24_BITS = 1 + (24 << 16);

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

function aviHeader({ width, height }: PictureSize, frameCount: number, frameBytes: number) {
  const microsecondsPerFrame = Math.round(1e6 / FRAMES_PER_SECOND);
  // AVIMAINHEADER, AVISTREAMHEADER and BITMAPINFOHEADER. A reader needs none of the zeroed fields.
  const main = [microsecondsPerFrame, 0, 0, 0, frameCount, 0, 1, 0, width, height, 0, 0, 0, 0];
  const stream = ['vids', 'MJPG', 0, 0, 0, 1, FRAMES_PER_SECOND, 0, frameCount, 0, 0, 0, 0, 0];
  const bitmap = [10 * WORD_BYTES, width, height, ONE_PLANE_OF_24_BITS, 'MJPG', 0, 0, 0, 0, 0];

  const streamList = chunk('LIST', ['strl', ...chunk('strh', stream), ...chunk('strf', bitmap)]);
  const headerList = chunk('LIST', ['hdrl', ...chunk('avih', main), ...streamList]);
  const frameList = chunk('LIST', ['movi'], frameBytes);
  return toBytes(chunk('RIFF', ['AVI ', ...headerList, ...frameList], frameBytes));
}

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
