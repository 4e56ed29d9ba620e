import type { Meter } from '../unlock/meter';

/** Charges sound played to the free minute. True if that used it up, and then a new one begins. */
export function chargeMeter(meter: Meter, playedMs: number): boolean {
  meter.spend(playedMs);
  const usedUp = meter.leftMs() === 0;
  if (usedUp) meter.renew();
  return usedUp;
}
