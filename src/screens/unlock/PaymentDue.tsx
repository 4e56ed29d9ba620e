import { CodeField } from './CodeField';
import { Headline } from './Headline';
import { UNLOCK_HELP } from './help';
import type { Payment } from '../../services/purchases';
import { Passage } from '../../ui/Passage';

export function PaymentDue({ payment }: { payment: Payment }) {
  const { instructions, price, reference } = payment;
  const title = price ? `Pay ${price}` : 'How to pay';
  return (
    <>
      <Headline
        title="Waiting for your payment"
        message="Your order is saved. Come back any time."
      />
      <Passage title={title} body={instructions} />
      <CodeField
        help={UNLOCK_HELP.reference}
        code={reference}
        message={`${title} for Singing Pumpkin Video\n${instructions}\nReference: ${reference}`}
      />
    </>
  );
}
