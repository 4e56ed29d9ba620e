import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { StagedShow } from '../../playback/showOnStage';
import { Explanation } from '../../ui/Explanation';
import { Screen } from '../../ui/Screen';
import { useApp } from '../app/useApp';

interface Props {
  showId: string;
  /** Of the screen that is shown until then. */
  title: string;
  /** Ignores the show's start and end. */
  whole?: boolean;
  children: (staged: StagedShow) => ReactNode;
}

/** Puts a show on, and renders its screen once its analysis has been read. */
export function ReadyShow({ showId, title, whole, children }: Props) {
  const { onStage, openShow } = useApp().performance;
  const material = whole ? 'whole' : 'trimmed';
  useFocusEffect(useCallback(() => openShow(showId, material), [material, openShow, showId]));
  const staged = useSyncExternalStore(onStage.subscribe, () =>
    onStage.showId() === showId ? onStage.get() : 'loading',
  );

  if (typeof staged === 'object') return children(staged);
  return (
    <Screen title={title}>
      {staged === 'loading' ? (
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
