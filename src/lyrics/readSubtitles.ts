import { readMark, readTime, writeTime } from './lrcSyntax';
import { LyricsError } from './LyricsError';
import { refuseIfTooLong, rowsOf } from './rows';
import { readTaggedWords } from './wordTags';
import type { Span } from '../lib/spans';
import type { LyricLine } from '../show/direction';

const TIME = String.raw`(?:\d{1,3}:)?\d{1,2}:\d\d[.,]\d{1,3}`;
const TIMING = new RegExp(`^(${TIME}) ?--> ?(${TIME})(?: |$)`);
const MEANT_AS_TIMING = /\d.?--?>.?\d|^\d+:\d\d[:.,]\d/;

/** Italics, colors, speakers, positions and the notes that mark singing. */
const STYLING = /<\/?[a-z][^<>]*>|\{\\[^{}]*\}|[♪♫]/gi;

interface Subtitle extends Span {
  rows: string[];
}

export function isSubtitleRow(row: string): boolean {
  return /^WEBVTT|^\d[\d:.,]+ ?-->/.test(row);
}

/** The lines of a SubRip (.srt) or WebVTT (.vtt) file, in order of time. */
export function readSubtitles(file: string): LyricLine[] {
  const subtitles = findSubtitles(rowsOf(file));
  refuseIfTooLong(subtitles.length, file.length);
  if (subtitles.length === 0) throw new LyricsError('This subtitle file has no timed lines.');
  return subtitles.map(lineOf).sort((a, b) => a.tMs - b.tMs);
}

/** A subtitle runs from its timing to the next blank row. Numbers, notes and styles lie between. */
function findSubtitles(rows: readonly string[]): Subtitle[] {
  const subtitles: Subtitle[] = [];
  let open: Subtitle | null = null;
  for (const [index, row] of rows.entries()) {
    const [, start, end] = TIMING.exec(row) ?? [];
    const numbersNext = /^\d+$/.test(row) && TIMING.test(rows[index + 1] ?? '');
    if (start && end) {
      open = { startMs: readTime(start), endMs: readTime(end), rows: [] };
      subtitles.push(open);
    } else if (MEANT_AS_TIMING.test(row)) {
      throw new LyricsError(
        `Line ${index + 1} has a broken timestamp. It should look like 00:01:23,450 --> 00:01:25,000.`,
      );
    } else if (row !== '' && !numbersNext) {
      open?.rows.push(row);
    } else if (open?.rows.length) {
      open = null;
    }
  }
  return subtitles;
}

function lineOf({ startMs, endMs, rows }: Subtitle): LyricLine {
  const words = rows.join(' ').replace(STYLING, '').trim();
  const mark = readMark(words);
  const tagged = `${words.slice(mark?.length)}<${writeTime(endMs)}>`;
  return { ...readTaggedWords(tagged, startMs), singers: mark?.singers ?? [] };
}
