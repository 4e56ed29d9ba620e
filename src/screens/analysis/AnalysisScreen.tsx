import { useEffect } from 'react';

import { Progress } from './Progress';
import { Sheet } from './Sheet';
import { useAnalysisRun } from './useAnalysisRun';
import { useApp } from '../../components/app/useApp';
import { useRecord, useRecords } from '../../components/app/useStored';
import { useDeleteShow } from '../../components/show/useDeleteShow';
import { ActionButton } from '../../ui/ActionButton';
import { Explanation } from '../../ui/Explanation';
import type { ScreenProps } from '../routes';

export function AnalysisScreen({ navigation, route }: ScreenProps<'Analysis'>) {
  const { songId, showId, then = 'ShowEditor' } = route.params;
  const { library, songs } = useApp();
  const song = useRecord(library.songs, songId);
  const show = useRecords(library.shows).find((each) =>
    showId ? each.id === showId : each.songId === songId,
  );
  const { run, retry } = useAnalysisRun(songId);
  const deleteShow = useDeleteShow();

  const readyShowId = run.status === 'ready' ? show?.id : undefined;
  useEffect(() => {
    if (readyShowId) navigation.replace(then, { showId: readyShowId });
  }, [navigation, then, readyShowId]);

  /** A show that the user has already worked on is kept, and its card offers the analysis again. */
  function giveUp() {
    void songs.stopAnalysis(songId);
    if (show && song?.isNewImport) deleteShow(show);
    navigation.goBack();
  }

  return (
    <Sheet>
      {run.status === 'running' && (
        <>
          <Progress title={song?.title ?? ''} progress={run.progress} />
          <ActionButton label="Cancel" onPress={giveUp} />
        </>
      )}
      {run.status === 'failed' && (
        <Explanation icon="music-note-off" title="Couldn't analyze this file" message={run.message}>
          <ActionButton emphasis="main" label="Retry" onPress={retry} />
          <ActionButton label={song?.isNewImport ? 'Delete' : 'Close'} onPress={giveUp} />
        </Explanation>
      )}
    </Sheet>
  );
}
