import { execFile } from 'node:child_process';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { promisify } from 'node:util';

import { ffmpeg } from './ffmpeg';
import type { Decoder } from '../../src/services/decoder';

/** FFmpeg's name for it. */
const M4A_FORMAT = 'ipod';

export function createNodeDecoder(root: string): Decoder {
  async function convert(sourcePath: string, toPath: string, format: string) {
    const output = resolve(root, toPath);
    const part = `${output}.part`;
    await mkdir(dirname(output), { recursive: true });
    try {
      await ffmpeg(['-i', resolve(root, sourcePath), '-vn', '-f', format, part]);
      await rename(part, output);
    } finally {
      await rm(part, { force: true });
    }
  }

  return {
    async statedDurationMs(path) {
      const args = ['-show_entries', 'format=duration', '-of', 'csv=p=0', resolve(root, path)];
      const seconds = await promisify(execFile)('ffprobe', args).then(
        ({ stdout }) => parseFloat(stdout),
        () => NaN,
      );
      return Number.isFinite(seconds) ? seconds * 1000 : null;
    },

    removeLeftovers: async () => {},

    decodeToWav: (sourcePath, wavPath) => convert(sourcePath, wavPath, 'wav'),

    extractSound: (sourcePath, m4aPath) => convert(sourcePath, m4aPath, M4A_FORMAT),
  };
}
