import { useState } from 'react';

import { EMAIL_KEYBOARD } from './EmailField';
import { Problem } from './Problem';
import { useAttempt } from './useAttempt';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';
import type { Outcome } from '../../unlock/checkout';
import { receiptAddress } from '../../unlock/protocol';

interface Props {
  /** While hidden it keeps what was typed, so that a stray tap outside loses nothing. */
  visible: boolean;
  title: string;
  confirmLabel: string;
  initialText?: string;
  mayBeEmpty?: boolean;
  send: (address: string) => Promise<Outcome>;
  onClose: () => void;
}

export function AddressPrompt({
  visible,
  title,
  confirmLabel,
  initialText = '',
  mayBeEmpty = false,
  send,
  onClose,
}: Props) {
  const { busy, problem, follow } = useAttempt();
  const [typed, setTyped] = useState<string>();
  const [isWrong, setIsWrong] = useState(false);
  if (!visible) return null;

  const address = (typed ?? initialText).trim();

  function submit() {
    const isValid = address ? receiptAddress.safeParse(address).success : mayBeEmpty;
    setIsWrong(!isValid);
    if (isValid) void follow(send(address));
  }

  return (
    <Prompt
      title={title}
      confirm={{ label: confirmLabel, disabled: busy, onPress: submit }}
      onDismiss={onClose}
    >
      <PromptInput
        label="Receipt's email address"
        initialText={address}
        error={isWrong}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        {...EMAIL_KEYBOARD}
      />
      <Problem message={isWrong ? 'Check this address.' : problem} />
    </Prompt>
  );
}
