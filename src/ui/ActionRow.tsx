import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { HelpButton, type HelpTopic } from './HelpButton';
import { Tappable } from './Tappable';
import { colors, radius, space } from './theme';

interface Props {
  /** Its title is the row's label. */
  help: HelpTopic;
  detail?: string;
  icon?: string;
  disabled?: boolean;
  onPress: () => void;
}

/**
 * A line that looks like a field and can be tapped anywhere. Its button lies under the words,
 * because a screen reader can't reach a help button that is inside another button.
 */
export function ActionRow({ help, detail, icon = 'chevron-right', disabled, onPress }: Props) {
  return (
    <View style={styles.row}>
      <Tappable
        borderless
        role="button"
        aria-label={detail ? `${help.title}, ${detail}` : help.title}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        <View />
      </Tappable>
      <View aria-hidden style={styles.words}>
        <Text variant="titleMedium">{help.title}</Text>
      </View>
      <HelpButton topic={help} />
      <View aria-hidden style={[styles.row, styles.words, styles.trailing]}>
        <Text variant="bodyLarge" style={styles.detail}>
          {detail}
        </Text>
        {!disabled && <Icon source={icon} size={24} color={colors.mist} />}
      </View>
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
  words: { flexShrink: 1, pointerEvents: 'none' },
  trailing: { flexGrow: 1, justifyContent: 'flex-end', gap: space.s },
  detail: { flexShrink: 1, textAlign: 'right', color: colors.mist },
});
