import { createAnalysisQueue } from './analysisQueue';
import { startRenewals } from './renewals';
import type { SongReader } from './songReader';
import type { Services } from '../services';
import type { Library } from '../storage/library';

export type Analyses = ReturnType<typeof startAnalyses>;

/** The analysis queue, in which what the user asks for comes before any renewal. */
export function startAnalyses(
  services: Pick<Services, 'files' | 'models' | 'system'>,
  library: Library,
  reader: SongReader,
) {
  const queue = createAnalysisQueue(services, library, reader);
  const renewals = startRenewals(services.files, library, queue);
  return {
    ...queue,
    holdRenewals: renewals.hold,
    analyze(songId: string) {
      const letRenew = renewals.hold();
      // A locked phone would suspend the app, and the analysis with it.
      const letSleep = services.system.keepAwake();
      return queue.analyze(songId).finally(letRenew).finally(letSleep);
    },
  };
}
