import { FRAME_RATE_HZ } from './types';

/** Frames from `start` up to, but not including, `end`. */
export interface FrameRange {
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

export function meanOver(values: Float32Array, { start, end }: FrameRange): number {
  let sum = 0;
  for (let frame = start; frame < end; frame++) sum += values[frame] ?? 0;
  return sum / (end - start);
}

export function rangesAbove(values: Float32Array | Uint8Array, threshold: number): FrameRange[] {
  const ranges: FrameRange[] = [];
  let start = 0;
  for (let frame = 0; frame <= values.length; frame++) {
    if ((values[frame] ?? threshold) > threshold) continue;
    if (frame > start) ranges.push({ start, end: frame });
    start = frame + 1;
  }
  return ranges;
}

/** Joins neighbors that are fewer than `gap` frames apart. */
export function joinRanges(ranges: FrameRange[], gap: number): FrameRange[] {
  const joined: FrameRange[] = [];
  for (const range of ranges) {
    const last = joined[joined.length - 1];
    if (last && range.start - last.end < gap) last.end = range.end;
    else joined.push({ ...range });
  }
  return joined;
}
