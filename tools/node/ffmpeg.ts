import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the ffmpeg on the PATH, which stands in for the phone's codecs. */
export async function ffmpeg(args: string[]): Promise<void> {
  await promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'error', '-y', ...args]);
}
