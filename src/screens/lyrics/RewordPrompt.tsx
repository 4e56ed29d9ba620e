import { useState } from 'react';

import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';

const MAX_LINE_LENGTH = 300;

interface Props {
  words: string;
  onSave: (words: string) => void;
  onDismiss: () => void;
}

export function RewordPrompt({ words, onSave, onDismiss }: Props) {
  const [text, setText] = useState(words);
  const isBlank = text.trim() === '';

  function save() {
    onSave(text);
    onDismiss();
  }

  return (
    <Prompt
      title="Edit this line"
      confirm={{ label: isBlank ? 'Remove line' : 'Save', destructive: isBlank, onPress: save }}
      onDismiss={onDismiss}
    >
      <PromptInput
        label="Words"
        initialText={text}
        maxLength={MAX_LINE_LENGTH}
        multiline
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Prompt>
  );
}
