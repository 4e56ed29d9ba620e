import type { UntimedLine } from './readStanzas';
import type { Lyrics } from '../show/direction';

/** Lines that start where the user tapped. Those after the last tap are set aside. */
export function tappedLyrics(sourceName: string, lines: UntimedLine[], tapsMs: number[]): Lyrics {
  return {
    sourceName,
    lines: lines
      .slice(0, tapsMs.length)
      .map((line, index) => ({ ...line, tMs: tapsMs[index] ?? 0 })),
    unsung: lines.slice(tapsMs.length).map((line) => line.text),
    shiftMs: 0,
  };
}
