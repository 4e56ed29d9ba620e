import type { ByteRange } from '../../services/files';

/** Its CRC-32 takes under 10 ms without a JIT. */
const PIECE_BYTES = 131_072;

export function* piecesOf({ offset, length }: ByteRange, size = PIECE_BYTES): Iterable<ByteRange> {
  for (let start = 0; start < length; start += size) {
    yield { offset: offset + start, length: Math.min(size, length - start) };
  }
}
