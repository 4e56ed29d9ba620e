import { soundFramesIn } from '../sound/soundFramesIn';
import type { Wav } from '../sound/wav';

/** Most songs' rate, so the speaker needn't restart between a song and the clicks. */
const SAMPLE_RATE = 44_100;

/** No two pairs of clicks are equally far apart, so only the right offset makes them all fit. */
const CLICKS_MS = [1000, 1400, 2600, 3400];
const PATTERN_MS = 5200;

export const CLICKS_DURATION_MS = 10 * 60_000;
const CLICK_MS = 30;
const CLICK_PITCH_HZ = 1500;
const CLICK_PEAK = 24_000;

/** Silence, but for what `write` puts into each range that is read. */
export function madeSound(
  durationMs: number,
  write?: (samples: Int16Array, from: number) => void,
): Wav {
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

/** Infinity in the rest before each pattern, where a waking speaker would lose a click. */
export function msSinceClick(positionMs: number): number {
  'worklet';
  const inPatternMs = positionMs % PATTERN_MS;
  return inPatternMs - Math.max(...CLICKS_MS.filter((clickMs) => clickMs <= inPatternMs));
}

/** An uneven pattern of clicks, over and over. */
export function clicks(): Wav {
  const patternFrames = soundFramesIn(PATTERN_MS, SAMPLE_RATE);
  const length = soundFramesIn(CLICK_MS, SAMPLE_RATE);
  const click = Int16Array.from({ length }, (_, frame) => {
    const wave = Math.sin((2 * Math.PI * CLICK_PITCH_HZ * frame) / SAMPLE_RATE);
    return CLICK_PEAK * wave * (1 - frame / length) ** 3;
  });

  return madeSound(CLICKS_DURATION_MS, (samples, from) => {
    for (let start = -(from % patternFrames); start < samples.length; start += patternFrames) {
      for (const clickMs of CLICKS_MS) {
        const at = start + soundFramesIn(clickMs, SAMPLE_RATE);
        if (at >= samples.length) return;
        samples.set(click.subarray(Math.max(0, -at), samples.length - at), Math.max(0, at));
      }
    }
  });
}
