import type { Files } from '../services/files';
import { CHUNK_HEADER_BYTES, idAt } from '../sound/riff';

type Read = (offset: number, length: number) => Promise<Uint8Array>;

/** Enough for the first header of each format here. */
const HEADER_BYTES = 16;

/** A recorder that can't go back to its header leaves about 2 or 4 GB there. */
const LEAST_UNKNOWN_RIFF_BYTES = 2_000_000_000;
/** Some writers count their own headers twice. */
const RIFF_SLACK_BYTES = 100;

const OGG_HEADER_BYTES = 27;
const MAX_OGG_PAGE_BYTES = 65_307;

function riffEndsEarly(start: Uint8Array, size: number) {
  const stated = CHUNK_HEADER_BYTES + new DataView(start.buffer).getUint32(4, true);
  return stated < LEAST_UNKNOWN_RIFF_BYTES && stated > size + RIFF_SLACK_BYTES;
}

/** The tag's size is in four bytes of seven bits each. */
function id3EndsEarly(start: Uint8Array, size: number) {
  return start.subarray(6, 10).reduce((sum, byte) => sum * 128 + byte, 0) > size;
}

async function mp4EndsEarly(read: Read, size: number) {
  for (let offset = 0; offset + HEADER_BYTES <= size;) {
    const header = await read(offset, HEADER_BYTES);
    const view = new DataView(header.buffer);
    const has64BitSize = view.getUint32(0) === 1;
    const boxBytes = has64BitSize ? Number(view.getBigUint64(8)) : view.getUint32(0);
    if (boxBytes < CHUNK_HEADER_BYTES) return false;
    offset += boxBytes;
    // Some cameras add data of their own after the last box.
    if (offset > size) return ['mdat', 'moov', 'moof'].includes(idAt(header, 4));
  }
  return false;
}

/** A page's header ends in a count of segments, whose sizes follow it. */
async function oggEndsEarly(read: Read, size: number) {
  const tail = await read(Math.max(0, size - MAX_OGG_PAGE_BYTES), MAX_OGG_PAGE_BYTES);
  const page = tail.subarray(tail.findLastIndex((_, offset) => idAt(tail, offset) === 'OggS'));
  const bodyOffset = OGG_HEADER_BYTES + (page[OGG_HEADER_BYTES - 1] ?? 0);
  const segmentSizes = page.subarray(OGG_HEADER_BYTES, bodyOffset);
  return segmentSizes.reduce((sum, bytes) => sum + bytes, bodyOffset) > page.length;
}

/** Whether a file stops short of the size that its own headers give, as a broken download does. */
export async function endsEarly(files: Files, path: string): Promise<boolean> {
  const size = (await files.sizeOf(path)) ?? 0;
  if (size < HEADER_BYTES) return false;
  const read: Read = (offset, length) => files.read(path, { offset, length });
  const start = await read(0, HEADER_BYTES);
  const id = idAt(start, 0);
  if (id === 'RIFF') return riffEndsEarly(start, size);
  if (id === 'OggS') return oggEndsEarly(read, size);
  if (id.startsWith('ID3')) return id3EndsEarly(start, size);
  return idAt(start, 4) === 'ftyp' && mp4EndsEarly(read, size);
}
