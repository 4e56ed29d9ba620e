import { randomUUID } from 'node:crypto';

import { videoFolder } from '../../src/library/paths';
import { writeWhole } from '../../src/services/writeWhole';

/** Stores the record of a finished video, and a few bytes in place of its file. */
export async function seedVideo(library, files, showId) {
  const id = randomUUID();
  const path = `${videoFolder(showId)}/${id}.mp4`;
  await writeWhole(files, path, (file) => file.append(new Uint8Array(8)));
  library.renders.put({
    id,
    showId,
    look: 'porch',
    shape: 'landscape',
    resolution: 720,
    startMs: 0,
    endMs: 1000,
    watermark: true,
    state: 'done',
    failure: null,
    createdAt: Date.now(),
  });
  await library.saved();
  return { id, path };
}
