import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import type { Decoder } from '../../src/services/decoder';
import { ffmpeg } from './ffmpeg';

export function createNodeDecoder(root: string): Decoder {
  return {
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
