import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { HelpButton, type HelpTopic } from './HelpButton';
import { QuietText } from './QuietText';
import { Tappable } from './Tappable';
import { colors, radius, space } from './theme';

interface Props {
  /** Its title is the row's label. */
  help: HelpTopic;
  detail?: string;
  icon?: string;
  disabled?: boolean;
  /** For a row that unfolds. */
  expanded?: boolean;
  onPress: () => void;
}

/**
 * A line that looks like a field and can be tapped anywhere. Its button lies under the words,
 * because a screen reader can't reach a help button that is inside another button.
 */
export function ActionRow({
  help,
  detail,
  icon = 'chevron-right',
  disabled,
  expanded,
  onPress,
}: Props) {
  return (
    <View style={styles.row}>
      <Tappable
        borderless
        role="button"
        aria-label={detail ? `${help.title}, ${detail}` : help.title}
        aria-expanded={expanded}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        <View />
      </Tappable>
      <View style={[styles.row, styles.lines]}>
        <View style={[styles.row, styles.heading]}>
          <View aria-hidden style={styles.inert}>
            <Text variant="titleMedium">{help.title}</Text>
          </View>
          <HelpButton topic={help} />
        </View>
        {detail && (
          <View aria-hidden style={styles.inert}>
            <QuietText variant="bodyLarge">{detail}</QuietText>
          </View>
        )}
      </View>
      {!disabled && (
        <View aria-hidden style={[styles.inert, styles.icon]}>
          <Icon source={icon} size={24} color={colors.mist} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -space.s,
    right: -space.s,
    borderRadius: radius.small,
  },
  // A detail that doesn't fit beside the label goes under it.
  lines: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', pointerEvents: 'box-none' },
  heading: { flexShrink: 1, pointerEvents: 'box-none' },
  inert: { flexShrink: 1, pointerEvents: 'none' },
  icon: { marginLeft: space.s },
});
