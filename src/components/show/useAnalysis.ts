import { useEffect, useState } from 'react';

import type { Analysis } from '../../analysis/types';
import { useApp } from '../app/useApp';

type AnalysisLoad =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; analysis: Analysis };

const LOADING: AnalysisLoad = { status: 'loading' };

/** Reads a song's stored analysis. If that fails, its card in the Library offers a new one. */
export function useAnalysis(songId: string): AnalysisLoad {
  const { songs } = useApp();
  const [result, setResult] = useState<{ songId: string; load: AnalysisLoad }>();

  useEffect(() => {
    let current = true;
    const finish = (load: AnalysisLoad) => current && setResult({ songId, load });
    songs.analysisOf(songId).then(
      (analysis) => finish({ status: 'ready', analysis }),
      () => finish({ status: 'failed' }),
    );
    return () => {
      current = false;
    };
  }, [songs, songId]);

  return result?.songId === songId ? result.load : LOADING;
}
