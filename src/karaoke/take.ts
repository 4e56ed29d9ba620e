import { MICROPHONE_RATE } from '../services/microphone';
import { MAX_SONG_MINUTES } from '../songs/songLength';
import { toPcm } from '../sound/toPcm';
import type { Wav } from '../sound/wav';

/** A recording of the singer. It lives in memory only. */
export interface Take {
  /** Sound past `MAX_TAKE_MS` is dropped. */
  append(samples: Float32Array): void;
  /** Notes where the backing is now, so that a gap in the microphone puts nothing out of step. */
  markPosition(positionMs: number): void;
  /** Says that what comes next may not follow on from what came before, as after a pause. */
  cut(): void;
  recordedMs(): number;
  /** The voice on the backing's timeline, moved earlier by the delay that it was recorded with. */
  toSound(delayMs: number): Wav;
}

/** Up to a second of sound. */
interface Block {
  samples: Int16Array;
  length: number;
  /** The number of samples recorded before it. */
  firstSample: number;
  /** How far ahead of the recording the backing was, at each mark. */
  lagsMs: number[];
}

export const MAX_TAKE_MS = MAX_SONG_MINUTES * 60_000;

const SAMPLES_PER_MS = MICROPHONE_RATE / 1000;
const MAX_SAMPLES = MAX_TAKE_MS * SAMPLES_PER_MS;

/** A smaller change of lag is the jitter of audio buffers, and following it would only click. */
const JITTER_MS = 30;

/** With fewer marks than this, all of a block's may have been made while its samples were late. */
const TRUSTED_MARKS = 3;

/** If the backing gains this much on the recording, the microphone may have dropped out. */
const DROPOUT_MS = 200;

export function createTake(): Take {
  const blocks: Block[] = [];
  let open: Block | undefined;
  let sampleCount = 0;

  function startBlock(): Block {
    const samples = new Int16Array(MICROPHONE_RATE);
    const block = { samples, length: 0, firstSample: sampleCount, lagsMs: [] };
    blocks.push(block);
    return block;
  }

  return {
    append(heard) {
      const samples = toPcm([heard.subarray(0, MAX_SAMPLES - sampleCount)]);
      if (!open || open.length + samples.length > open.samples.length) open = startBlock();
      open.samples.set(samples, open.length);
      open.length += samples.length;
      sampleCount += samples.length;
    },
    markPosition(positionMs) {
      if (!open) return;
      const lagMs = positionMs - sampleCount / SAMPLES_PER_MS;
      open.lagsMs.push(lagMs);
      if (lagMs - Math.min(...open.lagsMs) > DROPOUT_MS) open = undefined;
    },
    cut() {
      open = undefined;
    },
    recordedMs: () => sampleCount / SAMPLES_PER_MS,
    toSound: (delayMs) => soundOf(place(blocks, delayMs)),
  };
}

interface Placed {
  start: number;
  samples: Int16Array;
}

function place(blocks: Block[], delayMs: number): Placed[] {
  let lagMs = 0;
  return blocks.map(({ samples, length, firstSample, lagsMs }) => {
    // Samples arrive late but never early, so the least lag is the true one.
    const measuredMs = lagsMs.length >= TRUSTED_MARKS ? Math.min(...lagsMs) : lagMs;
    if (firstSample === 0 || Math.abs(measuredMs - lagMs) > JITTER_MS) lagMs = measuredMs;
    const start = firstSample + Math.round((lagMs - delayMs) * SAMPLES_PER_MS);
    return { start, samples: samples.subarray(0, length) };
  });
}

function soundOf(placed: Placed[]): Wav {
  const end = Math.max(0, ...placed.map(({ start, samples }) => start + samples.length));
  const frameCount = Math.min(end, MAX_SAMPLES);
  return {
    sampleRate: MICROPHONE_RATE,
    channels: 1,
    frameCount,
    durationMs: Math.round(frameCount / SAMPLES_PER_MS),
    async read(from, wanted) {
      const range = new Int16Array(Math.max(0, Math.min(wanted, frameCount - from)));
      for (const { start, samples } of placed) {
        const first = Math.max(start, from);
        const last = Math.min(start + samples.length, from + range.length);
        if (first < last) range.set(samples.subarray(first - start, last - start), first - from);
      }
      return range;
    },
  };
}
