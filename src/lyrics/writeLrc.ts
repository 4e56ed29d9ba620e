import { readMark, WORD_TAGS, writeMark, writeTime } from './lrcSyntax';
import type { LyricLine, Lyrics } from '../show/direction';

/** An .lrc file that `readLrc` turns back into the same lines. */
export function writeLrc(
  lines: readonly LyricLine[],
  { title, artist }: Pick<Lyrics, 'title' | 'artist'> = {},
): string {
  const rows = [...writeTag('ti', title), ...writeTag('ar', artist), ...lines.map(writeLine)];
  return rows.map((row) => `${row}\n`).join('');
}

function writeTag(name: string, value?: string): string[] {
  return value ? [`[${name}:${escapeWords(value).replace(/[[\]\r\n]/g, toEntity)}]`] : [];
}

function writeLine(line: LyricLine): string {
  const time = writeTime(line.tMs);
  const words = writeWords(line);
  if (line.singers.length > 0) return `[${time}]${writeMark(line.singers)} ${words}`;

  // A word tag, which players hide, keeps the first word from being read as a stamp or a singer.
  const startsLikeSyntax = /^(\[|\D?\d+:[\d:.]+\])/.test(words) || readMark(words) !== null;
  return `[${time}]${startsLikeSyntax ? wordTag(line.tMs) : ''}${words}`;
}

function writeWords({ text, words, endMs }: LyricLine): string {
  if (!words) return escapeWords(text) + (endMs === undefined ? '' : wordTag(endMs));
  return words
    .map((word, index) => {
      const runsOn = words[index + 1]?.startMs === word.endMs;
      return wordTag(word.startMs) + escapeWords(word.text) + (runsOn ? '' : wordTag(word.endMs));
    })
    .join(' ');
}

function wordTag(tMs: number): string {
  return `<${writeTime(tMs)}>`;
}

/** Touches only what would be read as an entity or a word tag, since few players decode entities. */
function escapeWords(text: string): string {
  return text
    .replace(/&(?=#?\w+;)/g, toEntity)
    .replace(WORD_TAGS, (tag) => toEntity(tag.charAt(0)) + tag.slice(1));
}

function toEntity(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}
