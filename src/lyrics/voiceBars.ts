import { FRAME_RATE_HZ } from '../analysis/types';
import type { Span } from '../lib/spans';

/** How loud the voice is in each `barMs` of the song, from 0 to 1 for the loudest bar. */
export function barLevels(openness: Uint8Array, barMs: number): Float32Array {
  const framesPerBar = (barMs * FRAME_RATE_HZ) / 1000;
  const levels = new Float32Array(Math.round(openness.length / framesPerBar));
  let loudest = 1;
  for (let bar = 0; bar < levels.length; bar++) {
    const first = Math.floor(bar * framesPerBar);
    const end = Math.min(openness.length, Math.ceil((bar + 1) * framesPerBar));
    let sum = 0;
    for (let frame = first; frame < end; frame++) sum += openness[frame] ?? 0;
    const level = sum / (end - first);
    levels[bar] = level;
    if (level > loudest) loudest = level;
  }
  return levels.map((level) => level / loudest);
}

export const NO_SPAN = -1;

/** For each bar, the index of the last span that touches it, or `NO_SPAN`. */
export function barSpans(spans: readonly Span[], barMs: number, barCount: number): Int32Array {
  const indexes = new Int32Array(barCount).fill(NO_SPAN);
  spans.forEach(({ startMs, endMs }, index) => {
    indexes.fill(index, Math.floor(startMs / barMs), Math.ceil(endMs / barMs));
  });
  return indexes;
}
