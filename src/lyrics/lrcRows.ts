import { isHeading } from './headings';
import { LEADING_STAMP, readMark, readTime } from './lrcSyntax';
import { LyricsError } from './LyricsError';

/** A row of an .lrc file is any tags, then any timestamps, then its words. */
export interface LrcRow {
  tags: string;
  times: number[];
  words: string;
}

const LEADING_TAGS = /^(?:\[[a-z#](?:[^[\]]|\[[^[\]]*\])*\]\s*)*/i;
const BACKING_VOCALS = /^\[bg:/i;
/** NetEase Cloud Music puts credits before the song, at times such as `[00:-1.00]`. */
const NEGATIVE_STAMP = /^\[(?:\d+:)?-\d[\d:.]*\]/;
/** Some files list their lines a second time, with the stamps in braces. */
const BRACED_STAMP = /^\{(\d+:[\d.]+)\}/;

/** What was meant as a timestamp, as opposed to a tag or a heading such as "[2x]" or "[1. Verse]". */
const BROKEN_STAMPS = [
  /^\[+ *-?(?:\d\w* *:|:\d|\d+[.,;：]\d)/, // [00:1x.00]  [00:12 unclosed  [00.12.00]
  /^\[\d{1,2}\D\d\d\D\d{1,3}\]|^\[0\d\D?\d\d+\]/, // [00-12-00]  [00-12]  [001200]
  /^\[\d*$/, // cut off
  /^\D?\d+:[\d:.]+\]/, // no opening bracket, or the wrong one
  /^\[\w\w:\w\w(?:[.:]\w{1,3})?\] *[^[\s]/, // [mm:ss.xx] before words
  /^\[.{1,4}\d\d\.\d+\] *[^[\s]/, // [0(:12.00] before words
];

/** Skipping a row with one of these as a title would lose its words. After a stamp they are words. */
const STRAY_STAMPS = [
  /\[\d+:\d\d(?:[.:]\d+\]|\] ?\S)/, // 3. [00:12.00]
  /^\D{0,2}\d{1,3}[:：;]\d\d[.,:]\d/, // 00:12.00  (00:12.00)
  /^\W{0,2}0\d[:：;.]\d\d/, // 00:12  00.12.00
];

/** Above the first timed row, "3:15 in the Morning" is a title. */
const BARE_TIME = /^\W{0,2}\d{1,2}[:：]\d\d\b/;

/** Whether a row starts with a timestamp, or with what could be nothing else. */
export function isStamped(row: string): boolean {
  return splitRow(row).times.length > 0 || /^\[\d+[:.-]\d|^\W?\d+[:：]\d\d[.,:]\d/.test(row);
}

/** The rows that aren't blank. Throws at the first whose timestamp can't be read. */
export function readLrcRows(rows: readonly string[]): LrcRow[] {
  const read: LrcRow[] = [];
  const timesSoFar = new Set<number>();
  rows.forEach((row, index) => {
    if (row === '' || isUnsung(row, timesSoFar)) return;
    const parts = splitRow(row);
    const above = read.at(-1);
    const followsStamp = parts.times.length > 0 || (isBareStamp(above) && row.startsWith('<'));
    const broken = followsStamp
      ? matchesAny(BROKEN_STAMPS, parts.words)
      : matchesAny(BROKEN_STAMPS, row) ||
        matchesAny(STRAY_STAMPS, parts.words) ||
        (timesSoFar.size > 0 && BARE_TIME.test(row));
    if (broken) {
      throw new LyricsError(
        `Line ${index + 1} has a broken timestamp. It should look like [01:23.45].`,
      );
    }
    for (const tMs of parts.times) timesSoFar.add(tMs);
    read.push(parts);
  });
  return liftWords(read);
}

function isUnsung(row: string, timesSoFar: Set<number>): boolean {
  const braced = BRACED_STAMP.exec(row)?.[1];
  if (braced) return timesSoFar.has(readTime(braced));
  return BACKING_VOCALS.test(row) || (timesSoFar.size === 0 && NEGATIVE_STAMP.test(row));
}

function splitRow(row: string): LrcRow {
  const tags = LEADING_TAGS.exec(row)?.[0] ?? '';
  const times: number[] = [];
  let words = row.slice(tags.length);
  for (let stamp = LEADING_STAMP.exec(words); stamp; stamp = LEADING_STAMP.exec(words)) {
    times.push(readTime(stamp[1] ?? ''));
    words = words.slice(stamp[0].length);
  }
  return { tags, times, words };
}

function matchesAny(patterns: RegExp[], text: string): boolean {
  return patterns.some((pattern) => pattern.test(text));
}

export function isOnlyMark(words: string): boolean {
  return readMark(words)?.length === words.length;
}

function isBareStamp(row?: LrcRow): boolean {
  return row !== undefined && row.times.length > 0 && (row.words === '' || isOnlyMark(row.words));
}

/**
 * Gives a stamp without words the words under it. Those under the file's last stamp are a footer,
 * unless other lines were written that way.
 */
function liftWords(rows: readonly LrcRow[]): LrcRow[] {
  const timed = rows.filter((row) => row.times.length > 0);
  const result: LrcRow[] = [];
  let bare: LrcRow | null = null;
  let hasFooter = timed.length > 1;
  for (const row of rows) {
    const isWords = row.words !== '' && !isOnlyMark(row.words);
    if (row.times.length > 0) {
      const isClosing = hasFooter && row === timed.at(-1);
      bare = isBareStamp(row) && !isClosing ? { ...row } : null;
      result.push(bare ?? row);
    } else if (bare && isWords && !isHeading(row.words)) {
      bare.words = `${bare.words} ${row.words}`.trim();
      hasFooter = false;
    } else {
      result.push(row);
    }
  }
  return result;
}
