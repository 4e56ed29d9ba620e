import { sungLines } from '../lyrics/lines';
import type { Lyrics } from '../show/direction';

export interface Syllable {
  startMs: number;
  /** With the space that parts it from its neighbor, if there is one. */
  text: string;
}

export interface PromptLine {
  startMs: number;
  syllables: Syllable[];
}

/** What the teleprompter shows from one moment on. */
interface Prompt {
  startMs: number;
  /** The line up to and including the syllable that is due, and the rest of it. */
  sung: string;
  unsung: string;
  /** The next line, or the count-in to the first. */
  next: string;
}

const COUNT_IN = ['3', '3 · 2', '3 · 2 · 1'];

export function textOf(syllables: Syllable[] = []): string {
  return syllables.map(({ text }) => text).join('');
}

/** Every state of the teleprompter in order, starting with the one that waits for the song. */
export function promptsOf(lines: PromptLine[]): Prompt[] {
  const [first, second] = lines;
  if (!first) return [];
  const waiting = { sung: '', unsung: textOf(first.syllables) };
  return [
    { ...waiting, startMs: -Infinity, next: textOf(second?.syllables) },
    ...COUNT_IN.map((next, count) => ({
      ...waiting,
      startMs: first.startMs - (COUNT_IN.length - count) * 1000,
      next,
    })),
    ...lines.flatMap(({ syllables }, line) =>
      syllables.map(({ startMs }, index) => ({
        startMs,
        sung: textOf(syllables.slice(0, index + 1)),
        unsung: textOf(syllables.slice(index + 1)),
        next: textOf(lines[line + 1]?.syllables),
      })),
    ),
  ];
}

/** An .lrc file times whole lines, so each lights up as one. Translations are left out. */
export function promptLinesOf(lyrics: Lyrics): PromptLine[] {
  return sungLines(lyrics).flatMap(({ startMs, texts: [text] }) =>
    text ? [{ startMs, syllables: [{ startMs, text }] }] : [],
  );
}
