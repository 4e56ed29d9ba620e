import { decodeHTMLStrict } from 'entities/decode';

import { LyricsError } from './LyricsError';

/** Many times a 15-minute song with translations. Repeated stamps can make a small file this long. */
const MAX_LINES = 5000;
const MAX_CHARACTERS = 500_000;

const LINE_END = /\r{1,2}\n|[\r\n\u0085\u2028\u2029]/;
/** Tabs, hard spaces and control characters, all read as one space. */
const SPACING = /[\s\0-\x1f]+/g;
/** Zero-width and direction marks, which web pages and right-to-left editors put before a stamp. */
const UNSEEN_START = /^[ \u200b-\u200f\u202a-\u202e]+/;

/** Every row of a text, blank ones too, with single spaces and none at its ends. */
export function rowsOf(text: string): string[] {
  return text
    .split(LINE_END)
    .map((row) => row.replace(SPACING, ' ').replace(UNSEEN_START, '').trimEnd());
}

/** Lyrics that were scraped from web pages still have their `&apos;`. */
export function decodeEntities(text: string): string {
  return decodeHTMLStrict(text).replace(SPACING, ' ');
}

export function refuseIfTooLong(lineCount: number, characterCount: number): void {
  if (lineCount > MAX_LINES || characterCount > MAX_CHARACTERS) {
    throw new LyricsError('This file has more lyrics than a song can hold. Choose another.');
  }
}
