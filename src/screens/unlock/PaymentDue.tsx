import { CodeField } from './CodeField';
import { Headline } from './Headline';
import { UNLOCK_HELP } from './help';
import { LockedFrame } from './LockedFrame';
import { ReceiptAddress } from './ReceiptAddress';
import { Contact, UsualWait } from './Terms';
import { useAttempt } from './useAttempt';
import { useOffer } from './useOffer';
import { useApp } from '../../components/app/useApp';
import type { Payment } from '../../services/purchases';
import { ActionButton } from '../../ui/ActionButton';
import { useNotify } from '../../ui/Notices';
import { Passage } from '../../ui/Passage';

export function PaymentDue({ instructions, price, reference, email }: Payment) {
  const { unlock } = useApp();
  const notify = useNotify();
  const { offer } = useOffer();
  const { busy, problem, follow } = useAttempt();
  const title = price ? `Pay ${price}` : 'How to pay';

  async function check() {
    if ((await follow(unlock.check())) === 'pending') notify("Your payment isn't confirmed yet.");
  }

  function leave() {
    unlock.leaveOrder();
    notify('Order left. If you have paid, Buy finds it again.');
  }

  const checkButton = (
    <ActionButton
      label="Check payment"
      help={UNLOCK_HELP.checkPayment}
      emphasis="main"
      loading={busy}
      disabled={busy}
      onPress={check}
    />
  );

  return (
    <LockedFrame problem={problem} mainAction={checkButton}>
      <Headline
        title="Waiting for your payment"
        message="You can close the app meanwhile."
        showsFaces={false}
      />
      <Passage icon="cash" title={title} body={instructions} />
      <CodeField
        help={UNLOCK_HELP.reference}
        code={reference}
        message={`${title} for Singing Pumpkin Video\n${instructions}\nReference: ${reference}`}
      />
      <ReceiptAddress email={email} />
      {offer && <UsualWait offer={offer} />}
      {offer && <Contact offer={offer} />}
      <ActionButton label="Leave this order" help={UNLOCK_HELP.leave} onPress={leave} />
    </LockedFrame>
  );
}
