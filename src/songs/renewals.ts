import type { AnalysisQueue } from './analysisQueue';
import { MODEL_VERSION } from '../analysis/types';
import type { Files } from '../services/files';
import type { Song } from '../show/song';
import type { Library } from '../storage/library';
import { songCacheFolder } from '../storage/paths';
import { removeStrayFiles } from '../storage/songFiles';

/** Long enough to stay out of the way of a launch, a scrub or a short pause. */
const QUIET_MS = 3000;

/** Analyzes again, unasked and one by one, the songs that an older model made. */
export function startRenewals(files: Files, { songs }: Library, queue: AnalysisQueue) {
  const failedIds = new Set<string>();
  let holds = 0;
  let renewingId: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isOutdated = (song: Song) =>
    song.analysisState === 'ready' && song.modelVersion < MODEL_VERSION && !failedIds.has(song.id);

  function planNext() {
    clearTimeout(timer);
    if (holds > 0 || renewingId) return;
    const song = songs.all().findLast(isOutdated);
    if (song) timer = setTimeout(() => void renew(song), QUIET_MS);
  }

  async function renew(song: Song) {
    renewingId = song.id;
    const { state } = await queue.analyze(song.id);
    if (state === 'failed') failedIds.add(song.id); // The next launch tries again.
    if (state !== 'stopped') {
      // Left decoded, a whole library would fill the phone.
      const cache = songCacheFolder(song.id);
      await Promise.allSettled([files.remove(cache), removeStrayFiles(files, song)]);
    }
    renewingId = undefined;
    planNext();
  }

  songs.subscribe(planNext);
  planNext();

  return {
    /** Stops renewing until the returned function is called. */
    hold(): () => void {
      holds += 1;
      clearTimeout(timer);
      if (renewingId && holds === 1) void queue.stop(renewingId);
      return () => {
        holds -= 1;
        planNext();
      };
    },
  };
}
