import { FRAME_RATE_HZ } from './types';

/** Frames from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Sorting every frame of a long song would hold up the UI, and an even sample gives the same. */
const MOST_SORTED = 6000;

export function toFrames(ms: number): number {
  return Math.round((ms * FRAME_RATE_HZ) / 1000);
}

export function toMs(frames: number): number {
  return Math.round((frames * 1000) / FRAME_RATE_HZ);
}

/** The value that `share` of them lie below, or 0 if there are none. */
export function percentile(values: ArrayLike<number>, share: number): number {
  const stride = Math.max(1, Math.ceil(values.length / MOST_SORTED));
  const sample = new Float32Array(Math.ceil(values.length / stride));
  const sorted = sample.map((_, index) => values[index * stride] ?? 0).sort();
  return sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}

export function meanOver(values: Float32Array, { start, end }: Span): number {
  let sum = 0;
  for (let frame = start; frame < end; frame++) sum += values[frame] ?? 0;
  return sum / (end - start);
}

export function spansAbove(values: Float32Array | Uint8Array, threshold: number): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (let frame = 0; frame <= values.length; frame++) {
    if ((values[frame] ?? threshold) > threshold) continue;
    if (frame > start) spans.push({ start, end: frame });
    start = frame + 1;
  }
  return spans;
}

/** Joins neighbors that are fewer than `gap` frames apart. */
export function joinSpans(spans: Span[], gap: number): Span[] {
  const joined: Span[] = [];
  for (const span of spans) {
    const last = joined[joined.length - 1];
    if (last && span.start - last.end < gap) last.end = span.end;
    else joined.push({ ...span });
  }
  return joined;
}

/** The fewest equal parts that are each no longer than `longest`. */
export function divide({ start, end }: Span, longest: number): Span[] {
  const count = Math.ceil((end - start) / longest);
  const cut = (index: number) => start + Math.round((index * (end - start)) / count);
  return Array.from({ length: count }, (_, index) => ({ start: cut(index), end: cut(index + 1) }));
}
