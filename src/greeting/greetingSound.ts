import { changeVoice } from './changeVoice';
import type { TimedPart } from './parts';
import { VOICES } from './voices';
import { MICROPHONE_RATE } from '../services/microphone';
import type { SoundGraphs } from '../services/soundGraphs';
import { soundFramesIn } from '../sound/soundFramesIn';
import { toPcm } from '../sound/toPcm';
import type { Wav } from '../sound/wav';

const framesIn = (ms: number) => soundFramesIn(ms, MICROPHONE_RATE);

/** The parts in their voices. Each is rendered when it is first read, and only the last is kept. */
export function greetingSound(
  soundGraphs: SoundGraphs,
  parts: readonly TimedPart[],
  silenceAfterMs = 0,
): Wav {
  const durationMs = (parts.at(-1)?.endMs ?? 0) + silenceAfterMs;
  const frameCount = framesIn(durationMs);
  let latest: { part: TimedPart; samples: Promise<Float32Array> } | undefined;

  function render(part: TimedPart) {
    if (latest?.part !== part) {
      latest = { part, samples: changeVoice(soundGraphs, part.speech, VOICES[part.voice]) };
    }
    return latest.samples;
  }

  async function read(from: number, wanted: number) {
    const range = new Int16Array(Math.max(0, Math.min(wanted, frameCount - from)));
    for (const part of parts) {
      const start = framesIn(part.startMs);
      const first = Math.max(start, from);
      const end = Math.min(framesIn(part.endMs), from + range.length);
      if (first >= end) continue;
      const samples = await render(part);
      range.set(toPcm([samples.subarray(first - start, end - start)]), first - from);
    }
    return range;
  }

  return { sampleRate: MICROPHONE_RATE, channels: 1, frameCount, durationMs, read };
}
