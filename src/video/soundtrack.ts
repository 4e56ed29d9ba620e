import { framesIn } from './format';
import type { Checkpoint } from './pacer';
import type { Span } from '../lib/spans';
import type { Files } from '../services/files';
import { FRAMES_PER_SECOND } from '../services/video';
import { soundFramesIn } from '../sound/soundFramesIn';
import { type Wav, writeWav } from '../sound/wav';

/** A video that ends in the middle of a song fades for this long, or it would end with a click. */
const FADE_OUT_SECONDS = 0.15;

/** Copies the part of a song that a video's frames cover. Past the song's end there is silence. */
export function writeSoundtrack(
  files: Files,
  path: string,
  song: Wav,
  range: Span,
  checkpoint: Checkpoint,
): Promise<void> {
  const { sampleRate, channels } = song;
  const start = soundFramesIn(range.startMs, sampleRate);
  const end = start + Math.ceil((framesIn(range) * sampleRate) / FRAMES_PER_SECOND);
  const fadeLength = range.endMs < song.durationMs ? Math.round(FADE_OUT_SECONDS * sampleRate) : 0;
  const fadeStart = Math.max(start, end - fadeLength);

  async function read(from: number, to: number) {
    const samples = new Int16Array((to - from) * channels);
    samples.set(await song.read(from, to - from));
    return samples;
  }

  return writeWav(files, path, song, async (append) => {
    for (let from = start; from < fadeStart; from += sampleRate) {
      await checkpoint();
      await append(await read(from, Math.min(from + sampleRate, fadeStart)));
    }
    const tail = await read(fadeStart, end);
    if (tail.length > 0)
      await append(tail.map((sample, index) => sample * (1 - index / tail.length)));
  });
}
