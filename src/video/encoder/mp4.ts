import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { Files } from '../../services/files';

const BOX_HEADER_BYTES = 8;

/** The picture is the first track, so it is described this early in the index. */
const INDEX_START_BYTES = 1024;

/** From the name of the box of sample descriptions to the name of the first one. */
const CODEC_NAME_OFFSET = 16;

/** The four-letter name of an MP4's picture codec. Throws if the file was cut short. */
export async function readPictureCodec(files: Files, path: string): Promise<string> {
  const offset = await findIndex(files, path);
  const index = latin1toString(await files.read(path, { offset, length: INDEX_START_BYTES }));
  const nameAt = index.indexOf('stsd') + CODEC_NAME_OFFSET;
  return index.slice(nameAt, nameAt + 4);
}

/** The index, a box named `moov`, is written last: a file that has all of it is whole. */
async function findIndex(files: Files, path: string): Promise<number> {
  const fileBytes = (await files.sizeOf(path)) ?? 0;
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= fileBytes) {
    const header = await files.read(path, { offset, length: BOX_HEADER_BYTES });
    const boxBytes = new DataView(header.buffer).getUint32(0);
    if (boxBytes < BOX_HEADER_BYTES || offset + boxBytes > fileBytes) break;
    if (latin1toString(header.subarray(4)) === 'moov') return offset;
    offset += boxBytes;
  }
  throw new Error(`${path} is not a whole MP4 file`);
}
