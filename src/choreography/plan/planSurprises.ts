import type { MouthFrames } from './notes';
import { listenersOf, type Script, sideBy } from './script';
import { FULLY_OPEN } from '../../analysis/types';
import { chance } from '../../lib/curves';
import { overlapping, type Span } from '../../lib/spans';
import { type Act, actOf } from '../acts';
import type { Cue } from '../casting';
import { frameAt } from '../mouthTiming';
import { type Music, STEP_MS } from '../music';

/** An entry is sudden when it comes after this much silence, and is this loud this soon. */
export const SUDDEN = { afterMs: 4000, loudness: 0.45, withinMs: 400 };

const REFLEX_MS = { least: 40, spread: 160 };

// A shorter break is over before a face could show it, and a longer one is no surprise.
const SHORTEST_BREAK_MS = 700;
const LONGEST_FREEZE_MS = 3000;

function startlesAt(line: Cue, { performers, seed }: Script): Act[] {
  return listenersOf(performers, line).map(({ pumpkin }) => {
    const luck = chance(seed + pumpkin, Math.round(line.startMs));
    const startMs = line.startMs + REFLEX_MS.least + REFLEX_MS.spread * luck;
    return actOf('startle', pumpkin, startMs, { size: 1 - 0.4 * luck });
  });
}

export function planStartles(script: Script, { openness }: MouthFrames): Act[] {
  const { lines, range } = script;
  return lines
    .filter(({ startMs }, index) => {
      if (startMs - (lines[index - 1]?.endMs ?? range.startMs) < SUDDEN.afterMs) return false;
      const entry = openness.subarray(frameAt(startMs), frameAt(startMs + SUDDEN.withinMs));
      return Math.max(...entry) >= SUDDEN.loudness * FULLY_OPEN;
    })
    .flatMap((line) => startlesAt(line, script));
}

/** Where the band stops and then starts again. */
function breaksIn({ playing }: Music): Span[] {
  const breaks: Span[] = [];
  let lastHeardMs = Infinity;
  for (let step = 0; step < playing.length; step++) {
    if ((playing[step] ?? 0) < 0.5) continue;
    const endMs = step * STEP_MS;
    if (endMs - lastHeardMs >= SHORTEST_BREAK_MS) breaks.push({ startMs: lastHeardMs, endMs });
    lastHeardMs = endMs;
  }
  return breaks;
}

/** Those who don't sing through a break freeze, and look about for the band. */
export function planFreezes({ music, lines, performers }: Script): Act[] {
  return breaksIn(music).flatMap((pause, index) => {
    const { startMs } = pause;
    const endMs = Math.min(pause.endMs + STEP_MS, startMs + LONGEST_FREEZE_MS);
    const singers = overlapping(lines, { startMs, endMs }).flatMap((line) => line.singers);
    return listenersOf(performers, { singers }).map(({ pumpkin }) =>
      actOf('freeze', pumpkin, startMs, { endMs, side: sideBy(pumpkin, index) }),
    );
  });
}
