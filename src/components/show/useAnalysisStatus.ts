import { useSyncExternalStore } from 'react';

import type { AnalysisStatus } from '../../songs/analysisQueue';
import { useApp } from '../app/useApp';

export function useAnalysisStatus(songId: string): AnalysisStatus | undefined {
  const { analyses } = useApp();
  return useSyncExternalStore(analyses.subscribe, () => analyses.statusOf(songId));
}
