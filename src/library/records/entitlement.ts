import { z } from 'zod';

const orderRecord = z.object({
  requestId: z.string(),
  email: z.string().optional(),
  /** Null until the server has answered. */
  payment: z
    .object({ reference: z.string(), instructions: z.string(), price: z.string().optional() })
    .nullable(),
});
export type Order = z.infer<typeof orderRecord>;

export const entitlementRecord = z.object({
  fullUnlocked: z.boolean(),
  purchaseId: z.string().nullable(),
  unlockedAt: z.number().nullable(),
  /** The order that is neither paid nor declined yet. */
  order: orderRecord.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementRecord>;

export const FREE_TIER: Entitlement = {
  fullUnlocked: false,
  purchaseId: null,
  unlockedAt: null,
  order: null,
};
