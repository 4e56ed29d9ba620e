import { useState } from 'react';

import { useAttempt } from './useAttempt';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { Note } from '../../ui/Note';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';

/** Room for an id with a space after every character. */
const MAX_TYPED_LENGTH = 64;

interface Props {
  /** While hidden it keeps what was typed, so that a stray tap outside loses nothing. */
  visible: boolean;
  onClose: () => void;
  onUnlocked?: (purchaseId: string) => void;
}

export function RestorePrompt({ visible, onClose, onUnlocked }: Props) {
  const { library, unlock } = useApp();
  const notify = useNotify();
  const { busy, problem, follow } = useAttempt(onUnlocked);
  const stored = useSingle(library.entitlement).purchaseId;
  const [typed, setTyped] = useState<string>();
  if (!visible) return null;

  const purchaseId = typed ?? stored ?? '';
  const ready = !busy && purchaseId.trim() !== '';

  async function restore() {
    if ((await follow(unlock.restore(purchaseId))) !== 'paid') return;
    notify('Purchase restored');
    onClose();
  }

  return (
    <Prompt
      title="Restore purchase"
      confirm={{ label: busy ? 'Checking…' : 'Unlock', disabled: !ready, onPress: restore }}
      onDismiss={onClose}
    >
      <PromptInput
        label="Purchase ID"
        placeholder="From your receipt or notes"
        initialText={purchaseId}
        onChangeText={setTyped}
        onSubmitEditing={ready ? restore : undefined}
        maxLength={MAX_TYPED_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {problem && (
        <Note icon="alert-circle-outline" tone="problem">
          {problem}
        </Note>
      )}
    </Prompt>
  );
}
