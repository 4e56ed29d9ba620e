import { useState } from 'react';
import { TextInput } from 'react-native-paper';

/** Room for an id with a space after every character. */
const MAX_TYPED_LENGTH = 64;

interface Props {
  initialText: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

/** It holds its own text: props reach a dialog a render late, which would drop keystrokes. */
export function PurchaseIdInput({ initialText, onChange, onSubmit }: Props) {
  const [text, setText] = useState(initialText);
  return (
    <TextInput
      label="Purchase ID"
      aria-label="Purchase ID"
      placeholder="From your receipt or notes"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChange(typed);
      }}
      onSubmitEditing={onSubmit}
      maxLength={MAX_TYPED_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      autoFocus
    />
  );
}
