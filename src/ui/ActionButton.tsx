import { StyleSheet, View } from 'react-native';
import { Button } from 'react-native-paper';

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
  onPress: () => void;
}

export function ActionButton({ label, emphasis = 'filled', help, ...button }: Props) {
  return (
    <View style={[styles.row, help && styles.withHelp]}>
      <Button
        {...button}
        mode={MODES[emphasis]}
        accessibilityLabel={label}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.button}
        contentStyle={styles.content}
      >
        {label}
      </Button>
      {help && <HelpButton topic={help} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The help icon is much smaller than its button, whose padding may hang into the margin.
  withHelp: { marginRight: -space.m },
  button: { flexGrow: 1, flexShrink: 1, borderRadius: radius.round },
  content: { minHeight: TOUCH_SIZE },
});
