import { z } from 'zod';

const orderRecord = z.object({
  requestId: z.string(),
  /** Set while the order waits for its payment. */
  payment: z
    .object({
      reference: z.string(),
      instructions: z.string(),
      price: z.string().optional(),
      email: z.string().optional(),
    })
    .nullable(),
  /** Set until the buyer dismisses it. */
  decline: z.object({ reference: z.string(), message: z.string() }).nullable().default(null),
});
export type Order = z.infer<typeof orderRecord>;

const offerRecord = z.object({
  price: z.string(),
  instructions: z.string(),
  usualWait: z.string(),
  contact: z.string(),
  fetchedAt: z.number(),
});

export const entitlementRecord = z.object({
  fullUnlocked: z.boolean(),
  purchaseId: z.string().nullable(),
  unlockedAt: z.number().nullable(),
  /** The latest order. It is open while it has a payment or a decline to show. */
  order: orderRecord.nullable().default(null),
  /** Of declined orders that a newer one has replaced. A late payment can still make them paid. */
  declinedRequestIds: z.array(z.string()).default([]),
  offer: offerRecord.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementRecord>;

export const FREE_TIER: Entitlement = {
  fullUnlocked: false,
  purchaseId: null,
  unlockedAt: null,
  order: null,
  declinedRequestIds: [],
  offer: null,
};

export function openOrderOf({ fullUnlocked, order }: Entitlement): Order | null {
  return !fullUnlocked && (order?.payment || order?.decline) ? order : null;
}
