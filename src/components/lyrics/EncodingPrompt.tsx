import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ENCODINGS, type NotUnicodeError, sampleText } from '../../lyrics/decodeText';
import { Prompt } from '../../ui/Prompt';
import { QuietText } from '../../ui/QuietText';
import { Tappable } from '../../ui/Tappable';
import { colors, radius, space, TOUCH_SIZE } from '../../ui/theme';

interface Props {
  error: NotUnicodeError;
  onChoose: (encoding: string) => void;
  onDismiss: () => void;
}

/** Few people know their file's encoding, so each choice shows the words as it would read them. */
export function EncodingPrompt({ error, onChoose, onDismiss }: Props) {
  return (
    <Prompt title="Which looks right?" message={error.message} onDismiss={onDismiss}>
      {ENCODINGS.map(({ label, name }) => {
        const sample = sampleText(error.bytes, label);
        return (
          <Tappable
            key={label}
            borderless
            role="button"
            aria-label={name}
            accessibilityHint={sample}
            onPress={() => onChoose(label)}
            style={styles.choice}
          >
            <View>
              <Text variant="bodyLarge" numberOfLines={1}>
                {sample}
              </Text>
              <QuietText variant="bodySmall">
                {name} · {label}
              </QuietText>
            </View>
          </Tappable>
        );
      })}
    </Prompt>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
});
