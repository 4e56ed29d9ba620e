import { ImportError } from './songErrors';
import type { Files } from '../services/files';

/** 16-bit samples: the song at 48 kHz in stereo, and two mono stems at 16 kHz. */
const BYTES_PER_MS = 2 * (48 * 2 + 16 * 2);

/** Left for the database, and for the phone itself. */
export const SPARE_BYTES = 20_000_000;

/** It is also how a failed write is traced to a full disk, which each platform words differently. */
export async function requireFreeBytes(files: Files, bytes: number): Promise<void> {
  if ((await files.freeBytes()) < SPARE_BYTES + bytes) throw new ImportError('noSpace');
}

/** Throws unless there is room to decode and analyze a song this long. */
export function requireSpaceFor(files: Files, durationMs: number): Promise<void> {
  return requireFreeBytes(files, durationMs * BYTES_PER_MS);
}
