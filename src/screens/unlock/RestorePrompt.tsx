import { useState } from 'react';

import { AddressPrompt } from './AddressPrompt';
import { Problem } from './Problem';
import { useAttempt } from './useAttempt';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Prompt } from '../../ui/Prompt';
import { PromptInput } from '../../ui/PromptInput';

const MAILED =
  'If a purchase has that address, its ID is on its way. It is sent once an hour at most.';

interface Props {
  /** While hidden it keeps what was typed, so that a stray tap outside loses nothing. */
  visible: boolean;
  onClose: () => void;
}

export function RestorePrompt({ visible, onClose }: Props) {
  const { library, unlock } = useApp();
  const notify = useNotify();
  const { busy, problem, follow } = useAttempt();
  const stored = useSingle(library.entitlement).purchaseId;
  const [typed, setTyped] = useState<string>();
  const [step, setStep] = useState<'id' | 'address' | 'mailed'>('id');

  const text = typed ?? stored ?? '';
  const ready = !busy && text.trim() !== '';

  async function restore() {
    setStep('id');
    if ((await follow(unlock.restore(text))) !== 'paid') return;
    notify('Purchase restored');
    onClose();
  }

  async function resendReceipt(address: string) {
    const outcome = await unlock.resendReceipt(address);
    if (outcome.status === 'accepted') setStep('mailed');
    return outcome;
  }

  return (
    <>
      {visible && step !== 'address' && (
        <Prompt
          title="Restore purchase"
          message={step === 'mailed' ? MAILED : undefined}
          confirm={{ label: busy ? 'Checking…' : 'Unlock', disabled: !ready, onPress: restore }}
          onDismiss={onClose}
        >
          <PromptInput
            label="Purchase ID"
            placeholder="Or paste your whole receipt"
            initialText={text}
            onChangeText={setTyped}
            onSubmitEditing={ready ? restore : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          {step === 'id' && <Problem message={problem} />}
          <ActionButton label="I lost my ID" emphasis="plain" onPress={() => setStep('address')} />
        </Prompt>
      )}
      <AddressPrompt
        visible={visible && step === 'address'}
        title="Mail my ID again"
        confirmLabel="Send"
        send={resendReceipt}
        onClose={() => setStep('id')}
      />
    </>
  );
}
