import { type PromptLine, type Syllable, textOf } from '../prompter';

/** About two rows of the teleprompter. Some files mark no line ends at all. */
const MAX_LINE_LENGTH = 60;

/** A pause this long between two words ends a line, marked or not. */
const LONGEST_PAUSE_MS = 5000;

/** An unhurried pace, for the words of a line that has only one time. */
const WORD_MS = 500;

/** Each line ends, for now, where its last syllable starts. */
export function linesOf(syllables: Syllable[]): PromptLine[] {
  return breakLines(syllables)
    .map((line, index, lines) => spreadWords(line, lines[index + 1]?.[0]?.startMs))
    .flatMap(wrap)
    .flatMap(toLine);
}

const areApart = (before: Syllable, after: Syllable) =>
  before.text.endsWith(' ') || after.text.startsWith(' ');

function breakLines(syllables: Syllable[]): Syllable[][] {
  const lines: Syllable[][] = [[]];
  for (const { startMs, text } of syllables) {
    text.split('\n').forEach((piece, breaksBefore) => {
      const syllable = { startMs, text: piece };
      const previous = lines.at(-1)?.at(-1);
      const followsPause =
        previous && startMs - previous.startMs > LONGEST_PAUSE_MS && areApart(previous, syllable);
      if (breaksBefore > 0 || followsPause) lines.push([]);
      if (piece.trim() !== '') lines.at(-1)?.push(syllable);
      else if (previous) previous.text += piece;
    });
  }
  return lines.filter((line) => line.length > 0);
}

function spreadWords(line: Syllable[], nextLineMs = Infinity): Syllable[] {
  const [only] = line;
  if (!only || line.length > 1) return line;
  const words = only.text.match(/\S+\s*/g) ?? [];
  const stepMs = Math.floor(Math.min(WORD_MS, (nextLineMs - only.startMs) / words.length));
  return words.map((text, index) => ({ startMs: only.startMs + index * stepMs, text }));
}

/** Halves a line that is too long, at the longest pause between words near its middle. */
function wrap(line: Syllable[]): Syllable[][] {
  if (line.length < 2 || textOf(line).length <= MAX_LINE_LENGTH) return [line];
  const cuts = line.flatMap((after, index) => {
    const before = line[index - 1];
    if (!before || Math.abs(index / line.length - 0.5) > 0.25) return [];
    return [
      { index, partsWords: areApart(before, after), pauseMs: after.startMs - before.startMs },
    ];
  });
  const betweenWords = cuts.filter(({ partsWords }) => partsWords);
  const { index } = (betweenWords.length > 0 ? betweenWords : cuts).reduce((best, cut) =>
    cut.pauseMs > best.pauseMs ? cut : best,
  );
  return [...wrap(line.slice(0, index)), ...wrap(line.slice(index))];
}

function toLine(syllables: Syllable[]): PromptLine[] {
  const first = syllables[0];
  const last = syllables.at(-1);
  if (!first || !last) return [];
  first.text = first.text.trimStart();
  last.text = last.text.trimEnd();
  return [{ startMs: first.startMs, endMs: last.startMs, syllables }];
}
