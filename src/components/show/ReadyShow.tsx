import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAnalysis } from './useAnalysis';
import type { Analysis } from '../../analysis/types';
import type { Show } from '../../show/show';
import { Explanation } from '../../ui/Explanation';
import { Screen } from '../../ui/Screen';
import { useApp } from '../app/useApp';
import { useRecord } from '../app/useStored';

interface Props {
  showId: string;
  /** Of the screen that is shown until then. */
  title: string;
  children: (show: Show, analysis: Analysis) => ReactNode;
}

/** Renders a show's screen once its analysis has been read. */
export function ReadyShow({ showId, ...screen }: Props) {
  const show = useRecord(useApp().library.shows, showId);
  return show && <AnalyzedShow show={show} {...screen} />;
}

function AnalyzedShow({ show, title, children }: Omit<Props, 'showId'> & { show: Show }) {
  const load = useAnalysis(show.songId);
  if (load.status === 'ready') return children(show, load.analysis);
  return (
    <Screen title={title}>
      {load.status === 'loading' ? (
        <ActivityIndicator accessibilityLabel="Opening the show" style={styles.fill} />
      ) : (
        <Explanation
          icon="alert-circle-outline"
          title="Couldn't open this show"
          message="Go back to the Library, where its card offers to analyze the song again."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
