import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatSeconds } from './formatSeconds';
import { HelpButton, type HelpTopic } from '../../ui/HelpButton';
import { RoundButton } from '../../ui/RoundButton';
import { colors, MAX_LABEL_SCALE, radius, space } from '../../ui/theme';

/** Whole seconds make up for another intro, and tenths for a late finger on the timing key. */
const LEAP_MS = 1000;
const NUDGE_MS = 100;

export function describeShift(shiftMs: number): string {
  if (shiftMs === 0) return 'As timed';
  return `${formatSeconds(Math.abs(shiftMs))} ${shiftMs < 0 ? 'earlier' : 'later'}`;
}

interface Props {
  /** What is moved: "Line 3". */
  title: string;
  help: HelpTopic;
  value: string;
  onMove: (byMs: number) => void;
  onClose: () => void;
  /** Buttons beside the title. */
  children?: ReactNode;
}

/** Moves one line or all of them. It is low enough to sit under the lines and leave them in view. */
export function TimingPanel({ title, help, value, onMove, onClose, children }: Props) {
  const step = (icon: string, byMs: number) => (
    <RoundButton
      repeats
      icon={icon}
      label={`Move ${title.toLowerCase()} ${describeShift(byMs)}`}
      onPress={() => onMove(byMs)}
    />
  );

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text variant="titleMedium" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {title}
        </Text>
        <HelpButton topic={help} />
        <View style={styles.buttons}>
          {children}
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
      <View style={styles.steps}>
        {step('chevron-double-left', -LEAP_MS)}
        {step('chevron-left', -NUDGE_MS)}
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          accessibilityLiveRegion="polite"
          style={styles.value}
        >
          {value}
        </Text>
        {step('chevron-right', NUDGE_MS)}
        {step('chevron-double-right', LEAP_MS)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -space.s },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -space.m },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  value: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
