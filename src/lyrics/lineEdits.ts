import { SAME_TIME_MS, type SungLine, wordsOf } from './lines';
import type { LyricLine, Lyrics } from '../show/direction';

/** Each edit names a sung line by its `startMs`, which includes the shift. */
function isAt(line: LyricLine, { shiftMs }: Lyrics, startMs: number): boolean {
  const afterMs = Math.max(0, line.tMs + shiftMs) - startMs;
  return afterMs >= 0 && afterMs < SAME_TIME_MS;
}

/** Equal for lines that differ only in capitals and punctuation. */
export function wordingOf(text: string): string {
  return wordsOf(text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}\s]/gu, '')).join(' ');
}

/** The lines that have this one's words, itself among them. */
export function repeatsOf(line: SungLine, lines: readonly SungLine[]): SungLine[] {
  const wording = wordingOf(line.texts[0] ?? '');
  return lines.filter((other) => wordingOf(other.texts[0] ?? '') === wording);
}

/** Gives the sung lines that start at these times to these singers. */
export function assignLines(lyrics: Lyrics, startsMs: number[], singers: number[]): Lyrics {
  const lines = lyrics.lines.map((line) =>
    startsMs.some((startMs) => isAt(line, lyrics, startMs))
      ? { ...line, singers, singersInFile: line.singersInFile ?? line.singers }
      : line,
  );
  return { ...lyrics, lines };
}

/** Word times are kept if there are as many words as before. No words at all remove the line. */
export function rewordLine(lyrics: Lyrics, startMs: number, typed: string): Lyrics {
  const here = lyrics.lines.filter((line) => isAt(line, lyrics, startMs));
  const old = here.find((line) => line.text !== '') ?? here[0];
  const texts = wordsOf(typed);
  if (!old || texts.length === 0) {
    return { ...lyrics, lines: lyrics.lines.filter((line) => line !== old) };
  }
  const keepsTimes = old.words?.length === texts.length;
  const reworded: LyricLine = {
    ...old,
    text: texts.join(' '),
    pronunciations: undefined,
    words: keepsTimes
      ? old.words?.map((word, index) => ({ ...word, text: texts[index] ?? '' }))
      : undefined,
    unsure: undefined,
  };
  return { ...lyrics, lines: lyrics.lines.map((line) => (line === old ? reworded : line)) };
}

/**
 * Moves a line's start, though never past its neighbors', and says where it now is. Word times that
 * the move makes wrong are dropped, so those words are listened for again.
 */
export function moveLineStart(
  lyrics: Lyrics,
  startMs: number,
  byMs: number,
): { lyrics: Lyrics; startMs: number } {
  const { shiftMs } = lyrics;
  const isMoved = (line: LyricLine) => isAt(line, lyrics, startMs);
  const before = lyrics.lines[lyrics.lines.findIndex(isMoved) - 1];
  const after = lyrics.lines[lyrics.lines.findLastIndex(isMoved) + 1];
  const earliestMs = before ? Math.max(0, before.tMs + shiftMs) + SAME_TIME_MS : 0;
  const latestMs = after ? after.tMs + shiftMs - SAME_TIME_MS : Infinity;
  const tMs = Math.max(earliestMs, Math.min(latestMs, startMs + byMs)) - shiftMs;

  const lines = lyrics.lines.map((line) => {
    const untimed = { ...line, words: undefined, endMs: undefined };
    if (isMoved(line)) return { ...untimed, tMs, unsure: undefined };
    const isCutShort = line.tMs < tMs && line.words?.some((word) => word.startMs >= tMs);
    return isCutShort ? untimed : line;
  });
  return { lyrics: { ...lyrics, lines }, startMs: tMs + shiftMs };
}
