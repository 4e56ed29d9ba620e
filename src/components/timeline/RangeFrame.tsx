import { StyleSheet, View } from 'react-native';

import { type Edge, RANGE_STEP_MS } from './range';
import { formatTime } from '../../lib/formatTime';
import type { Span } from '../../lib/spans';
import { adjustable } from '../../ui/adjustable';
import { colors, radius } from '../../ui/theme';

const HANDLE_WIDTH = 10;

interface Props {
  range: Span;
  durationMs: number;
  onMoveEdge: (edge: Edge, toMs: number) => void;
}

/** Frames the chosen part of the timeline and dims the rest. The timeline handles the dragging. */
export function RangeFrame({ range, durationMs, onMoveEdge }: Props) {
  const handle = (edge: Edge, label: string) => (
    <View
      {...adjustable({
        label,
        value: range[edge],
        step: RANGE_STEP_MS,
        format: formatTime,
        onChange: (tMs) => onMoveEdge(edge, tMs),
      })}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </View>
  );

  return (
    <View style={styles.frame}>
      <View style={[styles.outside, { flex: range.startMs }]} />
      {handle('startMs', 'Start handle')}
      <View style={[styles.inside, { flex: range.endMs - range.startMs }]} />
      {handle('endMs', 'End handle')}
      <View style={[styles.outside, { flex: Math.max(0, durationMs - range.endMs) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'box-none' },
  outside: { backgroundColor: colors.night, opacity: 0.65, pointerEvents: 'none' },
  inside: {
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.lantern,
    pointerEvents: 'none',
  },
  handle: {
    zIndex: 1,
    width: HANDLE_WIDTH,
    marginHorizontal: -HANDLE_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.lantern,
  },
  grip: { width: 2, height: 14, borderRadius: radius.round, backgroundColor: colors.onLantern },
});
