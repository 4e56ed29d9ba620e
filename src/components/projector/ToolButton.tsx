import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { Tappable } from '../../ui/Tappable';
import { colors, MAX_LABEL_SCALE, radius, TOUCH_SIZE } from '../../ui/theme';

export const BUTTON = { width: 54, height: TOUCH_SIZE };

export interface ProjectorAction {
  icon: string;
  /** Ten letters at most. */
  label: string;
  /** What a screen reader says, if not the label. */
  spoken?: string;
  main?: boolean;
  disabled?: boolean;
  /** Takes quick taps one after another. */
  repeats?: boolean;
  onPress: () => void;
}

export function ToolButton({ icon, label, spoken, main, disabled, ...press }: ProjectorAction) {
  const color = main ? colors.dimLantern : colors.dim;
  return (
    <Tappable
      borderless
      role="button"
      aria-label={spoken ?? label}
      disabled={disabled}
      {...press}
      style={styles.button}
    >
      <View style={[styles.content, disabled && styles.disabled]}>
        <Icon source={icon} size={22} color={color} />
        <Text
          variant="labelSmall"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.small, backgroundColor: colors.stage },
  content: { ...BUTTON, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  label: { letterSpacing: 0 },
});
