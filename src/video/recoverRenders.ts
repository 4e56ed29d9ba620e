import type { Services } from '../services';
import { videoPath } from './format';
import type { Library } from '../storage/library';
import { VIDEOS_FOLDER } from '../storage/paths';

const idOf = (path: string) => path.replace(/^.*\/|\.mp4$/g, '');

/** Brings videos and their records back into agreement, after a run that may have been killed. */
export async function recoverRenders(
  { files, video }: Pick<Services, 'files' | 'video'>,
  { renders }: Library,
): Promise<void> {
  const unclaimed = new Set(await files.list(VIDEOS_FOLDER));
  for (const job of renders.all()) {
    // A video is moved into place only when it is whole.
    const hasVideo = unclaimed.delete(videoPath(job));
    if (job.state === 'done') {
      if (!hasVideo) renders.remove(job.id);
    } else if (hasVideo) {
      renders.update(job.id, { state: 'done', failure: null });
    } else if (job.state !== 'failed') {
      renders.update(job.id, { state: 'failed', failure: 'interrupted' });
    }
  }
  for (const path of unclaimed) {
    if (!renders.has(idOf(path))) await files.remove(path);
  }
  await video.encoder.removeLeftovers();
}
