import { percentile } from '../analysis/series';
import { soundFramesIn } from '../sound/soundFramesIn';
import { FULL_SCALE } from '../sound/toPcm';
import type { SoundFormat, Wav } from '../sound/wav';

/** A recording without the quiet before and after its words. */
export interface Speech extends SoundFormat {
  samples: Int16Array;
  durationMs: number;
  /** The RMS of its words, where full scale is 1. */
  level: number;
}

const BLOCK_MS = 50;
/** A block's level is judged from every so many of its samples. */
const STRIDE = 17;

/** Shorter than "Boo!", and longer than the tap on the Stop button. */
const SHORTEST_WORD_BLOCKS = 4;
/** -54 dB, under a whisper at arm's length. */
const FAINTEST_WORD = 0.002;
/** Words stand this many times above the room's noise, which is never taken for more than -40 dB. */
const ABOVE_NOISE = 2.5;
const LOUDEST_NOISE = 0.01;
/** Kept on each side, for a first or last sound as soft as the room. */
const MARGIN_BLOCKS = 4;

/** The words in a mono recording, or null if nothing was heard. */
export async function findSpeech(recording: Wav): Promise<Speech | null> {
  const { sampleRate } = recording;
  const samples = await recording.read(0, recording.frameCount);
  const blockFrames = soundFramesIn(BLOCK_MS, sampleRate);
  const levels = Array.from(
    { length: Math.floor(samples.length / blockFrames) },
    (_, block) =>
      rms(samples.subarray(block * blockFrames, (block + 1) * blockFrames), STRIDE) / FULL_SCALE,
  );

  const noise = Math.min(percentile(levels, 0.1), LOUDEST_NOISE);
  const isWord = (level: number) => level > Math.max(FAINTEST_WORD, ABOVE_NOISE * noise);
  const words = levels.filter(isWord);
  if (words.length < SHORTEST_WORD_BLOCKS) return null;

  const first = Math.max(0, levels.findIndex(isWord) - MARGIN_BLOCKS);
  const end = levels.findLastIndex(isWord) + 1 + MARGIN_BLOCKS;
  const kept = samples.subarray(first * blockFrames, end * blockFrames);
  const durationMs = (kept.length * 1000) / sampleRate;
  return { sampleRate, channels: 1, samples: kept, durationMs, level: rms(words) };
}

function rms(values: ArrayLike<number>, stride = 1): number {
  let sum = 0;
  for (let at = 0; at < values.length; at += stride) {
    const value = values[at] ?? 0;
    sum += value * value;
  }
  return Math.sqrt(sum / Math.ceil(values.length / stride));
}
