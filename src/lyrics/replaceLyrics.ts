import { wordingOf } from './lineEdits';
import { wordsOf } from './lines';
import type { LyricLine, Lyrics } from '../show/direction';
import { sameSingers } from '../show/singers';

/** A line whose typo was fixed is timed again to within this of where it was. */
const NEAR_MS = 1000;

/** New lyrics, with the singers and the shift that the user gave the old ones wherever they match. */
export function replaceLyrics(old: Lyrics | null, next: Lyrics): Lyrics {
  if (!old) return next;
  // A shared file has the shift in its stamps already, and another file may need none.
  const oldStamps = new Set(old.lines.map((line) => line.tMs));
  const sameStamps = next.lines.filter((line) => oldStamps.has(line.tMs));
  const shiftMs = sameStamps.length > next.lines.length / 2 ? old.shiftMs : 0;

  const oldByWording = byWording(old.lines);
  const matches = new Map<LyricLine, LyricLine | undefined>();
  for (const [wording, lines] of byWording(next.lines)) {
    const alike = oldByWording.get(wording);
    lines.forEach((line, index) => {
      const tMs = line.tMs + shiftMs - old.shiftMs;
      if (alike?.length === lines.length) matches.set(line, alike[index]);
      else matches.set(line, nearest(alike ?? reworded(old.lines, wording, tMs), tMs));
    });
  }
  return { ...next, shiftMs, lines: next.lines.map((line) => inherit(line, matches.get(line))) };
}

function byWording(lines: readonly LyricLine[]): Map<string, LyricLine[]> {
  const groups = new Map<string, LyricLine[]>();
  for (const line of lines) {
    const wording = wordingOf(line.text);
    groups.set(wording, [...(groups.get(wording) ?? []), line]);
  }
  return groups;
}

/** The lines near this time that have the same stamp, or half of these words. */
function reworded(lines: readonly LyricLine[], wording: string, tMs: number): LyricLine[] {
  const words = wordsOf(wording);
  return lines.filter((line) => {
    if (Math.abs(line.tMs - tMs) > NEAR_MS) return false;
    const shared = wordsOf(wordingOf(line.text)).filter((word) => words.includes(word));
    return line.tMs === tMs || shared.length >= words.length / 2;
  });
}

function nearest(lines: readonly LyricLine[], tMs: number): LyricLine | undefined {
  return [...lines].sort((a, b) => Math.abs(a.tMs - tMs) - Math.abs(b.tMs - tMs))[0];
}

/** The old singers stand, unless the new file marks other singers than the old file did. */
function inherit(line: LyricLine, old?: LyricLine): LyricLine {
  if (!old || sameSingers(line.singers, old.singers)) return line;
  const isNewlyMarked =
    line.singers.length > 0 && !sameSingers(line.singers, old.singersInFile ?? old.singers);
  return isNewlyMarked ? line : { ...line, singers: old.singers, singersInFile: line.singers };
}
