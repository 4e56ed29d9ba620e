import { useEffect } from 'react';

import { Declined } from './Declined';
import { Offer } from './Offer';
import { PaymentDue } from './PaymentDue';
import { useApp } from '../../components/app/useApp';
import { useSingle } from '../../components/app/useStored';
import type { Routes } from '../routes';

const CHECK_EVERY_MS = 10_000;

/** Unlock in the free version: the offer, or what has become of the order. */
export function Locked({ limit }: NonNullable<Routes['Unlock']>) {
  const { library, unlock } = useApp();
  const { order } = useSingle(library.entitlement);

  useEffect(() => {
    void unlock.check();
    const timer = setInterval(unlock.check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [unlock]);

  if (order?.decline) return <Declined {...order.decline} />;
  if (order?.payment) return <PaymentDue {...order.payment} />;
  return <Offer limit={limit} />;
}
