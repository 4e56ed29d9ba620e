import { watchForeground } from './foreground';
import { videoPath } from './format';
import { createPacer } from './pacer';
import { createProgress } from './progress';
import { recoverRenders } from './recoverRenders';
import { type RenderContext, renderJob } from './renderJob';
import { bytesNeeded, type Refusal, refusalOf, type RenderRequest, withinLimits } from './request';
import { oneAtATime } from '../lib/oneAtATime';
import type { RenderFailure, RenderJob } from '../show/render';
import { SongMissingError } from '../songs/songErrors';
import type { Checkout } from '../unlock/checkout';
import { videoLimits } from '../unlock/limits';

type Started = { id: string } | { refusal: Refusal };

/** The queue of videos to make. Each job's state is in its record, in `library.renders`. */
export async function openRenders(context: RenderContext, unlock: Pick<Checkout, 'checkBriefly'>) {
  const { library } = context;
  const { files, system } = context.services;
  const inTurn = oneAtATime();
  const foreground = watchForeground(system);
  const progress = createProgress();
  const unfinished = new Map<string, AbortController>();

  // A file that won't go must not keep the app from opening. The next launch tries again.
  await recoverRenders(context.services, library).catch(console.warn);

  async function failureOf(job: RenderJob, error: unknown): Promise<RenderFailure> {
    if (error instanceof SongMissingError) return 'songMissing';
    // Each platform words a full disk differently, so the disk is asked.
    if ((await files.freeBytes()) < bytesNeeded(job)) return 'noSpace';
    console.warn(error);
    return 'other';
  }

  async function run(job: RenderJob, signal: AbortSignal) {
    if (signal.aborted) return;
    const letSleep = system.keepAwake();
    const pacer = createPacer(foreground, signal);
    try {
      progress.report(0);
      library.renders.update(job.id, { state: 'rendering' });
      await library.saved();
      await renderJob(context, job, { pacer, onProgress: progress.report });
      await pacer.checkpoint();
      library.renders.update(job.id, { state: 'done' });
    } catch (error) {
      if (signal.aborted) {
        await files.remove(videoPath(job));
      } else {
        library.renders.update(job.id, { state: 'failed', failure: await failureOf(job, error) });
      }
    } finally {
      letSleep();
    }
  }

  async function enqueue(request: RenderRequest, id: string): Promise<Started> {
    await unlock.checkBriefly();
    const freeBytes = await files.freeBytes();
    if (unfinished.has(id)) return { id };

    const limits = videoLimits(library.entitlement.get().fullUnlocked);
    const job: RenderJob = {
      ...withinLimits(request, limits),
      id,
      state: 'queued',
      failure: null,
      createdAt: Date.now(),
    };
    const show = library.shows.get(job.showId);
    const song = show && library.songs.get(show.songId);
    const refusal = refusalOf(job, { songMs: song?.durationMs ?? 0, limits, freeBytes });
    if (refusal) return { refusal };

    const controller = new AbortController();
    library.renders.put(job);
    unfinished.set(id, controller);
    inTurn(() => run(job, controller.signal))
      .finally(() => unfinished.delete(id))
      .catch(console.warn);
    return { id };
  }

  return {
    progress: { get: progress.get, subscribe: progress.subscribe },

    start: (request: RenderRequest) => enqueue(request, system.newId()),

    /** Queues a failed job again, under the limits that hold now. */
    retry: (job: RenderJob) => enqueue(job, job.id),

    /** Deletes a video, or cancels it. The file goes before the save, which may need the room. */
    async remove(job: RenderJob) {
      unfinished.get(job.id)?.abort();
      await files.remove(videoPath(job));
      library.renders.remove(job.id);
    },

    /** Doesn't wait for the encoder: a canceled job removes whatever it still writes. */
    cancelForShow(showId: string) {
      for (const job of library.renders.all()) {
        if (job.showId === showId) unfinished.get(job.id)?.abort();
      }
    },
  };
}
