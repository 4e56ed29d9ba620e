import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { EmailField } from './EmailField';
import { Headline } from './Headline';
import { UNLOCK_HELP } from './help';
import { LockedFrame } from './LockedFrame';
import { Contact, UsualWait } from './Terms';
import { useAttempt } from './useAttempt';
import { useOffer } from './useOffer';
import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { Passage } from '../../ui/Passage';
import { QuietText } from '../../ui/QuietText';
import { receiptAddress } from '../../unlock/protocol';

const PAY_ONCE = 'Pay once. There is no subscription.';

const HEADLINES = {
  none: { title: 'Let them sing all night', message: PAY_ONCE },
  playback: {
    title: 'That was your free minute',
    message: 'Go back for another, or pay once for:',
  },
  video: { title: 'Make the whole video', message: PAY_ONCE },
};

export function Offer({ limit = 'none' }: { limit?: keyof typeof HEADLINES }) {
  const { unlock } = useApp();
  const { offer, problem: offerProblem, retry } = useOffer();
  const { busy, problem, follow } = useAttempt();
  const [email, setEmail] = useState({ value: '', isWrong: false });
  const emailInput = useRef<TextInput>(null);
  const isLoading = !offer && !offerProblem;

  async function buy() {
    const address = receiptAddress.nullable().safeParse(email.value.trim() || null);
    if (!address.success) {
      setEmail({ ...email, isWrong: true });
      emailInput.current?.focus();
      return;
    }
    Keyboard.dismiss();
    await Promise.all([retry(), follow(unlock.buy(address.data))]);
  }

  const price = offer && (
    <View accessible style={styles.price}>
      <Text variant="titleLarge">{offer.price}</Text>
      <QuietText variant="bodySmall">Paid outside the app</QuietText>
    </View>
  );
  const priceAndBuy = (
    <ButtonRow leading={isLoading ? <ActivityIndicator aria-label="Getting the price" /> : price}>
      <ActionButton
        label="Buy"
        help={UNLOCK_HELP.buy}
        emphasis="main"
        loading={busy}
        disabled={busy || isLoading}
        onPress={buy}
      />
    </ButtonRow>
  );

  return (
    <LockedFrame problem={problem ?? offerProblem} mainAction={priceAndBuy}>
      <Headline {...HEADLINES[limit]} />
      <Passage icon="music" title="Whole songs" body="In every show, and in karaoke." />
      <Passage icon="creation" title="No watermark" body="Nothing but your pumpkins." />
      <Passage icon="high-definition-box" title="1080p video" body="As long as the song itself." />
      {offer && (
        <>
          <Passage
            icon="cash"
            title="How to pay"
            body={`Tap Buy first, for a reference to quote. ${offer.instructions}`}
          />
          <UsualWait offer={offer} />
          <Contact offer={offer} />
        </>
      )}
      <EmailField
        ref={emailInput}
        {...email}
        onChange={(value) => setEmail({ value, isWrong: false })}
      />
    </LockedFrame>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
});
