import { scoreFor } from '../choreography/scoreFor';
import type { Services } from '../services';
import { pictureFormat, videoPath } from './format';
import { openFrameDrawer, type Subject } from './frameDrawer';
import { makeVideo, type VideoOrder } from './makeVideo';
import type { RenderJob } from '../show/render';
import type { SongReader } from '../songs/songReader';
import { stagingOf } from '../stage/staging';
import type { Library } from '../storage/library';

export interface RenderContext {
  services: Pick<Services, 'assets' | 'files' | 'system' | 'video'>;
  library: Library;
  songs: Pick<SongReader, 'analysisOf' | 'soundOf'>;
}

/** Makes a job's video from its show as it is now. */
export async function renderJob(
  { services: { assets, files, video }, library, songs }: RenderContext,
  job: RenderJob,
  controls: Pick<VideoOrder, 'pacer' | 'onProgress'>,
): Promise<void> {
  const show = library.shows.get(job.showId);
  if (!show) throw new Error(`There is no show ${job.showId}`);

  const song = await songs.soundOf(show.songId);
  const porchPumpkins = library.porch.get().pumpkins;
  const { faces, partCount } = stagingOf(show, porchPumpkins);
  const subject: Subject = {
    show,
    look: job.look,
    aspect: job.aspect,
    porchPumpkins,
    score: scoreFor({
      show: { ...show, pumpkinCount: partCount },
      faces,
      analysis: await songs.analysisOf(show.songId),
      direction: library.directions.get(show.id),
      eyes: library.settings.get(),
    }).score,
    watermarkFont: job.watermark ? await assets.read('headingFont') : null,
  };

  const format = pictureFormat(job);
  const drawer = openFrameDrawer(video.skia, subject, format);
  try {
    const order = { drawer, song, range: job, format, path: videoPath(job), ...controls };
    await makeVideo(files, video.encoder, order);
  } finally {
    drawer.dispose();
  }
}
