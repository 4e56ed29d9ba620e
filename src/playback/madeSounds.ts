import { soundFramesIn } from '../sound/soundFramesIn';
import type { Wav } from '../sound/wav';

/** Most songs' rate, so the speaker needn't restart between a song and a silence. */
const SAMPLE_RATE = 44_100;

export const CLICK_INTERVAL_MS = 1000;
const CLICKS_DURATION_MS = 10 * 60_000;
const CLICK_MS = 30;
const CLICK_PITCH_HZ = 1500;
const CLICK_PEAK = 24_000;

function madeSound(durationMs: number, write?: (samples: Int16Array, from: number) => void): Wav {
  const frameCount = soundFramesIn(durationMs, SAMPLE_RATE);
  return {
    sampleRate: SAMPLE_RATE,
    channels: 1,
    frameCount,
    durationMs,
    async read(startFrame, wanted) {
      const samples = new Int16Array(Math.max(0, Math.min(wanted, frameCount - startFrame)));
      write?.(samples, startFrame);
      return samples;
    },
  };
}

export function silence(durationMs: number): Wav {
  return madeSound(durationMs);
}

/** A click at every multiple of the interval but zero, where a waking speaker would lose it. */
export function clicks(): Wav {
  const interval = soundFramesIn(CLICK_INTERVAL_MS, SAMPLE_RATE);
  const length = soundFramesIn(CLICK_MS, SAMPLE_RATE);
  const click = Int16Array.from({ length }, (_, frame) => {
    const wave = Math.sin((2 * Math.PI * CLICK_PITCH_HZ * frame) / SAMPLE_RATE);
    return CLICK_PEAK * wave * (1 - frame / length) ** 3;
  });

  return madeSound(CLICKS_DURATION_MS, (samples, from) => {
    const first = Math.max(1, Math.floor(from / interval)) * interval;
    for (let at = first - from; at < samples.length; at += interval) {
      samples.set(click.subarray(Math.max(0, -at), samples.length - at), Math.max(0, at));
    }
  });
}
