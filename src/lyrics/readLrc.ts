import { moveLine } from './lines';
import { isOnlyMark, readLrcRows } from './lrcRows';
import { readMark } from './lrcSyntax';
import { LyricsError } from './LyricsError';
import { decodeEntities, refuseIfTooLong, rowsOf } from './rows';
import { readTaggedWords } from './wordTags';
import type { LyricLine, Lyrics } from '../show/direction';

export const NO_TIMED_LINES =
  'This file has no timed lines. In an .lrc file each line starts with its time, like [01:23.45].';

const OFFSET_TAG = /\[ *offset *: *([+-]?\d{1,9}(?:\.\d+)?) *(?:ms *)?\]/i;

/** The timed lines of an .lrc file, in order of time. Lines at equal times keep the file's order. */
export function readLrc(file: string): LyricLine[] {
  const lines: LyricLine[] = [];
  let characters = 0;
  let offsetMs = 0;
  let carriedSingers: number[] = [];

  for (const { tags, times, words } of readLrcRows(rowsOf(file))) {
    const offset = OFFSET_TAG.exec(tags);
    if (offset) offsetMs = Math.round(Number(offset[1]));

    const isTitleOrCredit = times.length === 0 && !isOnlyMark(words);
    if (isTitleOrCredit) continue;

    const mark = readMark(words);
    if (mark?.carriesOn) carriedSingers = mark.singers;
    const first = {
      ...readTaggedWords(words.slice(mark?.length), times[0] ?? 0),
      singers: mark?.singers ?? carriedSingers,
    };
    characters += times.length * first.text.length;
    refuseIfTooLong(lines.length + times.length, characters);
    for (const tMs of times) lines.push(moveLine(first, tMs - first.tMs));
  }

  if (lines.length === 0) throw new LyricsError(NO_TIMED_LINES);
  return lines.sort((a, b) => a.tMs - b.tMs).map((line) => moveLine(line, -offsetMs));
}

export function readLrcCredits(file: string): Pick<Lyrics, 'title' | 'artist'> {
  return { title: readTag(file, 'ti'), artist: readTag(file, 'ar') };
}

/** A value may hold brackets of its own, as in `[ti:Porch Song [Live]]`. */
function readTag(file: string, name: string): string | undefined {
  const tag = new RegExp(String.raw`\[${name}:((?:[^[\]]|\[[^[\]]*\]){1,500})\]`, 'i');
  return decodeEntities(tag.exec(file)?.[1] ?? '').trim() || undefined;
}
