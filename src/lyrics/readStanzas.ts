import { isHeading, partNameOf, splitOffHeading, splitRepeatMark } from './headings';
import { wordsOf } from './lines';
import { readMark } from './lrcSyntax';
import { LyricsError } from './LyricsError';
import { decodeEntities, rowsOf } from './rows';
import type { LyricLine } from '../show/direction';

export type UntimedLine = Pick<LyricLine, 'text' | 'singers'>;

/** Fifteen minutes of rap come to about 2,500 words. */
const MAX_WORDS = 3000;
const MAX_CHARACTERS = 30_000;

/** What lyrics sites and song sheets put around the words. */
const CREDITS = [
  /^(?:(?:words|music|lyrics|written|composed|performed|produced)(?: and | & | ))+by\b/i,
  /^(?:title|artist|album|source|(?:song)?writer(?:s|\(s\))?) ?:/i,
  /^(?:©|copyright\b|https?:|www\.|\d+ contributors?|you might also like$|\d*embed$)/i,
];
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Rows that stand together, under a heading or after a blank row. */
interface Block {
  partName?: string;
  times: number;
  lines: UntimedLine[];
}

/** Words as people copy them, turned into the stanzas that the text says are sung, in order. */
export function readStanzas(text: string): UntimedLine[][] {
  if (text.length > MAX_CHARACTERS) throw tooManyWords();
  const stanzas = fillBareHeadings(readBlocks(singleSpaced(rowsOf(text))))
    .filter(({ lines }) => lines.length > 0)
    .flatMap(({ lines, times }) => repeat(lines, times));

  let wordCount = 0;
  for (const stanza of stanzas) {
    for (const line of stanza) wordCount += wordsOf(line.text).length;
    if (wordCount > MAX_WORDS) throw tooManyWords();
  }
  if (wordCount === 0) throw new LyricsError('There are no words to sing here.');
  return stanzas;
}

function tooManyWords(): LyricsError {
  return new LyricsError('These are more words than a song can hold. The most is 3,000.');
}

/** Copying from a web page can put a blank row after every line. */
function singleSpaced(rows: string[]): string[] {
  const isDoubleSpaced = rows.every((row, index) => row === '' || !rows[index + 1]);
  return isDoubleSpaced ? rows.filter((row, index) => row !== '' || !rows[index - 1]) : rows;
}

function readBlocks(rows: string[]): Block[] {
  let block: Block = { times: 1, lines: [] };
  const blocks = [block];
  let carriedSingers: number[] = [];

  for (const row of rows.map(decodeEntities).flatMap(splitOffHeading)) {
    const mark = readMark(row);
    if (mark?.carriesOn) carriedSingers = mark.singers;
    const { text, times } = splitRepeatMark(row.slice(mark?.length).trim());

    if (row === '' || isHeading(row)) {
      block = { partName: partNameOf(text), times, lines: [] };
      blocks.push(block);
    } else if (!LETTER_OR_DIGIT.test(text)) {
      block.times = Math.max(block.times, times);
    } else if (!CREDITS.some((credit) => credit.test(text))) {
      block.lines.push(...repeat({ text, singers: mark?.singers ?? carriedSingers }, times));
    }
  }
  return blocks.filter(({ partName, lines }) => partName !== undefined || lines.length > 0);
}

/** "[Chorus]" with nothing under it stands for the chorus above, or else names the words below. */
function fillBareHeadings(blocks: readonly Block[]): Block[] {
  const written = new Map<string, UntimedLine[]>();
  return blocks.map((block, index) => {
    const { partName, lines } = block;
    if (!partName || !/chorus|hook|refrain|coro|estribillo/.test(partName)) return block;
    const next = blocks[index + 1];
    const below = next && !next.partName ? next.lines : [];
    const above = written.get(partName);
    if (lines.length === 0 && above && above[0]?.text !== below[0]?.text) {
      return { ...block, lines: above };
    }
    written.set(partName, lines.length > 0 ? lines : below);
    return block;
  });
}

function repeat<Item>(item: Item, times: number): Item[] {
  return Array.from({ length: times }, () => item);
}
