import { openSteps } from './film';
import { framesIn, pictureFormat } from './format';
import { openFrameDrawer } from './frameDrawer';
import { clipsFolder } from './keptClips';
import { makeVideo, type VideoOrder } from './makeVideo';
import { readSceneFiles, videoPath } from './videoFiles';
import type { JokeReader } from '../jokes/jokes';
import { lengthOf, type Step } from '../playback/night/plan';
import type { Services } from '../services';
import type { RenderJob } from '../show/render';
import type { Show } from '../show/show';
import type { SongReader } from '../songs/songReader';
import type { Library } from '../storage/library';

export interface RenderContext {
  services: Pick<Services, 'assets' | 'files' | 'soundGraphs' | 'system' | 'video'>;
  library: Library;
  songs: Pick<SongReader, 'analysisOf' | 'isMissing' | 'soundOf'>;
  jokes: JokeReader;
}

/** Makes a job's video from its steps, with the porch and the directions as they are now. */
export async function renderJob(
  { services, library, songs, jokes }: RenderContext,
  job: RenderJob,
  steps: Step[],
  controls: Pick<VideoOrder, 'pacer' | 'onProgress'>,
): Promise<void> {
  const { blink, glance, followSinger } = library.settings.get();
  const eyes = { blink, glance, followSinger };
  const porchPumpkins = library.porch.get().pumpkins;
  const songsRead: unknown[] = [];

  async function openSong({ id, songId }: Show) {
    await controls.pacer.checkpoint();
    const sound = await songs.soundOf(songId);
    const analysis = await songs.analysisOf(songId);
    const direction = library.directions.get(id);
    songsRead.push({ direction, modelVersion: analysis.modelVersion });
    return { sound, analysis, direction };
  }

  const { segments, sounds } = await openSteps(steps, job, {
    openSong,
    jokes,
    porchPumpkins,
    eyes,
  });
  const files = await readSceneFiles(services, job.showId);
  const { watermark, delayMs = 0 } = job;
  const format = pictureFormat(job);
  const drawer = openFrameDrawer(
    services.video.skia,
    { segments, files, delayMs, watermark },
    format,
  );
  try {
    await makeVideo(services, {
      ...controls,
      drawer,
      frameCount: framesIn({ startMs: 0, endMs: lengthOf(steps) }),
      sounds,
      format,
      path: videoPath(job),
      folder: clipsFolder(job.id),
      // All that can change between two runs of one job.
      recipe: {
        steps,
        songsRead,
        porchPumpkins,
        eyes,
        format,
        watermark,
        photo: files.photo?.length,
      },
    });
  } finally {
    drawer.dispose();
  }
}
