import { isStamped } from './lrcRows';
import { LyricsError } from './LyricsError';
import { refuseBinary, refuseMarkup } from './otherFormats';
import { NO_TIMED_LINES, readLrc, readLrcCredits } from './readLrc';
import { isSubtitleRow, readSubtitles } from './readSubtitles';
import { rowsOf } from './rows';
import type { Files } from '../services/files';
import type { Lyrics } from '../show/direction';

/** The words of a long song come to about 10 KB. */
const MAX_LYRICS_BYTES = 1024 * 1024;
const SIGNATURE_BYTES = 64;

/** A picked file's text, or words that were pasted. */
export interface LyricsSource {
  name: string;
  text: string;
}

/** Refuses a file of another format, or one that is too big, without reading all of it. */
export async function loadLyricsFile(
  files: Pick<Files, 'read'>,
  { path, sizeBytes }: { path: string; sizeBytes: number },
): Promise<Uint8Array> {
  refuseBinary(await files.read(path, { offset: 0, length: SIGNATURE_BYTES }));
  if (sizeBytes > MAX_LYRICS_BYTES) {
    throw new LyricsError('This file is over 1 MB, which is too big to be lyrics. Choose another.');
  }
  return files.read(path);
}

/** Null for plain words, which have yet to be timed. Throws `LyricsError`. */
export function readTimedLyrics({ name, text }: LyricsSource): Lyrics | null {
  refuseMarkup(text);
  const rows = rowsOf(text);
  const lyrics = { sourceName: name, shiftMs: 0 };
  if (rows.some(isSubtitleRow)) return { ...lyrics, lines: readSubtitles(text) };
  if (rows.some(isStamped)) return { ...lyrics, ...readLrcCredits(text), lines: readLrc(text) };
  return null;
}

/** For when there is no singer to time plain words by. */
export function requireTimedLyrics(source: LyricsSource): Lyrics {
  const lyrics = readTimedLyrics(source);
  if (!lyrics) throw new LyricsError(NO_TIMED_LINES);
  return lyrics;
}
