import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { adjustable } from './adjustable';
import { Field } from './Field';
import type { HelpTopic } from './HelpButton';
import { QuietText } from './QuietText';
import { colors, TOUCH_SIZE } from './theme';
import { clamp } from '../lib/curves';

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
  const stepTo = (next: number) => onChange(clamp(next, min, max));
  const reading = (
    <QuietText variant="bodyLarge" style={styles.reading}>
      {format(value)}
    </QuietText>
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
  reading: { fontVariant: ['tabular-nums'] },
  slider: { height: TOUCH_SIZE },
});
