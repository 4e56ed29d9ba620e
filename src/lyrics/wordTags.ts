import { wordsOf } from './lines';
import { readTime, WORD_TAGS } from './lrcSyntax';
import { decodeEntities } from './rows';
import type { LyricLine, TimedWord } from '../show/direction';

/** How long a line's last word is held, where no tag ends it. */
const LAST_WORD_MS = 2000;

/** A tag that is earlier than its line by more than this counts from some other zero. */
const EARLIEST_TAG_MS = 1000;

const OFFSET_AND_LENGTH = /^<(\d+),(\d+)/;

/** What a tag says: the time at which this many of the line's letters have been sung. */
interface Tag {
  letters: number;
  tMs: number;
}

/** The words of a line that starts at `tMs`, with whatever times the tags among them give. */
export function readTaggedWords(tagged: string, tMs: number): Omit<LyricLine, 'singers'> {
  const pieces = tagged.split(WORD_TAGS).map(decodeEntities);
  const texts = wordsOf(pieces.join(''));
  const line = { tMs, text: texts.join(' ') };
  const tags = readTags(tagged.match(WORD_TAGS) ?? [], pieces, tMs);
  if (tags.length === 0 || texts.length === 0) return line;
  if (tags.some((tag) => tag.tMs < tMs - EARLIEST_TAG_MS)) return line;

  const letters = countLetters(line.text);
  const closing = tags.find((tag) => tag.letters === letters);
  const timesWords =
    texts.length === 1
      ? closing && tags.length > 1
      : tags.some((tag) => tag.letters > 0 && tag.letters < letters);
  if (!timesWords) return closing && closing.tMs > tMs ? { ...line, endMs: closing.tMs } : line;

  const end = closing ?? { letters, tMs: (tags.at(-1)?.tMs ?? tMs) + LAST_WORD_MS };
  return { ...line, words: wordsBetweenTags(texts, [{ letters: 0, tMs }, ...tags, end]) };
}

/** Each tag stands between two pieces of text. */
function readTags(written: string[], pieces: string[], lineMs: number): Tag[] {
  let letters = 0;
  return written.flatMap((tag, index) => {
    letters += countLetters(pieces[index]);
    const [, offset, length] = OFFSET_AND_LENGTH.exec(tag) ?? [];
    if (!offset) return [{ letters, tMs: readTime(tag.slice(1, -1)) }];
    const tMs = lineMs + Number(offset);
    return [
      { letters, tMs },
      { letters: letters + countLetters(pieces[index + 1]), tMs: tMs + Number(length) },
    ];
  });
}

/** The letters between two tags share their time evenly. Time never runs backward. */
function wordsBetweenTags(texts: string[], tags: Tag[]): TimedWord[] {
  const letterStarts: number[] = [];
  const letterEnds: number[] = [];
  let fromMs = 0;
  for (const tag of tags) {
    const toMs = Math.max(fromMs, tag.tMs);
    const count = tag.letters - letterStarts.length;
    for (let letter = 0; letter < count; letter++) {
      letterStarts.push(Math.round(fromMs + ((toMs - fromMs) * letter) / count));
      letterEnds.push(Math.round(fromMs + ((toMs - fromMs) * (letter + 1)) / count));
    }
    fromMs = toMs;
  }
  let letters = 0;
  return texts.map((text) => {
    const startMs = letterStarts[letters] ?? fromMs;
    letters += text.length;
    return { text, startMs, endMs: letterEnds[letters - 1] ?? fromMs };
  });
}

function countLetters(text = ''): number {
  return text.replaceAll(' ', '').length;
}
