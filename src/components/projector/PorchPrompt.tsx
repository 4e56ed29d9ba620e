import { useState } from 'react';

import { ActionButton } from '../../ui/ActionButton';
import { Prompt } from '../../ui/Prompt';

interface Props {
  onUse: () => void;
  onForget: () => void;
  onDismiss: () => void;
}

export function PorchPrompt({ onUse, onForget, onDismiss }: Props) {
  const [forgetting, setForgetting] = useState(false);
  return forgetting ? (
    <Prompt
      title="Forget the porch layout?"
      message="Every show that follows it goes back to its plain line-up."
      confirm={{ label: 'Forget', destructive: true, onPress: onForget }}
      onDismiss={onDismiss}
    />
  ) : (
    <Prompt title="Porch layout" onDismiss={onDismiss}>
      <ActionButton
        icon="home-outline"
        label="Put the faces there"
        emphasis="main"
        onPress={onUse}
      />
      <ActionButton
        icon="trash-can-outline"
        label="Forget it"
        emphasis="plain"
        onPress={() => setForgetting(true)}
      />
    </Prompt>
  );
}
