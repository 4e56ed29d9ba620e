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
  /** The RMS of each block, or 0 where no word is spoken. */
  wordLevels: number[];
}

const BLOCK_MS = 50;
/** A block's level is judged from every so many of its samples. */
const STRIDE = 17;

/** Shorter than "Boo!", and longer than the tap on the Stop button. */
const SHORTEST_WORD_BLOCKS = 4;
/** A shorter sound still counts this near to others, as the "t" of "treat" does. */
const NEAR_BLOCKS = 10;
/** -54 dB, under a whisper at arm's length. */
const FAINTEST_WORD = 0.002;
/** Words stand this many times above the room's noise, which is never taken for more than -40 dB. */
const ABOVE_NOISE = 2.5;
const LOUDEST_NOISE = 0.01;
/** Kept on each side, for a first or last sound as soft as the room. */
const MARGIN_BLOCKS = 4;
/** How far a word of the usual level opens the mouth. */
const USUAL_OPENNESS = 0.7;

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

  const wordLevels = onlyWords(levels);
  const isWord = (level: number) => level > 0;
  if (!wordLevels.some(isWord)) return null;

  const first = Math.max(0, wordLevels.findIndex(isWord) - MARGIN_BLOCKS);
  const end = wordLevels.findLastIndex(isWord) + 1 + MARGIN_BLOCKS;
  const kept = samples.subarray(first * blockFrames, end * blockFrames);
  return {
    sampleRate,
    channels: 1,
    samples: kept,
    durationMs: (kept.length * 1000) / sampleRate,
    level: rms(wordLevels.filter(isWord)),
    wordLevels: wordLevels.slice(first, end),
  };
}

/** How open the speaker's mouth is, from 0 to 1, going by loudness alone. */
export function opennessAt({ wordLevels, level }: Speech, tMs: number): number {
  const wordLevel = wordLevels[Math.floor(tMs / BLOCK_MS)] ?? 0;
  return Math.min(1, (USUAL_OPENNESS * wordLevel) / level);
}

/** Sets the levels of the room's noise, and of lone taps and knocks, to 0. */
function onlyWords(levels: number[]): number[] {
  const noise = Math.min(percentile(levels, 0.1), LOUDEST_NOISE);
  const faintest = Math.max(FAINTEST_WORD, ABOVE_NOISE * noise);
  const isLoud = (level: number) => level > faintest;
  return levels.map((level, block) => {
    const near = levels.slice(Math.max(0, block - NEAR_BLOCKS), block + NEAR_BLOCKS + 1);
    return isLoud(level) && near.filter(isLoud).length >= SHORTEST_WORD_BLOCKS ? level : 0;
  });
}

function rms(values: ArrayLike<number>, stride = 1): number {
  let sum = 0;
  for (let at = 0; at < values.length; at += stride) {
    const value = values[at] ?? 0;
    sum += value * value;
  }
  return Math.sqrt(sum / Math.ceil(values.length / stride));
}
