import { randomUUID } from 'node:crypto';

import { writeWhole } from '../../src/lib/writeWhole';
import { plainStyle } from '../../src/show/render';
import { videoPath } from '../../src/video/videoFiles';

/** Stores the record of a finished video, and a few bytes in place of its file. */
export async function seedVideo(library, files, showId) {
  const id = randomUUID();
  const fileName = 'Show.mp4';
  const path = videoPath({ id, showId, fileName });
  await writeWhole(files, path, (file) => file.append(new Uint8Array(8)));
  library.renders.put({
    id,
    showId,
    fileName,
    ...plainStyle('porch', 'landscape'),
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
