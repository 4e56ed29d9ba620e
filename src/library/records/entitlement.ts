import { z } from 'zod';

export const entitlementRecord = z.object({
  fullUnlocked: z.boolean(),
  purchaseId: z.string().nullable(),
  unlockedAt: z.number().nullable(),
});
export type Entitlement = z.infer<typeof entitlementRecord>;

export const FREE_TIER: Entitlement = { fullUnlocked: false, purchaseId: null, unlockedAt: null };
