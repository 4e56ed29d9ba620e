import type { Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';

import { UNLOCK_HELP } from './help';
import { Field } from '../../ui/Field';
import { colors, TOUCH_SIZE } from '../../ui/theme';

export const EMAIL_KEYBOARD = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const;

interface Props {
  ref: Ref<NativeTextInput>;
  value: string;
  isWrong: boolean;
  onChange: (value: string) => void;
}

export function EmailField({ ref, value, isWrong, onChange }: Props) {
  return (
    <Field help={UNLOCK_HELP.email}>
      {/* Above the field, where the keyboard can't cover it. */}
      {isWrong && (
        <HelperText type="error" padding="none" role="alert">
          Check this address, or leave it empty.
        </HelperText>
      )}
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={UNLOCK_HELP.email.title}
        placeholder="Optional"
        value={value}
        error={isWrong}
        onChangeText={onChange}
        {...EMAIL_KEYBOARD}
        returnKeyType="done"
        style={styles.input}
        outlineStyle={styles.outline}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { height: TOUCH_SIZE, backgroundColor: colors.card },
  outline: { borderRadius: TOUCH_SIZE / 2 },
});
