import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Field } from './Field';
import type { HelpTopic } from './HelpButton';
import { colors, TOUCH_SIZE } from './theme';

interface Props {
  help: HelpTopic;
  value: number;
  min: number;
  max: number;
  step: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
}

export function SliderField({ help, value, min, max, step, format, onChange }: Props) {
  const reading = (
    <Text variant="bodyLarge" style={styles.reading}>
      {format(value)}
    </Text>
  );
  return (
    <Field help={help} trailing={reading}>
      <Slider
        accessibilityLabel={help.title}
        aria-valuetext={format(value)}
        // The slider takes a value of 0 as none, so its range has to start there.
        value={value - min}
        maximumValue={max - min}
        step={step}
        onValueChange={(aboveMin) => onChange(min + aboveMin)}
        minimumTrackTintColor={colors.lantern}
        maximumTrackTintColor={colors.edge}
        thumbTintColor={colors.lantern}
        style={styles.slider}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  reading: { color: colors.mist, fontVariant: ['tabular-nums'] },
  slider: { height: TOUCH_SIZE },
});
