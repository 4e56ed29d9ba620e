import { useState } from 'react';

import { MAX_NAME_LENGTH, type Show } from '../../show/show';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';
import { useApp } from '../app/useApp';

export function RenamePrompt({ show, onDismiss }: { show: Show; onDismiss: () => void }) {
  const { shows } = useApp();
  const [name, setName] = useState(show.name);
  const isBlank = name.trim() === '';

  function save() {
    if (isBlank) return;
    shows.rename(show, name);
    onDismiss();
  }

  return (
    <Prompt
      title="Rename show"
      confirm={{ label: 'Save', disabled: isBlank, onPress: save }}
      onDismiss={onDismiss}
    >
      <PromptInput
        label="Show name"
        placeholder="A show needs a name"
        error={isBlank}
        initialText={show.name}
        onChangeText={setName}
        onSubmitEditing={save}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
      />
    </Prompt>
  );
}
