import type { PhraseRange } from './phrases';
import { percentile, type FrameRange } from './series';
import { FULLY_OPEN, type MouthTrack } from './types';

/** Openness below 0.05 means rest, so a quiet consonant inside a word is held just above it. */
const BARELY_OPEN = Math.ceil(0.05 * FULLY_OPEN);

/** The RMS, about -74 dB, below which a stem is little but rounding and is no longer scaled up. */
const QUIETEST_FULL_VOICE = 0.0002;

interface Performance {
  shapes: Uint8Array;
  loudness: Float32Array;
  singing: FrameRange[];
  phrases: PhraseRange[];
}

export function buildMouthTrack({ shapes, loudness, singing, phrases }: Performance): MouthTrack {
  const visemes = new Uint8Array(shapes.length);
  for (const { start, end } of singing) visemes.set(shapes.subarray(start, end), start);

  const voiceCounts = new Uint8Array(shapes.length);
  for (const { start, end, voiceCount } of phrases) voiceCounts.fill(voiceCount, start, end);

  const openness = new Uint8Array(shapes.length);
  const scale = FULLY_OPEN / fullVoice(loudness, visemes);
  for (let frame = 0; frame < visemes.length; frame++) {
    if (visemes[frame]) {
      const open = Math.round((loudness[frame] ?? 0) * scale);
      openness[frame] = Math.max(BARELY_OPEN, Math.min(open, FULLY_OPEN));
    } else {
      voiceCounts[frame] = 0;
    }
  }
  return { visemes, openness, voiceCounts };
}

/**
 * The loudness that opens the mouth wide: the stem's 95th percentile. In a song with only a line
 * or two that would be silence, so it is never less than a typical sung frame.
 */
function fullVoice(loudness: Float32Array, visemes: Uint8Array): number {
  const sung = loudness.filter((_, frame) => visemes[frame]);
  return Math.max(percentile(loudness, 0.95), percentile(sung, 0.75), QUIETEST_FULL_VOICE);
}
