import { z } from 'zod';

const orderRecord = z.object({
  requestId: z.string(),
  /** Null until the server has answered. */
  payment: z
    .object({ reference: z.string(), instructions: z.string(), price: z.string().optional() })
    .nullable(),
});

export const entitlementRecord = z.object({
  fullUnlocked: z.boolean(),
  purchaseId: z.string().nullable(),
  unlockedAt: z.number().nullable(),
  /** The latest order, unless it was declined. */
  order: orderRecord.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementRecord>;

export const FREE_TIER: Entitlement = {
  fullUnlocked: false,
  purchaseId: null,
  unlockedAt: null,
  order: null,
};
