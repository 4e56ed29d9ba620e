import { CLIPS_FOLDER, clipsFolder, countClips } from './keptClips';
import { videoPath } from './videoFiles';
import type { Services } from '../services';
import type { Files } from '../services/files';
import { fileNameOf } from '../show/names';
import type { Library } from '../storage/library';
import { photoPath, videoFolder, VIDEOS_FOLDER } from '../storage/paths';

/** Format 1 named a video's file by its id, which is what a chat would show. */
async function nameAfterShows(files: Files, { renders, shows }: Library) {
  for (const job of renders.all()) {
    const show = job.showId && shows.get(job.showId);
    if (job.fileName || !show) continue;
    const named = { ...job, fileName: fileNameOf(show.name, 'mp4') };
    if (await files.sizeOf(videoPath(job))) await files.move(videoPath(job), videoPath(named));
    renders.put(named);
  }
}

/**
 * Brings videos and their records back into agreement, after a run that may have been killed.
 * Those that should carry on are left queued.
 */
export async function recoverRenders(
  { files, video }: Pick<Services, 'files' | 'video'>,
  library: Library,
): Promise<void> {
  const { renders } = library;
  await nameAfterShows(files, library);
  for (const job of renders.all()) {
    // A video is moved into place only when it is whole.
    const hasVideo = (await files.sizeOf(videoPath(job))) !== null;
    if (job.state === 'done') {
      if (!hasVideo) renders.remove(job.id);
    } else if (hasVideo) {
      renders.update(job.id, { state: 'done', failure: null });
    } else if (job.state !== 'failed') {
      // One that got no further may be what ended the app, so it waits to be retried.
      const clipsAtLaunch = await countClips(files, clipsFolder(job.id));
      if (clipsAtLaunch > job.clipsAtLaunch)
        renders.update(job.id, { state: 'queued', clipsAtLaunch });
      else renders.update(job.id, { state: 'failed', failure: 'interrupted', clipsAtLaunch });
    }
  }

  for (const id of await files.namesIn(CLIPS_FOLDER)) {
    const job = renders.get(id);
    if (!job || job.state === 'done') await files.remove(clipsFolder(id));
  }
  for (const owner of await files.namesIn(VIDEOS_FOLDER)) {
    for (const name of await files.namesIn(videoFolder(owner))) {
      const path = `${videoFolder(owner)}/${name}`;
      const isWanted = path === photoPath(owner) || renders.has(name.replace('.mp4', ''));
      if (!isWanted) await files.remove(path);
    }
  }
  await video.encoder.removeLeftovers();
}
