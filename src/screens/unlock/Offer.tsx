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
import { Passage } from '../../ui/Passage';
import { colors, space } from '../../ui/theme';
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

  const priceAndBuy = (
    <View style={styles.row}>
      {isLoading && <ActivityIndicator aria-label="Getting the price" />}
      {offer && (
        <View accessible style={styles.price}>
          <Text variant="titleLarge" style={styles.amount}>
            {offer.price}
          </Text>
          <Text variant="bodySmall" style={styles.hint}>
            Paid outside the app
          </Text>
        </View>
      )}
      <View style={styles.button}>
        <ActionButton
          label="Buy"
          help={UNLOCK_HELP.buy}
          emphasis="main"
          loading={busy}
          disabled={busy || isLoading}
          onPress={buy}
        />
      </View>
    </View>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  price: { flexShrink: 1 },
  amount: { fontVariant: ['lining-nums'] },
  hint: { color: colors.mist },
  button: { flexGrow: 1 },
});
