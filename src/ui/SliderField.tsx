import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { adjustable } from './adjustable';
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
  const stepTo = (next: number) => onChange(Math.min(max, Math.max(min, next)));
  const reading = (
    <Text variant="bodyLarge" style={styles.reading}>
      {format(value)}
    </Text>
  );
  return (
    <Field help={help} trailing={reading}>
      {/* A screen reader uses this view, since a phone's slider can't be given words for its value. */}
      <View {...adjustable({ label: help.title, value, step, format, onChange: stepTo })}>
        <Slider
          testID="slider"
          importantForAccessibility="no"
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
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  reading: { color: colors.mist, fontVariant: ['tabular-nums'] },
  slider: { height: TOUCH_SIZE },
});
