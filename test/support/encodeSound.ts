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
