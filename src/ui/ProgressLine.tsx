import { StyleSheet, View } from 'react-native';

import { QuietText } from './QuietText';
import { colors, radius, space } from './theme';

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

/** With a few words and the percentage under it. */
export function CaptionedProgress({ caption, ...line }: Props & { caption: string }) {
  return (
    <View style={styles.captioned}>
      <ProgressLine {...line} />
      <View style={styles.row}>
        <QuietText variant="bodyMedium" numberOfLines={1} style={styles.caption}>
          {caption}
        </QuietText>
        <QuietText variant="bodyMedium" style={styles.percent}>
          {Math.round(100 * line.progress)}%
        </QuietText>
      </View>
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
  captioned: { gap: space.s },
  row: { flexDirection: 'row', gap: space.m },
  caption: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
