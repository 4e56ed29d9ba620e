import { hearLine, roomOf } from './hearLine';
import { sungLines, wordsOf } from './lines';
import type { PhoneTrack } from '../analysis/phones';
import type { Analysis } from '../analysis/types';
import { overlapping, type Span, totalMs } from '../lib/spans';
import type { LyricLine, Lyrics, TimedWord } from '../show/direction';

/** A line from its timestamp until its last word ends. It never overlaps the next. */
export interface TimedLine extends Span {
  text: string;
  /** Joined by spaces, they make `text`. */
  words: TimedWord[];
  singers: number[];
}

/**
 * Any lyrics as they are sung: shifted, without blank lines or translations, and with a time for
 * every word. Words with no times of their own are listened for, or else spread over the singing.
 */
export function timedLines(lyrics: Lyrics, analysis?: Analysis): TimedLine[] {
  return sungLines(lyrics).flatMap(({ startMs, endMs: nextMs, lead, singers }) => {
    if (!lead) return [];
    const words =
      lead.words ??
      (analysis && heardWords(lead, nextMs, analysis.phones)) ??
      spreadWords(lead, nextMs, analysis?.phrases ?? []);
    const endMs = Math.min(nextMs, words.at(-1)?.endMs ?? nextMs);
    const cutOff = words.map((word) => ({
      ...word,
      endMs: Math.max(word.startMs, Math.min(word.endMs, nextMs)),
    }));
    return [{ startMs, endMs, text: lead.text, words: cutOff, singers }];
  });
}

/** The lines, with times added for the words that can be heard. Nothing is guessed. */
export function withHeardWords(lines: LyricLine[], track: PhoneTrack): LyricLine[] {
  const ends = new Map(sungLines({ lines, shiftMs: 0 }).map(({ lead, endMs }) => [lead, endMs]));
  return lines.map((line) => {
    const nextMs = ends.get(line);
    return line.words || !nextMs ? line : { ...line, words: heardWords(line, nextMs, track) };
  });
}

function heardWords(line: LyricLine, nextMs: number, track: PhoneTrack): TimedWord[] | undefined {
  const texts = wordsOf(line.text);
  return hearLine(line, nextMs, track)?.map(({ startMs, endMs }, index) => ({
    text: texts[index] ?? '',
    startMs,
    endMs,
  }));
}

function spreadWords(line: LyricLine, nextMs: number, phrases: readonly Span[]): TimedWord[] {
  const whole = roomOf(line, nextMs);
  const heard = overlapping(phrases, whole).map(({ startMs, endMs }) => ({
    startMs: Math.max(startMs, whole.startMs),
    endMs: Math.min(endMs, whole.endMs),
  }));
  const singing = heard.length > 0 ? heard : [whole];
  const texts = wordsOf(line.text);
  const sungMs = totalMs(singing);
  const edgeOf = (word: number) => Math.round((word * sungMs) / texts.length);
  return texts.map((text, index) => ({
    text,
    startMs: timeAfter(singing, edgeOf(index)),
    // Its own last millisecond, so that a word before a breath doesn't last through it.
    endMs: timeAfter(singing, edgeOf(index + 1) - 1) + 1,
  }));
}

/** The time at which this much of the singing has gone by. */
function timeAfter(singing: readonly Span[], sungMs: number): number {
  let leftMs = sungMs;
  for (const { startMs, endMs } of singing) {
    if (leftMs < endMs - startMs) return startMs + leftMs;
    leftMs -= endMs - startMs;
  }
  return singing.at(-1)?.endMs ?? 0;
}
