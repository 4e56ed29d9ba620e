import { lengthMs, type Span } from '../../lib/spans';
import { sameSingers } from '../../show/singers';
import type { Cue } from '../casting';

/** A mood that is held for longer than this goes stale. */
const LONGEST_LINE_MS = 5500;

/** A singer who pauses for less than this is still in the same line. */
const SHORTEST_GAP_MS = 600;
const SHORT_LINE_MS = 1500;

/** The parts of the cues that are sung within the range. */
export function cuesWithin(cues: readonly Cue[], range: Span): Cue[] {
  return cues
    .map(({ startMs, endMs, singers }) => ({
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(endMs, range.endMs),
      singers,
    }))
    .filter(({ startMs, endMs, singers }) => singers.length > 0 && endMs > startMs);
}

function joinScraps(cues: readonly Cue[]): Cue[] {
  const lines: Cue[] = [];
  for (const cue of cues) {
    const last = lines.at(-1);
    const joins =
      last &&
      cue.startMs - last.endMs < SHORTEST_GAP_MS &&
      Math.min(lengthMs(last), lengthMs(cue)) < SHORT_LINE_MS &&
      sameSingers(last.singers, cue.singers);
    if (joins) last.endMs = cue.endMs;
    else lines.push({ ...cue });
  }
  return lines;
}

function splitEvenly({ startMs, endMs, singers }: Cue): Cue[] {
  const length = Math.ceil((endMs - startMs) / LONGEST_LINE_MS);
  const edge = (piece: number) => startMs + (piece * (endMs - startMs)) / length;
  return Array.from({ length }, (_, piece) => ({
    startMs: edge(piece),
    endMs: edge(piece + 1),
    singers,
  }));
}

/** Cues as lines to act: scraps are joined, and long ones cut up. */
export function linesOf(cues: readonly Cue[]): Cue[] {
  return joinScraps(cues).flatMap(splitEvenly);
}
