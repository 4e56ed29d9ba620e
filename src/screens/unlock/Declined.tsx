import { CodeField } from './CodeField';
import { Headline } from './Headline';
import { UNLOCK_HELP } from './help';
import { LockedFrame } from './LockedFrame';
import { Contact } from './Terms';
import { useOffer } from './useOffer';
import { useApp } from '../../components/app/useApp';
import { ActionButton } from '../../ui/ActionButton';
import { Note } from '../../ui/Note';

export function Declined({ reference, message }: { reference: string; message: string }) {
  const { unlock } = useApp();
  const { offer } = useOffer();
  const dismissButton = (
    <ActionButton label="Dismiss" emphasis="main" onPress={unlock.leaveOrder} />
  );

  return (
    <LockedFrame mainAction={dismissButton}>
      <Headline title="Your order was declined" message={message} showsFaces={false} />
      <CodeField
        help={UNLOCK_HELP.reference}
        code={reference}
        message={`My Singing Pumpkin Video order was declined: ${message}\nReference: ${reference}`}
      />
      {offer && <Contact offer={offer} />}
      <Note icon="information-outline">A payment that arrives late can still be confirmed.</Note>
    </LockedFrame>
  );
}
