import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Field } from './Field';
import type { HelpTopic } from './HelpButton';
import { RoundButton } from './RoundButton';
import { colors, radius } from './theme';

interface Props {
  help: HelpTopic;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperField({
  help,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: Props) {
  const stepper = (
    <View style={styles.stepper}>
      <RoundButton
        repeats
        icon="minus"
        label={`Decrease ${help.title}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="titleMedium"
        accessibilityLabel={`${help.title}: ${format(value)}`}
        accessibilityLiveRegion="polite"
        style={styles.value}
      >
        {format(value)}
      </Text>
      <RoundButton
        repeats
        icon="plus"
        label={`Increase ${help.title}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
  return <Field help={help} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  // Wide enough for a time, so that the buttons hold still under a thumb.
  value: { minWidth: 44, textAlign: 'center' },
});
