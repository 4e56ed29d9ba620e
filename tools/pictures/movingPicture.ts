import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { onThePorch } from './onThePorch';
import type { Analysis } from '../../src/analysis/types';
import { poseAt } from '../../src/choreography/poseAt';
import { scoreFor } from '../../src/choreography/scoreFor';
import { DEFAULT_SETTINGS } from '../../src/show/settings';
import { JPEG, type SkiaApi } from '../../src/stage/skia';
import { snapshot } from '../../src/stage/snapshot';
import { ffmpeg } from '../node/ffmpeg';
import { withTempFolder } from '../node/withTempFolder';

const PUMPKINS = 3;
const WIDTH = 512;
const FRAMES_PER_SECOND = 15;

/** Time to wake in, and to laugh in. */
const BEFORE_MS = 3300;
const AFTER_MS = 2600;

/** Writes the song's first two lines as a whole show, in an animated WebP. */
export async function writeMovingPicture(
  skia: SkiaApi,
  song: Analysis,
  path: string,
): Promise<void> {
  const phrases = song.phrases.slice(0, 2);
  const startMs = (phrases[0]?.startMs ?? 0) - BEFORE_MS;
  const endMs = (phrases[1]?.endMs ?? 0) + AFTER_MS;
  const { score } = scoreFor({
    show: { pumpkinCount: PUMPKINS },
    analysis: { ...song, phrases },
    eyes: DEFAULT_SETTINGS,
    range: { startMs, endMs },
    hasBodies: true,
  });
  const porch = onThePorch(PUMPKINS, 'landscape', WIDTH);
  const draw = porch.open(skia);

  await withTempFolder(async (folder) => {
    for (let frame = 0; frame < ((endMs - startMs) * FRAMES_PER_SECOND) / 1000; frame++) {
      const tMs = startMs + (1000 * frame) / FRAMES_PER_SECOND;
      const jpeg = snapshot(skia, porch, JPEG, (canvas) => draw(canvas, poseAt(score, tMs), tMs));
      await writeFile(join(folder, `${frame}.jpg`), jpeg, 'base64');
    }
    const frames = ['-framerate', `${FRAMES_PER_SECOND}`, '-i', join(folder, '%d.jpg')];
    // libwebp_anim would be smaller, but leaves stale blocks where the light changes slowly.
    await ffmpeg([...frames, '-c:v', 'libwebp', '-quality', '45', '-loop', '0', path]);
  });
}
