import { useEffect, useState } from 'react';

import type { AnalysisProgress } from '../../analysis/analyzeSong';
import { useApp } from '../../components/app/useApp';
import { describeImportError } from '../../songs/songErrors';

type Run =
  | { status: 'running'; progress: AnalysisProgress }
  | { status: 'failed'; message: string }
  | { status: 'ready' };

const STARTING: Run = { status: 'running', progress: { stage: 'separating', fraction: 0 } };

/** Analyzes a song for as long as the calling screen is open. */
export function useAnalysisRun(songId: string) {
  const { services, songs } = useApp();
  const [run, setRun] = useState(STARTING);
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    // A locked phone would suspend the app, and the analysis with it.
    const allowSleep = services.system.keepAwake();
    songs
      .analyze(songId, (progress) => setRun({ status: 'running', progress }))
      .then((outcome) => outcome === 'ready' && setRun({ status: 'ready' }))
      .catch((error: unknown) => {
        console.warn('The analysis failed:', error);
        setRun({ status: 'failed', message: describeImportError(error) });
      })
      .finally(allowSleep);
    return () => void songs.stopAnalysis(songId);
  }, [services, songs, songId, attempt]);

  function retry() {
    setRun(STARTING);
    setAttempt(attempt + 1);
  }

  return { run, retry };
}
