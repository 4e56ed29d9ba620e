import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, radius } from './theme';

interface Props extends Omit<TextInputProps, 'value' | 'defaultValue'> {
  label: string;
  initialText: string;
  onChangeText: (text: string) => void;
}

/** It holds its own text: props reach a dialog a render late, which would drop keystrokes. */
export function PromptInput({ initialText, onChangeText, ...input }: Props) {
  const [text, setText] = useState(initialText);
  return (
    <TextInput
      autoFocus
      {...input}
      aria-label={input.label}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChangeText(typed);
      }}
      returnKeyType="done"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
    backgroundColor: colors.card,
  },
});
