import type { Span } from '../lib/spans';
import type { LyricLine, Lyrics } from '../show/direction';
import { tidySingers } from '../show/singers';

/** No syllable fits between stamps that are closer than this, so their lines are sung together. */
export const SAME_TIME_MS = 100;

/** Where nothing says when a line ends, its words are over after this long. */
export const LONGEST_LINE_MS = 10_000;

/** What is sung from one timestamp until the next. The last has no end. */
export interface SungLine extends Span {
  /** Lines that share a timestamp, as words and their translation do, are sung as one. */
  texts: string[];
  singers: number[];
  /** The first of those lines that has words, with its times shifted. */
  lead?: LyricLine;
}

export function wordsOf(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

export function textOf(lines: readonly Pick<LyricLine, 'text'>[]): string {
  return lines.map((line) => line.text).join(' ');
}

/** When a line's words are over, if that is known. */
export function statedEndMs(line: LyricLine): number | undefined {
  return line.words?.at(-1)?.endMs ?? line.endMs;
}

/** Moves a line and its words, none of them to before the song's start. */
export function moveLine(line: LyricLine, byMs: number): LyricLine {
  const move = (tMs: number) => Math.max(0, tMs + byMs);
  const moved = { ...line, tMs: move(line.tMs) };
  if (line.endMs !== undefined) moved.endMs = move(line.endMs);
  if (line.words) {
    moved.words = line.words.map(({ text, startMs, endMs }) => ({
      text,
      startMs: move(startMs),
      endMs: move(endMs),
    }));
  }
  return moved;
}

type Timing = Pick<Lyrics, 'lines' | 'shiftMs'>;

export function shiftedLines({ lines, shiftMs }: Timing): LyricLine[] {
  return shiftMs === 0 ? lines : lines.map((line) => moveLine(line, shiftMs));
}

export function sungLines(lyrics: Timing): SungLine[] {
  const sung: SungLine[] = [];
  for (const line of shiftedLines(lyrics)) {
    let current = sung.at(-1);
    if (!current || line.tMs - current.startMs >= SAME_TIME_MS) {
      if (current) current.endMs = line.tMs;
      current = { startMs: line.tMs, endMs: Infinity, texts: [], singers: line.singers };
      sung.push(current);
    }
    if (line.text === '') continue;
    // A blank line at the same time only ends the line before, so its singers don't count.
    current.singers = current.lead
      ? tidySingers([...current.singers, ...line.singers])
      : line.singers;
    current.lead ??= line;
    current.texts.push(line.text);
  }
  return sung;
}

/** The words without their times or translations, to be edited and timed again. */
export function plainTextOf(lyrics: Lyrics): string {
  const sung = sungLines(lyrics).map((line) => line.texts[0] ?? '');
  return [...sung, '', ...(lyrics.unsung ?? [])].join('\n').trim();
}
