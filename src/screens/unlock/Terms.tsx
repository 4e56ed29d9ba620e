import type { Offer } from '../../services/purchases';
import { Passage } from '../../ui/Passage';

export function UsualWait({ offer }: { offer: Offer }) {
  const body = `Payments are usually confirmed within ${offer.usualWait}. The app then unlocks by itself.`;
  return <Passage icon="clock-outline" title="The wait" body={body} />;
}

export function Contact({ offer }: { offer: Offer }) {
  return <Passage icon="lifebuoy" title="Questions" body={offer.contact} />;
}
