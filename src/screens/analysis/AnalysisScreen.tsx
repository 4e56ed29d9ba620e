import { useEffect } from 'react';

import { Progress } from './Progress';
import { Sheet } from './Sheet';
import { useApp } from '../../components/app/useApp';
import { useRecord } from '../../components/app/useStored';
import { useAnalysisStatus } from '../../components/show/useAnalysisStatus';
import { useDeleteShow } from '../../components/show/useDeleteShow';
import type { Show } from '../../show/show';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Explanation } from '../../ui/Explanation';
import type { ScreenProps } from '../routes';

/** Watches a show's analysis, which goes on if the sheet is left. */
export function AnalysisScreen(props: ScreenProps<'Analysis'>) {
  const show = useRecord(useApp().library.shows, props.route.params.showId);
  return <Sheet>{show && <ShowAnalysis {...props} show={show} />}</Sheet>;
}

function ShowAnalysis({ navigation, route, show }: ScreenProps<'Analysis'> & { show: Show }) {
  const { showId, isNew = false, then = 'ShowEditor' } = route.params;
  const { library, analyses } = useApp();
  const song = useRecord(library.songs, show.songId);
  const status = useAnalysisStatus(show.songId);
  const deleteShow = useDeleteShow();

  const isReady = song?.analysisState === 'ready';
  useEffect(() => {
    if (isReady) navigation.replace(then, { showId });
  }, [isReady, navigation, showId, then]);

  function giveUp() {
    if (isNew) deleteShow(show);
    else void analyses.stop(show.songId);
    navigation.goBack();
  }

  if (status?.state === 'failed') {
    return (
      <Explanation
        icon="music-note-off"
        title="Couldn't analyze this file"
        message={status.message}
      >
        <ActionButton
          emphasis="main"
          label="Retry"
          onPress={() => void analyses.analyze(show.songId)}
        />
        <ActionButton label={isNew ? 'Delete' : 'Close'} onPress={giveUp} />
      </Explanation>
    );
  }
  return (
    <>
      <Progress title={song?.title ?? ''} status={status} />
      <ButtonRow>
        <ActionButton label="Cancel" onPress={giveUp} />
        <ActionButton label="Hide" onPress={() => navigation.goBack()} />
      </ButtonRow>
    </>
  );
}
