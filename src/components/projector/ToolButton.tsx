import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { Tappable } from '../../ui/Tappable';
import { colors, MAX_LABEL_SCALE, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  icon: string;
  label: string;
  /** Given only when the button is one of a set of choices. */
  chosen?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  onPress: () => void;
}

export function ToolButton({ icon, label, chosen, disabled, ...press }: Props) {
  const color = chosen ? colors.lantern : colors.moon;
  return (
    <Tappable
      borderless
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={chosen}
      disabled={disabled}
      {...press}
      style={[styles.button, chosen && styles.chosen, disabled && styles.disabled]}
    >
      <View style={styles.content}>
        <Icon source={icon} size={22} color={color} />
        <Text variant="labelSmall" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={{ color }}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.large },
  chosen: { backgroundColor: colors.lanternShade },
  disabled: { opacity: 0.4 },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE + space.s,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.s,
  },
});
