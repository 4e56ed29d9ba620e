import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatSeconds } from './formatSeconds';
import { LYRICS_HELP } from './help';
import { Field } from '../../ui/Field';
import { RoundButton } from '../../ui/RoundButton';
import { colors, radius } from '../../ui/theme';

/** Whole seconds make up for another intro, and tenths for a late finger on the timing key. */
const LEAP_MS = 1000;
const NUDGE_MS = 100;

function describeShift(shiftMs: number): string {
  if (shiftMs === 0) return 'As written';
  return `${formatSeconds(Math.abs(shiftMs))} ${shiftMs < 0 ? 'earlier' : 'later'}`;
}

interface Props {
  shiftMs: number;
  onChange: (shiftMs: number) => void;
}

export function TimingField({ shiftMs, onChange }: Props) {
  const step = (icon: string, byMs: number) => (
    <RoundButton
      repeats
      icon={icon}
      label={`Move lyrics ${describeShift(byMs)}`}
      onPress={() => onChange(shiftMs + byMs)}
    />
  );

  return (
    <Field help={LYRICS_HELP.timing}>
      <View style={styles.steps}>
        {step('chevron-double-left', -LEAP_MS)}
        {step('chevron-left', -NUDGE_MS)}
        <Text variant="labelLarge" accessibilityLiveRegion="polite" style={styles.shift}>
          {describeShift(shiftMs)}
        </Text>
        {step('chevron-right', NUDGE_MS)}
        {step('chevron-double-right', LEAP_MS)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  shift: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
