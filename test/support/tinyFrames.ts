import { execFileSync } from 'node:child_process';

/** A picture so small that an encoder's tests wait for nothing else. */
export const TINY = { width: 16, height: 16, bitsPerSecond: 100_000 };

export function plainJpeg(color) {
  const source = ['-f', 'lavfi', '-i', `color=${color}:size=${TINY.width}x${TINY.height}`];
  return execFileSync('ffmpeg', ['-v', 'error', ...source, '-frames:v', '1', '-f', 'mjpeg', '-']);
}
