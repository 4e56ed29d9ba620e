import { type Span, spanAt, startingInside, totalMs } from '../lib/spans';
import { LONGEST_LINE_MS, type SungLine, statedEndMs } from '../lyrics/lines';
import type { DirectedPhrase } from '../show/phraseEdits';

/** Lyrics are timed by ear, and often miss a phrase's edge by up to this much. */
export const SPILL_MS = 200;

/** What the sharing mode hands out as one: a lyric line, or a phrase that is in none. */
interface Turn {
  parts: DirectedPhrase[];
  voiceCount: number;
}

export function findTurns(phrases: readonly DirectedPhrase[], lines: readonly SungLine[]): Turn[] {
  const turns: DirectedPhrase[][] = [];
  let lastLine: SungLine | undefined;
  for (const part of phrases.flatMap((phrase) => cutAtLines(phrase, lines))) {
    const line = lineOf(part, lines);
    if (line && line === lastLine && !part.splitOff) turns.at(-1)?.push(part);
    else turns.push([part]);
    lastLine = line;
  }
  return turns.map((parts) => ({ parts, voiceCount: voiceCountOf(parts) }));
}

/** A span without its edges, where lines and phrases spill into their neighbors. */
export function withoutEdges({ startMs, endMs }: Span): Span {
  const marginMs = Math.min(SPILL_MS, (endMs - startMs) / 2);
  return { startMs: startMs + marginMs, endMs: endMs - marginMs };
}

function cutAtLines(phrase: DirectedPhrase, lines: readonly SungLine[]): DirectedPhrase[] {
  const cuts = startingInside(lines, withoutEdges(phrase)).map((line) => line.startMs);
  return [phrase.startMs, ...cuts].map((startMs, index) => ({
    ...phrase,
    startMs,
    endMs: cuts[index] ?? phrase.endMs,
    splitOff: phrase.splitOff && index === 0,
  }));
}

/** The line whose words a part sings. Singing that starts after the words are over has none. */
function lineOf(part: Span, lines: readonly SungLine[]): SungLine | undefined {
  const line = spanAt(lines, withoutEdges(part).startMs);
  if (!line?.lead) return undefined;
  const wordsEndMs = statedEndMs(line.lead) ?? line.startMs + LONGEST_LINE_MS;
  return part.startMs < wordsEndMs ? line : undefined;
}

/** Several, if several voices sing for more than half of the time. */
function voiceCountOf(parts: readonly DirectedPhrase[]): number {
  const sung = parts.filter((part) => !part.muted);
  const together = sung.filter((part) => part.voiceCount > 1);
  return totalMs(together) > totalMs(sung) / 2 ? 2 : 1;
}
