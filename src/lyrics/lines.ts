import type { Span } from '../lib/spans';
import type { LyricLine, Lyrics } from '../show/direction';
import { tidySingers } from '../show/singers';

/** What is sung from one timestamp until the next. The last has no end. */
export interface SungLine extends Span {
  /** Lines that share a timestamp, as words and their translation do, are sung as one. */
  texts: string[];
  singers: number[];
}

function shiftedTime(line: LyricLine, { shiftMs }: Lyrics): number {
  return Math.max(0, line.tMs + shiftMs);
}

export function shiftedLines(lyrics: Lyrics): LyricLine[] {
  return lyrics.lines.map((line) => ({ ...line, tMs: shiftedTime(line, lyrics) }));
}

export function sungLines(lyrics: Lyrics): SungLine[] {
  const sung: SungLine[] = [];
  for (const line of lyrics.lines) {
    const { text, singers } = line;
    const startMs = shiftedTime(line, lyrics);
    const previous = sung.at(-1);
    if (previous?.startMs !== startMs) {
      if (previous) previous.endMs = startMs;
      sung.push({ startMs, endMs: Infinity, texts: text === '' ? [] : [text], singers });
    } else if (text !== '') {
      // A blank line at the same time only ends the line before, so its singers don't count.
      const others = previous.texts.length > 0 ? previous.singers : [];
      previous.singers = tidySingers([...others, ...singers]);
      previous.texts.push(text);
    }
  }
  return sung;
}

/** Gives the sung line that starts at `startMs` to these singers. */
export function assignLine(lyrics: Lyrics, startMs: number, singers: number[]): Lyrics {
  const lines = lyrics.lines.map((line) =>
    shiftedTime(line, lyrics) === startMs ? { ...line, singers } : line,
  );
  return { ...lyrics, lines };
}
