import { execFile } from 'node:child_process';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { promisify } from 'node:util';

import { ffmpeg } from './ffmpeg';
import type { Decoder } from '../../src/services/decoder';

export function createNodeDecoder(root: string): Decoder {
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

    async decodeToWav(sourcePath, wavPath) {
      const wav = resolve(root, wavPath);
      const part = `${wav}.part`;
      await mkdir(dirname(wav), { recursive: true });
      try {
        await ffmpeg(['-i', resolve(root, sourcePath), '-vn', '-f', 'wav', part]);
        await rename(part, wav);
      } finally {
        await rm(part, { force: true });
      }
    },
  };
}
