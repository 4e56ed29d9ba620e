import { clamp } from '../lib/curves';
import type { Span } from '../lib/spans';
import { soundFramesIn } from '../sound/soundFramesIn';
import type { Wav } from '../sound/wav';

const FADE_IN_MS = 1000;
const FADE_OUT_MS = 2000;

/** The part of a sound that is played, and how loud. */
export interface Excerpt extends Span {
  gain: number;
  fadeInMs: number;
  fadeOutMs: number;
}

/** It fades wherever the range cuts into the sound. A range that misses the sound is ignored. */
export function excerptOf(durationMs: number, range?: Span | null): Excerpt {
  const wanted = range && range.startMs < durationMs ? range : { startMs: 0, endMs: durationMs };
  const { startMs } = wanted;
  const endMs = Math.min(wanted.endMs, durationMs);
  const longestFadeMs = (endMs - startMs) / 2;
  return {
    startMs,
    endMs,
    gain: 1,
    fadeInMs: startMs > 0 ? Math.min(FADE_IN_MS, longestFadeMs) : 0,
    fadeOutMs: endMs < durationMs ? Math.min(FADE_OUT_MS, longestFadeMs) : 0,
  };
}

/** What the sound is multiplied by at a moment within the excerpt. Fades are straight lines. */
export function gainAt({ startMs, endMs, gain, fadeInMs, fadeOutMs }: Excerpt, tMs: number) {
  const fadedIn = fadeInMs > 0 ? (tMs - startMs) / fadeInMs : 1;
  const fadedOut = fadeOutMs > 0 ? (endMs - tMs) / fadeOutMs : 1;
  return gain * clamp(Math.min(fadedIn, fadedOut), 0, 1);
}

/** The sound up to the excerpt's end, and silence ever after. The gain is straight within a read. */
export function soundOfExcerpt(sound: Wav, excerpt: Excerpt) {
  const frameAt = (tMs: number) => soundFramesIn(tMs, sound.sampleRate);
  const { startMs, endMs, fadeInMs, fadeOutMs } = excerpt;
  const endFrame = Math.min(frameAt(endMs), sound.frameCount);
  const cornerFrames = [frameAt(startMs + fadeInMs), frameAt(endMs - fadeOutMs), endFrame];

  async function read(fromFrame: number, wanted: number) {
    if (fromFrame >= endFrame) return new Int16Array(wanted * sound.channels);
    const nextCorner = Math.min(...cornerFrames.filter((frame) => frame > fromFrame));
    return sound.read(fromFrame, Math.min(wanted, nextCorner - fromFrame));
  }

  return {
    ...sound,
    frameCount: Infinity,
    durationMs: Infinity,
    read,
    gainAt: (tMs: number) => gainAt(excerpt, tMs),
  };
}
