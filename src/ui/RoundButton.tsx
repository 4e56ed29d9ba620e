import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { ignoringDoubleTaps } from './doubleTaps';
import { colors, radius, TOUCH_SIZE } from './theme';

const LOOKS = {
  main: { iconColor: colors.onLantern, containerColor: colors.lantern, size: 28 },
  filled: { iconColor: colors.moon, containerColor: colors.raised, size: 24 },
  plain: { iconColor: colors.moon, size: 24 },
  quiet: { iconColor: colors.edge, size: 20 },
};

interface Props {
  icon: string;
  /** What a screen reader says. */
  label: string;
  emphasis?: keyof typeof LOOKS;
  disabled?: boolean;
  /** Takes quick taps one after another. */
  repeats?: boolean;
  onPress: () => void;
}

export function RoundButton({ label, emphasis = 'plain', repeats, onPress, ...button }: Props) {
  return (
    <IconButton
      {...button}
      {...LOOKS[emphasis]}
      accessibilityLabel={label}
      onPress={ignoringDoubleTaps(onPress, { repeats })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.round, margin: 0 },
});
