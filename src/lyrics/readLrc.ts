import { LEADING_STAMP, readMark, readTime, WORD_TAGS } from './lrcSyntax';
import type { LyricLine } from '../show/direction';

/** Its message is written for the user. */
export class LyricsError extends Error {}

/** Many times a 15-minute song with translations. Repeated stamps can make a small file this long. */
const MAX_LINES = 5000;
const MAX_CHARACTERS = 500_000;

const LINE_END = /\r\n|[\r\n\u0085\u2028\u2029]/;
/** Tabs, hard spaces and control characters, all read as one space. */
const SPACING = /[\s\0-\x1f]+/g;
/** Zero-width and direction marks, which web pages and right-to-left editors put before a stamp. */
const UNSEEN_START = /^[ \u200b-\u200f\u202a-\u202e]+/;
const OFFSET_TAG = /\[ *offset *: *([+-]?\d{1,9}(?:\.\d+)?) *(?:ms *)?\]/i;
const LEADING_TAGS = /^(?:\[[a-z#][^[\]]*\]\s*)*/i;

/** What was meant as a timestamp, as opposed to a tag or a heading such as "[2x]" or "[1. Verse]". */
const BROKEN_STAMPS = [
  /^\[+ *-?(?:\d\w* *:|:\d|\d+[.,;：]\d)/, // [00:1x.00]  [00:12 unclosed  [00.12.00]
  /^\[\d*$/, // cut off
  /^\d+:[\d:.]+\]/, // no opening bracket
  /^\[\w\w:\w\w(?:[.:]\w{1,3})?\] *[^[\s]/, // [mm:ss.xx] before words
];

/** A timed line with something before its stamp. Skipping it as a title would lose its words. */
const BURIED_STAMP = /\[\d+:\d\d\.\d+\] ?\S/;

/** The timed lines of an .lrc file, in order of time. Lines at equal times keep the file's order. */
export function readLrc(file: string): LyricLine[] {
  const lines: LyricLine[] = [];
  let characters = 0;
  let offsetMs = 0;
  let carriedSingers: number[] = [];

  file.split(LINE_END).forEach((row, index) => {
    if (row === '') return;
    const { tags, times, words } = splitRow(tidyRow(row), index + 1);
    const offset = OFFSET_TAG.exec(tags);
    if (offset) offsetMs = Math.round(Number(offset[1]));

    const mark = readMark(words);
    const text = plainText(words.slice(mark?.length));
    const isTitleOrCredit = times.length === 0 && text !== '';
    if (isTitleOrCredit) return;

    if (mark?.carriesOn) carriedSingers = mark.singers;
    for (const tMs of times) lines.push({ tMs, text, singers: mark?.singers ?? carriedSingers });

    characters += times.length * text.length;
    if (lines.length > MAX_LINES || characters > MAX_CHARACTERS) {
      throw new LyricsError('This file has more lyrics than a song can hold. Choose another.');
    }
  });

  if (lines.length === 0) {
    throw new LyricsError(
      'This file has no timed lines. In an .lrc file each line starts with its time, like [01:23.45].',
    );
  }
  return lines
    .sort((a, b) => a.tMs - b.tMs)
    .map((line) => ({ ...line, tMs: Math.max(0, line.tMs - offsetMs) }));
}

function tidyRow(row: string): string {
  return row.replace(SPACING, ' ').replace(UNSEEN_START, '').trimEnd();
}

/** A row is any tags, then any timestamps, then its words. */
function splitRow(row: string, lineNumber: number) {
  const tags = LEADING_TAGS.exec(row)?.[0] ?? '';
  const times: number[] = [];
  let words = row.slice(tags.length);
  for (let stamp = LEADING_STAMP.exec(words); stamp; stamp = LEADING_STAMP.exec(words)) {
    times.push(readTime(stamp[1] ?? ''));
    words = words.slice(stamp[0].length);
  }

  const broken =
    times.length > 0 ? startsBroken(words) : startsBroken(row) || BURIED_STAMP.test(words);
  if (broken) {
    throw new LyricsError(
      `Line ${lineNumber} has a broken timestamp. It should look like [01:23.45].`,
    );
  }
  return { tags, times, words };
}

function startsBroken(text: string): boolean {
  return BROKEN_STAMPS.some((pattern) => pattern.test(text));
}

function plainText(words: string): string {
  return words.replace(WORD_TAGS, '').replace(/ {2,}/g, ' ').trim();
}
