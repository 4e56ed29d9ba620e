import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CannotOpenShow } from './CannotOpenShow';
import { useOpenShow, useStagedShow } from './useStagedShow';
import type { StagedShow } from '../../playback/showOnStage';
import { Screen } from '../../ui/Screen';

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
  useOpenShow(showId, whole ? 'whole' : 'trimmed');
  const staged = useStagedShow(showId, (all) => all);

  if (staged === 'failed') return <CannotOpenShow title={title} />;
  if (staged !== 'loading') return children(staged);
  return (
    <Screen title={title}>
      <ActivityIndicator accessibilityLabel="Opening the show" style={styles.fill} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
