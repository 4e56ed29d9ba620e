import type { AnalysisStatus } from '../../songs/analysisQueue';

/** What an analysis is doing, and how much of it is done, from 0 to 1. */
export function describeAnalysis(status: AnalysisStatus | undefined) {
  if (status?.state === 'ready') return { label: 'Ready', done: 1 };
  if (status?.state !== 'running') return { label: 'Waiting its turn…', done: 0 };
  const { stage, fraction } = status.progress;
  return stage === 'separating'
    ? { label: 'Separating vocals…', done: fraction / 2 }
    : { label: 'Finding mouth shapes…', done: (1 + fraction) / 2 };
}
