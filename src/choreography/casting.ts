import { findTurns, SPILL_MS, withoutEdges } from './turns';
import type { Phrase } from '../analysis/types';
import { lengthMs, overlapping, type Span, spanAt, startingInside } from '../lib/spans';
import { type SungLine, sungLines } from '../lyrics/lines';
import type { Direction } from '../show/direction';
import { directPhrases } from '../show/phraseEdits';
import type { ShareMode } from '../show/show';
import { firstPumpkins, sameSingers, tidySingers } from '../show/singers';

/** Who sings one stretch of the song. A muted stretch has no singers. */
export interface Cue extends Span {
  singers: number[];
}

interface Casting {
  phrases: readonly Phrase[];
  shareMode: ShareMode;
  pumpkinCount: number;
  direction?: Direction;
}

/** Who the sharing mode gives a phrase or line to. `turn` counts the turns taken before it. */
export function singersFor(
  shareMode: ShareMode,
  pumpkinCount: number,
  turn: number,
  voiceCount: number,
): number[] {
  if (shareMode === 'solo') return [1];
  if (takesTurn(shareMode, voiceCount)) return [(turn % pumpkinCount) + 1];
  return firstPumpkins(pumpkinCount);
}

/** In Auto a chorus costs nobody their turn. */
function takesTurn(shareMode: ShareMode, voiceCount: number): boolean {
  return shareMode === 'turns' || (shareMode === 'auto' && voiceCount <= 1);
}

/**
 * The cues of a whole song, in order and within its phrases.
 * A mute outranks a lyric line's singers, which outrank a phrase's, which outrank the mode.
 */
export function castSong({ phrases, shareMode, pumpkinCount, direction }: Casting): Cue[] {
  const lines = direction?.lyrics ? sungLines(direction.lyrics) : [];
  const cues: Cue[] = [];
  let turn = 0;
  const directed = directPhrases(phrases, direction?.phraseEdits ?? []);
  for (const { parts, voiceCount } of findTurns(directed, lines)) {
    const byMode = singersFor(shareMode, pumpkinCount, turn, voiceCount);
    for (const { startMs, endMs, singers, muted } of parts) {
      const cue = { startMs, endMs, singers: onStage(singers, pumpkinCount) ?? byMode };
      if (muted) cues.push({ ...cue, singers: [] });
      else cues.push(...withoutTwitches(followLines(cue, lines, pumpkinCount)));
    }
    if (takesTurn(shareMode, voiceCount) && parts.some((part) => !part.muted)) turn += 1;
  }
  return cues;
}

/** Everyone who sings in a lyric line or a phrase. */
export function singersDuring(cues: readonly Cue[], part: Span): number[] {
  return tidySingers(overlapping(cues, withoutEdges(part)).flatMap((cue) => cue.singers));
}

/** Cuts a phrase's cue wherever a lyric line hands it to other singers. */
function followLines(phrase: Cue, lines: readonly SungLine[], pumpkinCount: number): Cue[] {
  const singersOf = (line?: SungLine) =>
    onStage(line?.singers ?? [], pumpkinCount) ?? phrase.singers;

  let cue = { ...phrase, singers: singersOf(spanAt(lines, phrase.startMs)) };
  const cues = [cue];
  for (const line of startingInside(lines, phrase)) {
    const singers = singersOf(line);
    if (sameSingers(singers, cue.singers)) continue;
    cue.endMs = line.startMs;
    cue = { startMs: line.startMs, endMs: phrase.endMs, singers };
    cues.push(cue);
  }
  return cues;
}

/**
 * A timestamp that just misses a phrase's edge cuts a sliver off it, in which another pumpkin would
 * twitch. So a sliver is sung only by those who also sing the cue beside it.
 */
function withoutTwitches(cues: readonly Cue[]): Cue[] {
  const isSliver = (cue: Cue) => lengthMs(cue) < SPILL_MS;
  return cues.flatMap((cue, index) => {
    const beside = cues[index + 1] ?? cues[index - 1];
    if (!beside || !isSliver(cue) || isSliver(beside)) return [cue];
    const singers = cue.singers.filter((pumpkin) => beside.singers.includes(pumpkin));
    return singers.length > 0 ? [{ ...cue, singers }] : [];
  });
}

/** Null if none of the chosen singers is on stage, so that the part isn't left unsung. */
function onStage(chosen: readonly number[], pumpkinCount: number): number[] | null {
  const singers = chosen.filter((pumpkin) => pumpkin <= pumpkinCount);
  return singers.length > 0 ? singers : null;
}
