import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ignoringDoubleTaps } from './doubleTaps';
import { Field } from './Field';
import type { HelpTopic } from './HelpButton';
import { TOUCH_SIZE } from './theme';

interface Props {
  help: HelpTopic;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ help, value, onChange }: Props) {
  const control = (
    <View style={styles.target}>
      {/* A switch is smaller than a thumb, so a near miss counts too. */}
      <Pressable
        aria-hidden
        focusable={false}
        onPress={ignoringDoubleTaps(() => onChange(!value))}
        style={StyleSheet.absoluteFill}
      />
      <Switch accessibilityLabel={help.title} value={value} onValueChange={onChange} />
    </View>
  );
  return <Field help={help} trailing={control} />;
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
