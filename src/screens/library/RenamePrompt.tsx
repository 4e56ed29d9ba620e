import { useState } from 'react';
import { TextInput } from 'react-native-paper';

import { MAX_NAME_LENGTH, type Show } from '../../library/records/show';
import { Prompt } from '../../ui/Prompt';
import { useApp } from '../shared/useApp';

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
      <TextInput
        label={isBlank ? 'A show needs a name' : 'Show name'}
        aria-label="Show name"
        error={isBlank}
        // A controlled value would cross the dialog's portal a render late, and drop keystrokes.
        defaultValue={show.name}
        onChangeText={setName}
        onSubmitEditing={save}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Prompt>
  );
}
