import { StyleSheet, View } from 'react-native';

import { colors, radius } from './theme';

interface Props {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** Paper's bar starts its easing over at every update, so it trails the figure beside it. */
export function ProgressLine({ label, progress }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${100 * progress}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  fill: { flex: 1, backgroundColor: colors.lantern },
});
