import type { Analysis } from '../analysis/types';
import type { Span } from '../lib/spans';
import { timedLines } from '../lyrics/timedLines';
import type { LyricLine, Lyrics } from '../show/direction';

export interface Syllable {
  startMs: number;
  /** With the space that parts it from its neighbor, if there is one. */
  text: string;
}

export interface PromptLine extends Span {
  syllables: Syllable[];
}

/** What the teleprompter shows from one moment on. */
interface Prompt {
  startMs: number;
  /** The line up to and including the syllable that is due, and the rest of it. */
  sung: string;
  unsung: string;
  next: string;
  /** The seconds left of a count-in, or 0. */
  countIn: number;
}

export const COUNT_IN = [3, 2, 1];

/** A shorter gap between lines is a breath, and gets no count-in. */
const BREAK_MS = COUNT_IN.length * 1000;

export function textOf(syllables: Syllable[] = []): string {
  return syllables.map(({ text }) => text).join('');
}

/** Every state of the teleprompter in order, starting with the one that waits for the song. */
export function promptsOf(lines: PromptLine[]): Prompt[] {
  return lines.flatMap(({ startMs, syllables }, line) => {
    const next = textOf(lines[line + 1]?.syllables);
    const waitsFromMs = lines[line - 1]?.endMs ?? -Infinity;
    const waiting = { startMs: waitsFromMs, sung: '', unsung: textOf(syllables), next, countIn: 0 };
    const counts = startMs - waitsFromMs >= BREAK_MS ? COUNT_IN : [];
    return [
      waiting,
      ...counts.map((countIn) => ({ ...waiting, startMs: startMs - countIn * 1000, countIn })),
      ...syllables.map((syllable, index) => ({
        ...waiting,
        startMs: syllable.startMs,
        sung: textOf(syllables.slice(0, index + 1)),
        unsung: textOf(syllables.slice(index + 1)),
      })),
    ];
  });
}

export function promptLinesOf(lyrics: Lyrics, analysis?: Analysis): PromptLine[] {
  return timedLines(lyrics, analysis).map(({ startMs, endMs, words }) => ({
    startMs,
    endMs,
    syllables: words.map((word, index) => ({
      startMs: Math.min(word.startMs, endMs),
      text: index === 0 ? word.text : ` ${word.text}`,
    })),
  }));
}

/** A line as a show keeps it, with its syllables joined into timed words. */
export function lyricLineOf({ startMs, endMs, syllables }: PromptLine): LyricLine {
  const timeOfLetter = syllables.flatMap(({ text, startMs }) => text.split('').map(() => startMs));
  const starts = Array.from(textOf(syllables).matchAll(/\S+/g), (word) => ({
    text: word[0],
    startMs: timeOfLetter[word.index] ?? startMs,
  }));
  const words = starts.map((word, at) => ({ ...word, endMs: starts[at + 1]?.startMs ?? endMs }));
  return { tMs: startMs, text: words.map(({ text }) => text).join(' '), singers: [], words };
}
