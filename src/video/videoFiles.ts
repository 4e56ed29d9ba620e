import type { SceneFiles } from './scene';
import type { Services } from '../services';
import type { RenderJob } from '../show/render';
import { NIGHT_VIDEOS, photoPath, videoFolder } from '../storage/paths';

type Stored = Pick<RenderJob, 'id' | 'showId' | 'fileName'>;

export const NIGHT_NAME = 'Halloween night';

/** The folder or file that is this video's alone. A folder lets two videos have one name. */
export function videoEntry({ id, showId, fileName }: Stored): string {
  return `${videoFolder(showId ?? NIGHT_VIDEOS)}/${id}${fileName ? '' : '.mp4'}`;
}

export function videoPath(job: Stored): string {
  return job.fileName ? `${videoEntry(job)}/${job.fileName}` : videoEntry(job);
}

export async function readSceneFiles(
  { assets, files }: Pick<Services, 'assets' | 'files'>,
  showId: string | null,
): Promise<SceneFiles> {
  const hasPhoto = showId && (await files.sizeOf(photoPath(showId)));
  return {
    fonts: [await assets.read('headingFont')],
    photo: hasPhoto ? await files.read(photoPath(showId)) : null,
  };
}
