import { Inflate, ZipPassThrough } from 'fflate';

import { fieldsOf, type ZipEntry } from './listZip';
import { piecesOf } from './pieces';
import type { ByteRange, Files } from '../../services/files';
import { BackupError } from '../backupErrors';

type TakeBytes = (bytes: Uint8Array) => Promise<void>;

const STORED = 0;
const DEFLATED = 8;

const HEADER = { bytes: 30, nameBytes: 26, extraBytes: 28 };

/** Deflated data can grow a thousandfold, so it is inflated in slices this small. */
const SLICE_BYTES = 1024;
/** Twice the longest block that fflate waits for. Past a damaged stream's end it only hoards. */
const MAX_BYTES_WITHOUT_OUTPUT = 131_072;

function inflatingInto(take: TakeBytes): TakeBytes {
  const inflated: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => inflated.push(bytes));
  let bytesWithoutOutput = 0;

  return async (packed) => {
    for (const { offset, length } of piecesOf({ offset: 0, length: packed.length }, SLICE_BYTES)) {
      try {
        inflate.push(packed.subarray(offset, offset + length));
      } catch (cause) {
        throw new BackupError('damaged', { cause });
      }
      const output = inflated.splice(0).filter((bytes) => bytes.length > 0);
      bytesWithoutOutput = output.length > 0 ? 0 : bytesWithoutOutput + length;
      if (bytesWithoutOutput > MAX_BYTES_WITHOUT_OUTPUT) throw new BackupError('damaged');
      for (const bytes of output) await take(bytes);
    }
  };
}

async function findData(files: Files, path: string, entry: ZipEntry): Promise<ByteRange> {
  const header = { offset: entry.headerOffset, length: HEADER.bytes };
  const field = fieldsOf(await files.read(path, header));
  const headerBytes = HEADER.bytes + field(HEADER.nameBytes, 2) + field(HEADER.extraBytes, 2);
  return { offset: header.offset + headerBytes, length: entry.packedBytes };
}

/** Hands over an entry piece by piece. Only once this resolves are the pieces known to be sound. */
export async function readEntry(files: Files, path: string, entry: ZipEntry, take: TakeBytes) {
  if (entry.isEncrypted) throw new BackupError('password');
  if (entry.method !== STORED && entry.method !== DEFLATED) throw new BackupError('compression');

  // fflate offers its CRC-32 only through this.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => {};
  async function takeChecked(bytes: Uint8Array) {
    checksum.push(bytes);
    if (checksum.size > entry.sizeBytes) throw new BackupError('damaged');
    await take(bytes);
  }

  const takePacked = entry.method === DEFLATED ? inflatingInto(takeChecked) : takeChecked;
  for (const piece of piecesOf(await findData(files, path, entry))) {
    await takePacked(await files.read(path, piece));
  }

  checksum.push(new Uint8Array(), true);
  const isSound = checksum.size === entry.sizeBytes && checksum.crc >>> 0 === entry.crc;
  if (!isSound) throw new BackupError('damaged');
}
