import type { Cue } from '../../choreography/casting';
import { cuesWithin, linesOf } from '../../choreography/plan/lines';
import { countStarted, type Span } from '../../lib/spans';
import { firstPumpkins, sameSingers, tidySingers } from '../../show/singers';

export interface Shot {
  /** The beat on which the camera is in place. */
  atMs: number;
  /** How long it takes to get there. A cut takes no time. */
  glideMs: number;
  /** The pumpkins that it is on, numbered from 1. */
  on: number[];
  /** From 0, the whole scene, to 1, where those pumpkins fill the picture. */
  closeness: number;
}

interface Song {
  cues: readonly Cue[];
  beatsMs: readonly number[];
  range: Span;
  pumpkinCount: number;
}

const GLIDE_MS = 900;
/** Any quicker, and the eye hasn't found the face. */
const SHORTEST_SHOT_MS = 1400;
/** Time to read a title, and to see everyone's bow. */
const OPENING_MS = 3200;
const CLOSING_MS = 2200;
/** While the same pumpkins sing on, the shot changes no sooner than this. */
const STALE_MS = 3400;
/** A break in the singing that is long enough to pull back and watch the dance. */
const LONG_BREAK_MS = 3500;

/** After this many close-ups running, the viewer needs to see the whole scene again. */
const MOST_CLOSE_UPS = 5;

/** The closeness of one shot after another of the same singer. */
const SAME_SINGER = [1, 0.45, 1, 0];

/** Opens wide, goes to whoever sings, and pulls back for everyone, for a break and for the end. */
export function planShots({ cues, beatsMs, range, pumpkinCount }: Song): Shot[] {
  const beats = beatsMs.map((startMs) => ({ startMs }));
  const lastBeat = (tMs: number) => beatsMs[countStarted(beats, tMs) - 1] ?? tMs;
  // Beats fall on whole milliseconds.
  const nextBeat = (tMs: number) => beatsMs[countStarted(beats, Math.ceil(tMs) - 1)] ?? tMs;
  // It is better to be on a singer early than late.
  const beatFor = (tMs: number) =>
    nextBeat(tMs) - tMs < (tMs - lastBeat(tMs)) / 2 ? nextBeat(tMs) : lastBeat(tMs);

  const wide = { on: firstPumpkins(pumpkinCount), closeness: 0 };
  const closingMs = lastBeat(range.endMs - CLOSING_MS);
  let last: Shot = { ...wide, atMs: range.startMs, glideMs: 0 };
  const shots = [last];
  const earliestMs = () => nextBeat(last.atMs + (shots.length > 1 ? SHORTEST_SHOT_MS : OPENING_MS));

  function moveTo({ on, closeness }: Pick<Shot, 'on' | 'closeness'>, atMs: number) {
    if (closeness === 0 && last.closeness === 0) return;
    // A cut between two views of the same pumpkins would look like a jump.
    const cuts = closeness > 0 && shots.length > 1 && !sameSingers(on, last.on);
    last = { on, closeness, atMs, glideMs: cuts ? 0 : GLIDE_MS };
    shots.push(last);
  }

  /** `repeats` counts the shots that these singers have just had. */
  function framingOf(singers: number[], repeats: number) {
    if (shots.slice(-MOST_CLOSE_UPS).every(({ closeness }) => closeness > 0)) return wide;
    const isEveryone = pumpkinCount > 1 && singers.length === pumpkinCount;
    if (!isEveryone)
      return { on: singers, closeness: SAME_SINGER[repeats % SAME_SINGER.length] ?? 1 };
    // A long chorus visits each singer in turn.
    const visited = (Math.floor(repeats / 2) % pumpkinCount) + 1;
    return repeats % 2 === 0 ? wide : { on: [visited], closeness: 1 };
  }

  const lines = linesOf(cuesWithin(cues, range));
  let turn = { singers: [] as number[], repeats: 0, atMs: range.startMs };
  lines.forEach((line, index) => {
    const atMs = Math.max(beatFor(line.startMs), earliestMs());
    const isWorthIt = atMs + SHORTEST_SHOT_MS / 2 < line.endMs;
    if (isWorthIt && atMs + SHORTEST_SHOT_MS + GLIDE_MS <= closingMs) {
      const soon = lines.slice(index).filter(({ startMs }) => startMs < atMs + SHORTEST_SHOT_MS);
      const singers = tidySingers([line, ...soon].flatMap((each) => each.singers));
      const repeats = sameSingers(singers, turn.singers) ? turn.repeats + 1 : 0;
      if (repeats === 0 || atMs - turn.atMs >= STALE_MS) {
        turn = { singers, repeats, atMs };
        moveTo(framingOf(singers, repeats), atMs);
      }
    }
    if ((lines[index + 1]?.startMs ?? Infinity) - line.endMs > LONG_BREAK_MS) {
      turn = { ...turn, singers: [] };
      moveTo(wide, Math.min(closingMs, Math.max(nextBeat(line.endMs + GLIDE_MS), earliestMs())));
    }
  });
  return shots;
}
