import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { Text } from 'react-native-paper';

import { EmailField } from './EmailField';
import { UNLOCK_HELP } from './help';
import { Offer } from './Offer';
import { PaymentDue } from './PaymentDue';
import { RestorePrompt } from './RestorePrompt';
import { useAttempt } from './useAttempt';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import { ActionButton } from '../../ui/ActionButton';
import { HelpButton } from '../../ui/HelpButton';
import { Note } from '../../ui/Note';
import { useNotify } from '../../ui/Notices';
import { Screen } from '../../ui/Screen';
import { colors } from '../../ui/theme';
import { receiptAddress } from '../../unlock/protocol';
import type { Routes } from '../routes';

type Props = Routes['Unlock'] & { onUnlocked: (purchaseId: string) => void };

/** Unlock in the free version: first the offer, then how to pay for the order. */
export function Checkout({ limit, onUnlocked }: Props) {
  const { library, unlock } = useApp();
  const notify = useNotify();
  const payment = useSingle(library.entitlement).order?.payment;
  const { busy, problem, follow } = useAttempt(onUnlocked);
  const [restoring, setRestoring] = useState(false);
  const [email, setEmail] = useState({ value: '', isWrong: false });
  const emailInput = useRef<TextInput>(null);

  useEffect(() => {
    if (library.entitlement.get().order?.payment) void follow(unlock.buy());
  }, [library, unlock, follow]);

  async function buy() {
    const address = receiptAddress.optional().safeParse(email.value.trim() || undefined);
    if (address.success) {
      Keyboard.dismiss();
      await follow(unlock.buy(address.data));
    } else {
      setEmail({ ...email, isWrong: true });
      emailInput.current?.focus();
    }
  }

  async function checkPayment() {
    if ((await follow(unlock.buy())) === 'pending') notify("Your payment isn't confirmed yet.");
  }

  const action = payment
    ? { label: 'Check payment', help: UNLOCK_HELP.checkPayment, onPress: checkPayment }
    : { label: 'Buy', help: UNLOCK_HELP.buy, onPress: buy };

  const restoreButton = (
    <>
      <ActionButton label="Restore" emphasis="plain" onPress={() => setRestoring(true)} />
      <HelpButton topic={UNLOCK_HELP.restore} />
    </>
  );

  const footer = (
    <>
      {problem && (
        <Note icon="alert-circle-outline" tone="problem">
          {problem}
        </Note>
      )}
      {!payment && !problem && (
        <Text variant="bodySmall" style={styles.hint}>
          Buy shows the price first. Nothing is charged yet.
        </Text>
      )}
      <ActionButton {...action} emphasis="main" loading={busy} disabled={busy} />
    </>
  );

  return (
    <Screen title="Unlock" actions={restoreButton} footer={footer}>
      {payment ? (
        <PaymentDue payment={payment} />
      ) : (
        <>
          <Offer limit={limit} />
          <EmailField
            ref={emailInput}
            {...email}
            onChange={(value) => setEmail({ value, isWrong: false })}
          />
        </>
      )}
      <RestorePrompt
        visible={restoring}
        onClose={() => setRestoring(false)}
        onUnlocked={onUnlocked}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center', color: colors.mist },
});
