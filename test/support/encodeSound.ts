import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { tempFolder } from './tempFolder';
import { ffmpeg } from '../../tools/node/ffmpeg';

/** The bytes of an audio file that ffmpeg makes from one of its own sources. */
export async function encodeSound(extension, { source = 'sine=duration=1', options = [] } = {}) {
  const path = join(tempFolder(), `sound.${extension}`);
  await ffmpeg(['-f', 'lavfi', '-i', source, ...options, path]);
  return new Uint8Array(await readFile(path));
}

/** One second of a test card, with a tone. */
export const encodeVideo = (extension, options = []) =>
  encodeSound(extension, {
    options: ['-f', 'lavfi', '-i', 'testsrc=d=1:s=64x48:r=25', ...options],
  });
