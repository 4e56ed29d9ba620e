import { randomUUID } from 'node:crypto';

import { writeTone } from './writeTone';
import { PICKED_FOLDER } from '../../src/services/picker';

/** What the picker returns when the user chooses a WAV of a steady tone. */
export async function pickTone({ files }, { name = 'Tone.wav', durationMs = 500 } = {}) {
  const path = `${PICKED_FOLDER}/${randomUUID()}`;
  await writeTone(files, path, durationMs);
  return { name, path, sizeBytes: await files.sizeOf(path) };
}
