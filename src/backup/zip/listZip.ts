import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { ByteRange, Files } from '../../services/files';
import { BackupError, MAX_ENTRIES } from '../backupErrors';
import type { Task } from '../task';

export interface ZipEntry {
  /** With forward slashes. Only ASCII comes out right, which is all that a backup's own names use. */
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  sizeBytes: number;
  packedBytes: number;
  headerOffset: number;
}

// Each record's signature and length, and the offsets of its little-endian fields.
const END = { signature: 0x06054b50, bytes: 22, directoryBytes: 12, directoryOffset: 16 };
const LOCATOR_64 = { signature: 0x07064b50, bytes: 20, endOffset: 8 };
const END_64 = { bytes: 56, directoryBytes: 40, directoryOffset: 48 };
const ENTRY = {
  signature: 0x02014b50,
  bytes: 46,
  flags: 8,
  method: 10,
  crc: 16,
  packedBytes: 20,
  sizeBytes: 24,
  nameBytes: 28,
  extraBytes: 30,
  commentBytes: 32,
  headerOffset: 42,
};

const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 300 * MAX_ENTRIES;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_ID = 1;
/** In a 32-bit field, says that the value is in the entry's Zip64 extra field. */
const SEE_ZIP64 = 0xffffffff;

/** Reads a record's numbers. One that lies past its end means that the zip is damaged. */
export function fieldsOf(bytes: Uint8Array) {
  return (offset: number, width: 2 | 4 | 8): number => {
    if (offset < 0 || offset + width > bytes.length) throw new BackupError('damaged');
    return bytes.subarray(offset, offset + width).reduceRight((sum, byte) => sum * 256 + byte, 0);
  };
}

/** The directory is found from the end record, which only a comment can follow. */
async function findDirectory(files: Files, path: string): Promise<ByteRange> {
  const zipBytes = (await files.sizeOf(path)) ?? 0;
  function inZip(offset: number, length: number): ByteRange {
    if (offset + length > zipBytes) throw new BackupError('damaged');
    return { offset, length };
  }

  const tailBytes = Math.min(zipBytes, LOCATOR_64.bytes + END.bytes + MAX_COMMENT_BYTES);
  const tail = await files.read(path, inZip(zipBytes - tailBytes, tailBytes));
  const view = new DataView(tail.buffer);
  const isAt = (offset: number, { signature }: { signature: number }) =>
    offset >= 0 && view.getUint32(offset, true) === signature;
  let end = tail.length - END.bytes;
  while (end >= 0 && !isAt(end, END)) end--;
  if (end < 0) throw new BackupError('damaged');

  const field = fieldsOf(tail);
  const locator = end - LOCATOR_64.bytes;
  if (!isAt(locator, LOCATOR_64)) {
    return inZip(field(end + END.directoryOffset, 4), field(end + END.directoryBytes, 4));
  }
  const end64 = inZip(field(locator + LOCATOR_64.endOffset, 8), END_64.bytes);
  const field64 = fieldsOf(await files.read(path, end64));
  return inZip(field64(END_64.directoryOffset, 8), field64(END_64.directoryBytes, 8));
}

/** An extra field is an id and a length, of two bytes each, and then its data. */
function zip64DataIn(extras: Uint8Array): Uint8Array {
  const field = fieldsOf(extras);
  let offset = 0;
  while (field(offset, 2) !== ZIP64_EXTRA_ID) offset += 4 + field(offset + 2, 2);
  return extras.subarray(offset + 4);
}

function parseEntry(record: Uint8Array): { entry: ZipEntry; recordBytes: number } {
  const field = fieldsOf(record);
  if (field(0, 4) !== ENTRY.signature) throw new BackupError('damaged');
  const nameEnd = ENTRY.bytes + field(ENTRY.nameBytes, 2);
  const extrasEnd = nameEnd + field(ENTRY.extraBytes, 2);

  let wideCount = 0;
  function wideField(offset: number): number {
    if (field(offset, 4) !== SEE_ZIP64) return field(offset, 4);
    return fieldsOf(zip64DataIn(record.subarray(nameEnd, extrasEnd)))(8 * wideCount++, 8);
  }

  const entry = {
    // PowerShell zips with backslashes.
    name: latin1toString(record.subarray(ENTRY.bytes, nameEnd)).replaceAll('\\', '/'),
    isEncrypted: (field(ENTRY.flags, 2) & ENCRYPTED_FLAG) !== 0,
    method: field(ENTRY.method, 2),
    crc: field(ENTRY.crc, 4),
    // In the order that Zip64 keeps them.
    sizeBytes: wideField(ENTRY.sizeBytes),
    packedBytes: wideField(ENTRY.packedBytes),
    headerOffset: wideField(ENTRY.headerOffset),
  };
  return { entry, recordBytes: extrasEnd + field(ENTRY.commentBytes, 2) };
}

/**
 * Reads a zip's directory. fflate's streaming reader doesn't: it looks for the next header inside
 * each entry's data, where a song can hold those four bytes by chance.
 */
export async function listZip(files: Files, path: string, task: Task): Promise<ZipEntry[]> {
  const range = await findDirectory(files, path);
  if (range.length > MAX_DIRECTORY_BYTES) throw new BackupError('tooLarge');
  const directory = await files.read(path, range);

  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const { entry, recordBytes } = parseEntry(directory.subarray(offset));
    if (entry.headerOffset + entry.packedBytes > range.offset) throw new BackupError('damaged');
    entries.push(entry);
    offset += recordBytes;
    await task.advance();
  }
  return entries;
}
