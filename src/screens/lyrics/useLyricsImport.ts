import { useEffect, useState } from 'react';

import { useApp } from '../../components/app/useApp';
import { importLyrics } from '../../lyrics/importLyrics';
import { LyricsError } from '../../lyrics/LyricsError';
import { type LyricsSource, readTimedLyrics } from '../../lyrics/lyricsFile';
import type { StagedShow } from '../../playback/showOnStage';
import type { Lyrics } from '../../show/direction';

export type ImportStatus =
  | { state: 'analyzing' }
  | { state: 'timing'; fraction: number }
  | { state: 'failed'; error: unknown; source: LyricsSource };

/** Turns a file or pasted words into timed lyrics for a show's song. Leaving the screen cancels it. */
export function useLyricsImport({ show, analysis }: StagedShow, onDone: (lyrics: Lyrics) => void) {
  const { analyses, songs, services, performance } = useApp();
  const [status, setStatus] = useState<ImportStatus | null>(null);
  const [running, setRunning] = useState<AbortController>();
  useEffect(() => () => running?.abort(), [running]);

  /** An analysis by the first model has no phones to listen for the words in. */
  async function analyzeAgain() {
    setStatus({ state: 'analyzing' });
    const outcome = await analyses.analyze(show.songId);
    if (outcome.state === 'ready') return songs.analysisOf(show.songId);
    throw new LyricsError(
      outcome.state === 'failed' ? outcome.message : 'The analysis was stopped.',
    );
  }

  async function run(source: LyricsSource, signal: AbortSignal) {
    const onProgress = (fraction: number) => setStatus({ state: 'timing', fraction });
    onProgress(0);
    const needsPhones = analysis.phones.length === 0 && !readTimedLyrics(source);
    return importLyrics(source, {
      assets: services.assets,
      analysis: needsPhones ? await analyzeAgain() : analysis,
      signal,
      onProgress,
    });
  }

  function start(source: LyricsSource) {
    const controller = new AbortController();
    setRunning(controller);
    performance.pause();
    run(source, controller.signal).then(
      (lyrics) => {
        setStatus(null);
        onDone(lyrics);
      },
      (error: unknown) => {
        if (!controller.signal.aborted) setStatus({ state: 'failed', error, source });
      },
    );
  }

  function dismiss() {
    running?.abort();
    setStatus(null);
  }

  return { start, status, dismiss };
}
