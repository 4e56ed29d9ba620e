import { RUN_UP_MS } from '../synth/synthesizer';
import type { Tone } from '../synth/tones';

/** A stretch of the mix that one offline graph renders. */
export interface Piece {
  /** Where rendering starts, so that a note carried over from the last piece keeps its phase. */
  renderFromMs: number;
  startMs: number;
  endMs: number;
  tones: Tone[];
}

/** A whole number of frames at every common rate, and of the phone's 128-frame blocks at 48 kHz. */
export const GRID_MS = 40;

/** A few megabytes of sound. */
const LONGEST_PIECE_MS = 10_000;

/** At eight nodes and connections each, these fit in an offline graph with the rest of the mix. */
const MAX_TONES_PER_PIECE = 115;

const gridBefore = (ms: number) => Math.floor(ms / GRID_MS) * GRID_MS;
const firstHeardMs = (tone?: Tone) => gridBefore((tone?.startMs ?? Infinity) - RUN_UP_MS);

export function* splitIntoPieces(durationMs: number, tones: Tone[]): Generator<Piece> {
  let carried: Tone[] = [];
  let next = 0;
  for (let startMs = 0; startMs < durationMs;) {
    const fullAtMs = firstHeardMs(tones[next + MAX_TONES_PER_PIECE - carried.length]);
    const lengthMs = Math.min(LONGEST_PIECE_MS, Math.max(GRID_MS, fullAtMs - startMs));
    const endMs = Math.min(durationMs, startMs + lengthMs);

    const first = next;
    while (firstHeardMs(tones[next]) < endMs) next++;
    const heard = [...carried, ...tones.slice(first, next)].slice(0, MAX_TONES_PER_PIECE);
    const renderFromMs = Math.min(startMs - GRID_MS, firstHeardMs(heard[0]));
    yield { renderFromMs, startMs, endMs, tones: heard };

    carried = heard.filter((tone) => tone.endMs > endMs);
    startMs = endMs;
  }
}
