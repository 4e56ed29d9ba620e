import { describeImportError } from './songErrors';
import type { SongReader } from './songReader';
import { requireSpaceFor } from './space';
import { type AnalysisProgress, analyzeSong } from '../analysis/analyzeSong';
import { encodeAnalysis } from '../analysis/trackFile';
import { createListeners } from '../lib/listeners';
import { oneAtATime } from '../lib/oneAtATime';
import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { accompanimentPath, decodedPath, trackPath, vocalsPath } from '../storage/paths';

export type AnalysisStatus =
  | { state: 'waiting' }
  | { state: 'running'; progress: AnalysisProgress }
  | { state: 'ready' }
  | { state: 'stopped' }
  | { state: 'failed'; message: string };

interface Job {
  songId: string;
  controller: AbortController;
  status: AnalysisStatus;
  outcome: Promise<AnalysisStatus>;
}

export type AnalysisQueue = ReturnType<typeof createAnalysisQueue>;

export function isUnderWay(status: AnalysisStatus | undefined): boolean {
  return status?.state === 'waiting' || status?.state === 'running';
}

/** Analyzes stored songs, one at a time. A song keeps its old analysis until a new one is whole. */
export function createAnalysisQueue(
  services: Pick<Services, 'files' | 'models'>,
  { songs }: Library,
  reader: SongReader,
) {
  const { files } = services;
  const { notify, subscribe } = createListeners();
  const inTurn = oneAtATime();
  const latestJobs = new Map<string, Job>();
  let lastStarted: Job | undefined;

  function report(job: Job, status: AnalysisStatus): AnalysisStatus {
    job.status = job.controller.signal.aborted ? { state: 'stopped' } : status;
    notify();
    return job.status;
  }

  async function writeAnalysis(song: Song, job: Job) {
    await reader.soundOf(song.id); // Decodes it again if the cache was cleared.
    const analysis = await analyzeSong(services, {
      wavPath: decodedPath(song.id),
      voicePath: song.voicePath,
      vocalsPath: vocalsPath(song.id),
      accompanimentPath: accompanimentPath(song.id),
      signal: job.controller.signal,
      onProgress: (progress) => report(job, { state: 'running', progress }),
    });
    await writeWhole(files, trackPath(song.id), (file) => file.append(encodeAnalysis(analysis)));
    const { modelVersion, loudnessLufs } = analysis;
    songs.update(song.id, { analysisState: 'ready', modelVersion, loudnessLufs });
  }

  async function describeFailure({ durationMs }: Song, error: unknown): Promise<string> {
    try {
      await requireSpaceFor(files, durationMs);
      return describeImportError(error);
    } catch (noSpace) {
      return describeImportError(noSpace);
    }
  }

  async function run(job: Job): Promise<AnalysisStatus> {
    lastStarted = job;
    const { signal } = job.controller;
    const song = songs.get(job.songId);
    if (!song || signal.aborted) return { state: 'stopped' };
    try {
      report(job, { state: 'running', progress: { stage: 'separating', fraction: 0 } });
      await writeAnalysis(song, job);
      return { state: 'ready' };
    } catch (error) {
      if (signal.aborted) return { state: 'stopped' };
      console.warn('The analysis failed:', error);
      if (song.analysisState === 'pending') songs.update(song.id, { analysisState: 'failed' });
      return { state: 'failed', message: await describeFailure(song, error) };
    }
  }

  return {
    /** Queues a song, unless it is queued already. Never rejects: the outcome says how it ended. */
    analyze(songId: string): Promise<AnalysisStatus> {
      const latest = latestJobs.get(songId);
      if (latest && isUnderWay(latest.status)) return latest.outcome;
      const job: Job = {
        songId,
        controller: new AbortController(),
        status: { state: 'waiting' },
        outcome: inTurn(async () => report(job, await run(job))),
      };
      latestJobs.set(songId, job);
      notify();
      return job.outcome;
    },

    /** Resolves once the song's analysis, if it has one, will write nothing more. */
    async stop(songId: string): Promise<void> {
      const job = latestJobs.get(songId);
      if (!job) return;
      job.controller.abort();
      report(job, { state: 'stopped' });
      // One that only waits behind other songs has written nothing.
      if (lastStarted?.songId === songId) await lastStarted.outcome;
    },

    /** Of the song's latest job since launch. */
    statusOf: (songId: string) => latestJobs.get(songId)?.status,
    outcomeOf: async (songId: string) => latestJobs.get(songId)?.outcome,
    subscribe,
    /** For work that would take a running job's files away. */
    betweenJobs: inTurn,
  };
}
