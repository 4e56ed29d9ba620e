import type { SoundFormat, Wav } from '../../src/sound/wav';

/** A short sound that is read like a file. */
export function soundInMemory({ sampleRate, channels }: SoundFormat, samples: Int16Array): Wav {
  const frameCount = samples.length / channels;
  return {
    sampleRate,
    channels,
    frameCount,
    durationMs: Math.round((frameCount * 1000) / sampleRate),
    read: async (from, wanted) => samples.slice(from * channels, (from + wanted) * channels),
  };
}
