import { useState } from 'react';

import { AddressPrompt } from './AddressPrompt';
import { UNLOCK_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { Field } from '../../ui/Field';
import { QuietText } from '../../ui/QuietText';

/** The address that the server has for the open order. A change shows once the server has it. */
export function ReceiptAddress({ email }: { email?: string }) {
  const { unlock } = useApp();
  const [changing, setChanging] = useState(false);

  async function change(address: string) {
    const outcome = await unlock.changeEmail(address || null);
    if (outcome.status === 'pending') setChanging(false);
    return outcome;
  }

  const changeButton = (
    <ActionButton
      label={email ? 'Change' : 'Add'}
      emphasis="plain"
      onPress={() => setChanging(true)}
    />
  );

  return (
    <Field help={UNLOCK_HELP.email} trailing={changeButton}>
      <QuietText variant="bodyLarge">{email ?? 'None, so no receipt will be sent.'}</QuietText>
      <AddressPrompt
        visible={changing}
        title={UNLOCK_HELP.email.title}
        confirmLabel="Save"
        initialText={email}
        mayBeEmpty
        send={change}
        onClose={() => setChanging(false)}
      />
    </Field>
  );
}
