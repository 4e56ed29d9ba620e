import { BadPictureError } from './checkPicture';
import { watchForeground } from './foreground';
import { clipsFolder } from './keptClips';
import { createPacer } from './pacer';
import { createProgress } from './progress';
import { recoverRenders } from './recoverRenders';
import { type RenderContext, renderJob } from './renderJob';
import { bytesNeeded, type Refusal, refusalOf, type RenderRequest, withinLimits } from './request';
import { nightSteps, showStep, withoutMissing } from './steps';
import { NIGHT_NAME, videoEntry } from './videoFiles';
import { createListeners } from '../lib/listeners';
import { oneAtATime } from '../lib/oneAtATime';
import { lengthOf, type Step } from '../playback/night/plan';
import { fileNameOf } from '../show/names';
import type { RenderFailure, RenderJob } from '../show/render';
import { SongMissingError } from '../songs/songErrors';
import { sizeOfFolder } from '../storage/sizeOfFolder';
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
  const endings = createListeners<RenderJob>();
  const unfinished = new Map<string, AbortController>();

  /** What a job has made already counts as room. */
  async function roomFor(id: string) {
    return (await files.freeBytes()) + (await sizeOfFolder(files, clipsFolder(id)));
  }

  async function failureOf(job: RenderJob, error: unknown): Promise<RenderFailure> {
    if (error instanceof SongMissingError) return 'songMissing';
    if (error instanceof BadPictureError) return 'badPicture';
    // Each platform words a full disk differently, so the disk is asked.
    if ((await roomFor(job.id)) < bytesNeeded(job)) return 'noSpace';
    console.warn(error);
    return 'other';
  }

  function end({ id }: RenderJob, failure: RenderFailure | null) {
    library.renders.update(id, { state: failure ? 'failed' : 'done', failure });
    const ended = library.renders.get(id);
    if (ended) endings.notify(ended);
  }

  async function removeFiles(job: RenderJob) {
    await files.remove(videoEntry(job));
    await files.remove(clipsFolder(job.id));
  }

  async function run(job: RenderJob, steps: Step[], signal: AbortSignal) {
    const letSleep = system.keepAwake();
    const pacer = createPacer(foreground, signal);
    try {
      await pacer.checkpoint();
      progress.reset();
      library.renders.update(job.id, { state: 'rendering' });
      await library.saved();
      await renderJob(context, job, steps, { pacer, onProgress: progress.report });
      await pacer.checkpoint();
      end(job, null);
    } catch (error) {
      if (signal.aborted) await removeFiles(job);
      else end(job, await failureOf(job, error));
    } finally {
      letSleep();
    }
  }

  /** What a request would film, with the shows as they are now. */
  async function planOf(request: RenderRequest) {
    const { playlist, showId } = request;
    if (playlist) {
      const songs = await withoutMissing(library.songs.all(), context.songs);
      const steps = nightSteps({ playlist, shows: library.shows.all(), songs });
      const endMs = lengthOf(steps);
      return { steps, name: NIGHT_NAME, songMs: endMs, range: { startMs: 0, endMs } };
    }
    const show = showId ? library.shows.get(showId) : undefined;
    const songMs = (show && library.songs.get(show.songId)?.durationMs) ?? 0;
    const steps = show ? [showStep(show, songMs, request)] : [];
    return { steps, name: show?.name ?? '', songMs, range: request };
  }

  /** `earlier` is the record of a job that is being taken up again. */
  async function enqueue(request: RenderRequest, earlier?: RenderJob): Promise<Started> {
    const id = earlier?.id ?? system.newId();
    await unlock.checkBriefly();
    const freeBytes = await roomFor(id);
    const { steps, name, songMs, range } = await planOf(request);
    const wasDeleted = earlier && !library.renders.has(id);
    if (wasDeleted || unfinished.has(id)) return { id };

    const limits = videoLimits(library.entitlement.get().fullUnlocked);
    const job: RenderJob = {
      ...withinLimits({ ...request, ...range }, limits),
      id,
      fileName: fileNameOf(name, 'mp4'),
      state: 'queued',
      failure: null,
      clipsAtLaunch: earlier?.clipsAtLaunch ?? 0,
      createdAt: Date.now(),
    };
    const refusal = refusalOf(job, { songMs, limits, freeBytes });
    if (refusal) return { refusal };

    const controller = new AbortController();
    library.renders.put(job);
    unfinished.set(id, controller);
    inTurn(() => run(job, steps, controller.signal))
      .finally(() => unfinished.delete(id))
      .catch(console.warn);
    return { id };
  }

  async function resume(job: RenderJob) {
    if ('refusal' in (await enqueue(job, job))) end(job, 'interrupted');
  }

  // A file that won't go must not keep the app from opening. The next launch tries again.
  await recoverRenders(context.services, library).catch(console.warn);
  for (const job of library.renders.all()) {
    if (job.state === 'queued') resume(job).catch(console.warn);
  }

  return {
    progress: { get: progress.get, subscribe: progress.subscribe },

    /** Reports each job that is done or has failed, until the returned function is called. */
    onEnded: endings.subscribe,

    start: (request: RenderRequest) => enqueue(request),

    /** Queues a failed job again, under the limits that hold now. */
    retry: (job: RenderJob) => enqueue(job, job),

    /** Deletes a video, or cancels it. The file goes before the save, which may need the room. */
    async remove(job: RenderJob) {
      const running = unfinished.get(job.id);
      running?.abort();
      await (running ? files.remove(videoEntry(job)) : removeFiles(job));
      library.renders.remove(job.id);
    },

    /** Doesn't wait for the encoder: a canceled job removes whatever it still writes. */
    cancelForShow(showId: string) {
      for (const job of library.renders.all()) {
        if (job.showId !== showId) continue;
        const running = unfinished.get(job.id);
        if (running) running.abort();
        else if (job.state === 'failed') files.remove(clipsFolder(job.id)).catch(console.warn);
      }
    },
  };
}
