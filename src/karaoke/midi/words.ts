import { decodeText, NotUnicodeError } from '../../lyrics/decodeText';
import { type PromptLine, type Syllable, textOf } from '../prompter';
import type { TimedEvent } from './timeEvents';

/** A .kar file's title and credits, and the {tags} of lyric events. */
const HEADER = /^(@|\{[@#].*\}$|\{\}$)/;
const KAR_MARK = /^(@K|[\\/])/;

/** A slash counts only at either end of a syllable, so "and/or" stays whole. */
const LINE_BREAK = /^\s*[\\/]+|[\\/]+\s*$|[\r\n]+/;

/** About two rows of the teleprompter. Some files mark no line ends at all. */
const MAX_LINE_LENGTH = 60;

/** The sung words, from whichever track has the most. Throws `NotUnicodeError`. */
export function readWords(events: TimedEvent[], encoding?: string): PromptLine[] {
  // Plain text events are comments, unless they carry the marks of a .kar file.
  const karTracks = textsByTrack(events, 'text').filter((texts) =>
    texts.some(({ text }) => KAR_MARK.test(text)),
  );
  const fullest = [...karTracks, ...textsByTrack(events, 'lyrics')]
    .map((texts) => texts.filter(({ text }) => !HEADER.test(text)))
    .reduce((most, texts) => (countWritten(texts) > countWritten(most) ? texts : most), []);

  return breakLines(decode(fullest, encoding)).flatMap(wrap).flatMap(toLine);
}

function textsByTrack(events: TimedEvent[], type: 'text' | 'lyrics'): Syllable[][] {
  const tracks: Syllable[][] = [];
  for (const { tMs, track, event } of events) {
    if (event.type === type) (tracks[track] ??= []).push({ startMs: tMs, text: event.text });
  }
  return Object.values(tracks);
}

function countWritten(syllables: Syllable[]): number {
  return syllables.filter(({ text }) => text.trim() !== '').length;
}

/** midi-file gives each byte of a text as one character. */
function bytesOf(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

function decode(syllables: Syllable[], encoding?: string): Syllable[] {
  try {
    return syllables.map(({ startMs, text }) => ({
      startMs: Math.round(startMs),
      text: decodeText(bytesOf(text), encoding).replaceAll('\0', ''),
    }));
  } catch (error) {
    // One syllable would be too little for the user to know the right encoding by.
    if (error instanceof NotUnicodeError) throw new NotUnicodeError(bytesOf(textOf(syllables)));
    throw error;
  }
}

function breakLines(syllables: Syllable[]): Syllable[][] {
  let line: Syllable[] = [];
  const lines = [line];
  for (const { startMs, text } of syllables) {
    text.split(LINE_BREAK).forEach((piece, breaksBefore) => {
      if (breaksBefore > 0) {
        line = [];
        lines.push(line);
      }
      const previous = line.at(-1);
      if (piece.trim() !== '') line.push({ startMs, text: piece });
      else if (previous) previous.text += piece;
    });
  }
  return lines;
}

/** Halves a line that is too long, at the longest pause between words near its middle. */
function wrap(line: Syllable[]): Syllable[][] {
  if (line.length < 2 || textOf(line).length <= MAX_LINE_LENGTH) return [line];
  const cuts = line.flatMap((after, index) => {
    const before = line[index - 1];
    if (!before || Math.abs(index / line.length - 0.5) > 0.25) return [];
    const partsWords = before.text.endsWith(' ') || after.text.startsWith(' ');
    return [{ index, partsWords, pauseMs: after.startMs - before.startMs }];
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
  return [{ startMs: first.startMs, syllables }];
}
