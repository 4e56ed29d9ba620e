import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatSeconds } from './formatSeconds';
import { RoundButton } from '../../ui/RoundButton';
import { colors, MAX_LABEL_SCALE, radius } from '../../ui/theme';

/** Whole seconds make up for another intro, and tenths for a late finger on the timing key. */
const LEAP_MS = 1000;
const NUDGE_MS = 100;

export function describeShift(shiftMs: number): string {
  if (shiftMs === 0) return 'As timed';
  return `${formatSeconds(Math.abs(shiftMs))} ${shiftMs < 0 ? 'earlier' : 'later'}`;
}

interface Props {
  /** What a screen reader says is moved: "line 3". */
  name: string;
  value: string;
  onMove: (byMs: number) => void;
}

/** Moves one line or all of them. */
export function TimeStepper({ name, value, onMove }: Props) {
  const step = (icon: string, byMs: number) => (
    <RoundButton
      repeats
      icon={icon}
      label={`Move ${name} ${describeShift(byMs)}`}
      onPress={() => onMove(byMs)}
    />
  );

  return (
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
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  value: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
