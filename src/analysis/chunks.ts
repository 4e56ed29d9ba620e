import { stopIfCanceled, type Watch } from '../lib/watch';
import type { Wav } from '../sound/wav';

/** Short enough that a slow phone finishes one, and so notices Cancel, in about a second. */
const CHUNK_SECONDS = 20;

/** How ONNX Runtime, C++, Java and the JavaScript engines each say that memory ran out. */
const OUT_OF_MEMORY = /alloc|out ?of ?memory/i;

export interface Chunk {
  startSecond: number;
  seconds: number;
}

/** Computes and keeps each chunk in turn. One that runs out of memory is tried smaller. */
export async function inChunks<Result>(
  totalSeconds: number,
  { signal, onProgress }: Watch,
  compute: (chunk: Chunk) => Promise<Result>,
  keep?: (chunk: Chunk, result: Result) => Promise<void> | void,
): Promise<void> {
  let longest = CHUNK_SECONDS;
  let startSecond = 0;
  onProgress?.(0);
  while (startSecond < totalSeconds) {
    stopIfCanceled(signal);
    const chunk = { startSecond, seconds: Math.min(longest, totalSeconds - startSecond) };
    let result: Result;
    try {
      result = await compute(chunk);
    } catch (error) {
      if (chunk.seconds === 1 || !OUT_OF_MEMORY.test(String(error))) throw error;
      longest = Math.floor(chunk.seconds / 2);
      continue;
    }
    stopIfCanceled(signal);
    await keep?.(chunk, result);
    startSecond += chunk.seconds;
    onProgress?.(startSecond / totalSeconds);
  }
}

export function wholeSeconds(wav: Wav): number {
  return Math.ceil(wav.frameCount / wav.sampleRate);
}

/** Reads a range that may reach past either end of the sound, where it is silent. */
export async function readPadded(wav: Wav, start: number, frames: number): Promise<Int16Array> {
  const samples = new Int16Array(frames * wav.channels);
  const early = Math.max(0, -start);
  samples.set(await wav.read(start + early, frames - early), early * wav.channels);
  return samples;
}
