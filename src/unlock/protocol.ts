import { z } from 'zod';

import { isPurchaseId } from './codes';

// What the app and the purchase server say to each other. Both sides import it.

/** The longest address that SMTP can carry. */
const MAX_EMAIL_LENGTH = 254;

export const receiptAddress = z.email().max(MAX_EMAIL_LENGTH);

export const orderRequest = z.object({ requestId: z.uuid(), email: receiptAddress.optional() });
export type OrderRequest = z.infer<typeof orderRequest>;

export const restoreRequest = z.object({ purchaseId: z.string().min(1) });

const paid = z.object({ status: z.literal('paid'), purchaseId: z.string().refine(isPurchaseId) });

export const orderAnswer = z.discriminatedUnion('status', [
  paid,
  z.object({
    status: z.literal('pending'),
    reference: z.string().min(1),
    instructions: z.string().min(1),
    price: z.string().optional(),
  }),
  z.object({ status: z.literal('declined'), message: z.string().min(1) }),
]);
export type OrderAnswer = z.infer<typeof orderAnswer>;

export const restoreAnswer = z.discriminatedUnion('status', [
  paid,
  z.object({ status: z.literal('unknown') }),
]);
export type RestoreAnswer = z.infer<typeof restoreAnswer>;
