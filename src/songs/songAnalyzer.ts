import { type AnalysisProgress, analyzeSong } from '../analysis/analyzeSong';
import { encodeAnalysis } from '../analysis/trackFile';
import { oneAtATime } from '../lib/oneAtATime';
import { writeWhole } from '../lib/writeWhole';
import type { Services } from '../services';
import type { SongReader } from './songReader';
import { requireSpaceFor } from './space';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { accompanimentPath, decodedPath, trackPath, vocalsPath } from '../storage/paths';
import { removeUnfinishedFiles } from '../storage/songFiles';

type OnProgress = (progress: AnalysisProgress) => void;

/** Analyzes stored songs, one at a time, and keeps each song's state in step. */
export function createSongAnalyzer(
  services: Pick<Services, 'files' | 'models'>,
  { songs }: Library,
  reader: SongReader,
) {
  const { files } = services;
  const inTurn = oneAtATime();
  const latestRuns = new Map<string, { controller: AbortController; ended: Promise<unknown> }>();

  async function writeAnalysis(song: Song, signal: AbortSignal, onProgress: OnProgress) {
    await reader.soundOf(song.id); // Decodes it again if the cache was cleared.
    const analysis = await analyzeSong(services, {
      wavPath: song.voicePath ?? decodedPath(song.id),
      vocalsPath: vocalsPath(song.id),
      accompanimentPath: accompanimentPath(song.id),
      signal,
      onProgress,
    });
    await writeWhole(files, trackPath(song.id), (file) => file.append(encodeAnalysis(analysis)));
  }

  async function run(songId: string, signal: AbortSignal, onProgress: OnProgress) {
    const song = songs.get(songId);
    if (!song || signal.aborted) return 'stopped';
    songs.update(songId, { analysisState: 'analyzing' });
    try {
      await writeAnalysis(song, signal, onProgress);
      songs.update(songId, { analysisState: 'ready', isNewImport: false });
      return 'ready';
    } catch (error) {
      songs.update(songId, { analysisState: signal.aborted ? 'pending' : 'failed' });
      await removeUnfinishedFiles(files, song);
      if (signal.aborted) return 'stopped';
      await requireSpaceFor(files, song.durationMs);
      throw error;
    }
  }

  return {
    analyze(songId: string, onProgress: OnProgress = () => {}): Promise<'ready' | 'stopped'> {
      const controller = new AbortController();
      const outcome = inTurn(() => run(songId, controller.signal, onProgress));
      latestRuns.set(songId, { controller, ended: Promise.allSettled([outcome]) });
      return outcome;
    },

    /** Resolves once the song's analysis, if it has one, will write nothing more. */
    async stopAnalysis(songId: string): Promise<void> {
      const latest = latestRuns.get(songId);
      latest?.controller.abort();
      await latest?.ended;
    },
  };
}
