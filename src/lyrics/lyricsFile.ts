import { decodeText } from './decodeText';
import { LyricsError, readLrc } from './readLrc';
import type { Files } from '../services/files';
import type { LyricLine } from '../show/direction';

/** The words of a long song come to about 10 KB. */
const MAX_LYRICS_BYTES = 1024 * 1024;

/** Refuses a file that is too big without reading it. */
export async function loadLyricsFile(
  files: Pick<Files, 'read'>,
  { path, sizeBytes }: { path: string; sizeBytes: number },
): Promise<Uint8Array> {
  if (sizeBytes > MAX_LYRICS_BYTES) {
    throw new LyricsError(
      'This file is over 1 MB, which is too big to be lyrics. Choose an .lrc file.',
    );
  }
  return files.read(path);
}

/** Throws `LyricsError`, or `NotUnicodeError` if the user must choose an encoding. */
export function readLyrics(bytes: Uint8Array, encoding?: string): LyricLine[] {
  return readLrc(decodeText(bytes, encoding));
}
