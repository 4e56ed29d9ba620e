import { firstFreeName } from '../../lib/firstFreeName';
import type { Lyrics } from '../../show/direction';
import { showName } from '../../show/names';
import { MAX_NAME_LENGTH } from '../../show/show';

const TAKE_SUFFIX = / \(karaoke( \d+)?\)$/;

/** "Song (karaoke)", then "Song (karaoke 2)", and so on. */
export function takeName(songTitle: string, takenNames: string[]): string {
  const title = songTitle.replace(TAKE_SUFFIX, '');
  return firstFreeName(takenNames, (take) => {
    const suffix = take === 1 ? ' (karaoke)' : ` (karaoke ${take})`;
    return showName(title, MAX_NAME_LENGTH - suffix.length) + suffix;
  });
}

/** The lines that a take reached. The sharing mode casts them, as it did while they were sung. */
export function takeLyrics(lyrics: Lyrics | null, takeMs: number): Lyrics | null {
  if (!lyrics) return null;
  const reached = lyrics.lines.filter(({ tMs }) => tMs + lyrics.shiftMs < takeMs);
  const lines = reached.map((line) => ({ ...line, singers: [] }));
  return lines.length > 0 ? { ...lyrics, lines } : null;
}
