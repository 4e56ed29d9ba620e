import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { colors, MAX_LABEL_SCALE, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  text: string;
  /** What a screen reader says. */
  label: string;
  color?: string;
  onPress: () => void;
}

/** A button narrow enough to share a row with others. */
export function RowAction({ text, label, color = colors.mist, onPress }: Props) {
  return (
    <Button
      compact
      accessibilityLabel={label}
      textColor={color}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      contentStyle={styles.action}
      onPress={ignoringDoubleTaps(onPress)}
    >
      {text}
    </Button>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
