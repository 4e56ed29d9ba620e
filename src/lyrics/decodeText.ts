// Expo's own TextDecoder reads only UTF-8.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

/** The encodings that lyrics were saved in before Unicode, by their standard labels. */
export const ENCODINGS = [
  { label: 'windows-1252', name: 'Western European' },
  { label: 'shift_jis', name: 'Japanese' },
  { label: 'gbk', name: 'Simplified Chinese' },
  { label: 'big5', name: 'Traditional Chinese' },
  { label: 'euc-kr', name: 'Korean' },
  { label: 'windows-1250', name: 'Central European' },
  { label: 'windows-1251', name: 'Cyrillic' },
  { label: 'windows-1253', name: 'Greek' },
  { label: 'windows-1254', name: 'Turkish' },
  { label: 'windows-1255', name: 'Hebrew' },
  { label: 'windows-1256', name: 'Arabic' },
  { label: 'windows-1257', name: 'Baltic' },
  { label: 'windows-1258', name: 'Vietnamese' },
  { label: 'windows-874', name: 'Thai' },
  { label: 'macintosh', name: 'Western, from an old Mac' },
] as const;

export class NotUnicodeError extends Error {
  /** The text that couldn't be read, so that each encoding can be shown at work on it. */
  readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    super("This file's text isn't Unicode. Choose the encoding it was saved in.");
    this.bytes = bytes;
  }
}

/**
 * Reads Unicode text, or throws `NotUnicodeError` until the user has chosen an `encoding`.
 * Nothing is guessed, since the same bytes can be valid in several encodings.
 */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: !encoding });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new NotUnicodeError(bytes);
  }
}

const SAMPLE_BYTES = 48;
const LAST_ASCII = 0x7f;

/** The first words that differ between encodings, as this one reads them. */
export function sampleText(bytes: Uint8Array, encoding: string): string {
  const firstForeign = bytes.findIndex((byte) => byte > LAST_ASCII);
  const before = bytes.subarray(Math.max(0, firstForeign - SAMPLE_BYTES), firstForeign);
  const after = bytes.subarray(firstForeign, firstForeign + SAMPLE_BYTES);
  const wordStart = /[a-z]*$/i.exec(decodeText(before))?.[0] ?? '';
  // As a stream, so that a character cut in half at the end is left out.
  const rest = new TextDecoder(encoding).decode(after, { stream: true });
  return wordStart + rest.replace(/[\r\n[\]<][^]*/, '');
}
