import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

import { ignoringDoubleTaps } from './doubleTaps';
import { HelpButton, type HelpTopic } from './HelpButton';
import { MAX_LABEL_SCALE, radius, space, TOUCH_SIZE } from './theme';

const MODES = { main: 'contained', filled: 'contained-tonal', plain: 'text' } as const;

interface Props {
  label: string;
  icon?: string;
  /** A screen has one `main` action. */
  emphasis?: keyof typeof MODES;
  help?: HelpTopic;
  loading?: boolean;
  disabled?: boolean;
  /** Takes quick taps one after another. */
  repeats?: boolean;
  onPress: () => void;
}

export function ActionButton({
  label,
  emphasis = 'filled',
  help,
  repeats,
  onPress,
  ...button
}: Props) {
  return (
    <View style={[styles.column, help && styles.withHelp]}>
      <Button
        {...button}
        onPress={ignoringDoubleTaps(onPress, { repeats })}
        mode={MODES[emphasis]}
        accessibilityLabel={label}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.button}
        contentStyle={styles.content}
      >
        {label}
      </Button>
      {help && (
        <View style={styles.help}>
          <HelpButton topic={help} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button stretches across it. One that grew along a row would crowd out its neighbors on a phone.
  column: { justifyContent: 'center' },
  // The help icon is much smaller than its button, whose padding may hang into the margin.
  withHelp: { marginRight: -space.m, paddingRight: TOUCH_SIZE },
  help: { position: 'absolute', right: 0 },
  button: { borderRadius: radius.round },
  content: { minHeight: TOUCH_SIZE },
});
