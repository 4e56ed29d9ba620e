import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { colors, radius } from './theme';

interface Props {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressLine({ label, progress }: Props) {
  return (
    <View>
      <ProgressBar aria-label={label} progress={progress} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.line },
});
