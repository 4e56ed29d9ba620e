import { writeWav } from '../../src/sound/wav';

const FORMAT = { sampleRate: 8000, channels: 1 };
const ONE_CYCLE = Int16Array.from({ length: 20 }, (_, i) => 8000 * Math.sin((i * Math.PI) / 10));

/** Writes a small WAV of a steady 400 Hz tone. */
export function writeTone(files, path, durationMs) {
  const samples = new Int16Array(Math.round((durationMs * FORMAT.sampleRate) / 1000));
  Buffer.from(samples.buffer).fill(Buffer.from(ONE_CYCLE.buffer));
  return writeWav(files, path, FORMAT, (append) => append(samples));
}
