import type { Library } from '../library/library';
import { VIDEOS_FOLDER } from '../library/paths';
import type { Files } from '../services/files';
import { videoPath } from './format';

const idOf = (path: string) => path.replace(/^.*\/|\.mp4$/g, '');

/** Brings videos and their records back into agreement, after a run that may have been killed. */
export async function recoverRenders(
  files: Files,
  { renders, unreadable }: Library,
): Promise<void> {
  for (const { id, state } of renders.all()) {
    if (state === 'queued' || state === 'rendering') {
      renders.update(id, { state: 'failed', failure: 'interrupted' });
    }
  }

  const unclaimed = new Set(await files.list(VIDEOS_FOLDER));
  for (const job of renders.all().filter(({ state }) => state === 'done')) {
    const hasFile = unclaimed.delete(videoPath(job));
    if (!hasFile) renders.remove(job.id);
  }
  for (const path of unclaimed) {
    if (!unreadable.mention(idOf(path))) await files.remove(path);
  }
}
