import { readMark, WORD_TAGS, writeMark, writeTime } from './lrcSyntax';
import type { LyricLine } from '../show/direction';

/** An .lrc file that `readLrc` turns back into the same lines. */
export function writeLrc(lines: readonly LyricLine[]): string {
  return lines.map((line) => `${writeLine(line)}\n`).join('');
}

function writeLine({ tMs, text, singers }: LyricLine): string {
  const time = writeTime(tMs);
  // The format has no escapes. A word tag, which players hide, breaks up words that look like syntax.
  const guard = `<${time}>`;
  const words = text.replace(WORD_TAGS, (tag) => tag.slice(0, 1) + guard + tag.slice(1));
  if (singers.length > 0) return `[${time}]${writeMark(singers)} ${words}`;

  const startsLikeSyntax = /^(\[|\d+:)/.test(words) || readMark(words) !== null;
  return `[${time}]${startsLikeSyntax ? guard : ''}${words}`;
}
