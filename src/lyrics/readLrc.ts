import type { LyricLine } from '../library/records/direction';
import { LEADING_STAMP, readMark, readTime, WORD_TAGS } from './lrcSyntax';

/** Its message is written for the user. */
export class LyricsError extends Error {}

const LINE_END = /\r\n|[\r\n\u0085\u2028\u2029]/;
const OFFSET_TAG = /\[ *offset *: *([+-]?\d{1,9}(?:\.\d+)?) *(?:ms *)?\]/i;
const LEADING_TAGS = /^(?:\[[a-z#][^[\]]*\]\s*)*/i;

/** What was meant as a timestamp, as opposed to a tag or a heading such as "[2x]" or "[1. Verse]". */
const BROKEN_STAMPS = [
  /^\[+ *-?(?:\d\w* *:|:\d|\d+[.,;：]\d)/, // [00:1x.00]  [00:12 unclosed  [00.12.00]
  /^\[\d*$/, // cut off
  /^\d+:[\d:.]+\]/, // no opening bracket
  /^\[\w\w:\w\w(?:[.:]\w{1,3})?\] *[^[\s]/, // [mm:ss.xx] before words
];

/** The timed lines of an .lrc file, in order of time. Lines at equal times keep the file's order. */
export function readLrc(file: string): LyricLine[] {
  const lines: LyricLine[] = [];
  let offsetMs = 0;
  let carriedSingers: number[] = [];

  file.split(LINE_END).forEach((row, index) => {
    const { tags, times, words } = splitRow(row.trim(), index + 1);
    const offset = OFFSET_TAG.exec(tags);
    if (offset) offsetMs = Math.round(Number(offset[1]));

    const mark = readMark(words);
    if (mark?.carriesOn) carriedSingers = mark.singers;
    const singers = mark?.singers ?? carriedSingers;
    const text = plainText(words.slice(mark?.length));
    for (const tMs of times) lines.push({ tMs, text, singers });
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

/** A row is any tags, then any timestamps, then its words. */
function splitRow(row: string, lineNumber: number) {
  const tags = LEADING_TAGS.exec(row)?.[0] ?? '';
  const times: number[] = [];
  let words = row.slice(tags.length);
  for (let stamp = LEADING_STAMP.exec(words); stamp; stamp = LEADING_STAMP.exec(words)) {
    times.push(readTime(stamp[1] ?? ''));
    words = words.slice(stamp[0].length);
  }

  const unread = times.length > 0 ? words : row;
  if (BROKEN_STAMPS.some((pattern) => pattern.test(unread))) {
    throw new LyricsError(
      `Line ${lineNumber} has a broken timestamp. It should look like [01:23.45].`,
    );
  }
  return { tags, times, words };
}

function plainText(words: string): string {
  return words.replace(WORD_TAGS, '').replace(/ {2,}/g, ' ').trim();
}
