import { z } from 'zod';

import { isPurchaseId } from './codes';

// What the app and the purchase server say to each other. Both sides import it.
// Released apps ignore fields that they don't know, so an answer may gain one and never lose one.

/** The longest address that SMTP can carry. */
const MAX_EMAIL_LENGTH = 254;

// Zod's own pattern refuses most of the signs that RFC 5322 allows before the @, such as &.
const WORD = "[\\w!#$%&'*+/=?^`{|}~-]+";
const EMAIL = new RegExp(`^${WORD}(\\.${WORD})*@([a-z\\d][a-z\\d-]*\\.)+[a-z][a-z\\d-]+$`, 'i');

export const receiptAddress = z.email({ pattern: EMAIL }).max(MAX_EMAIL_LENGTH);

/** A null address removes the order's, and none leaves it as it is. */
export const orderRequest = z.object({ requestId: z.uuid(), email: receiptAddress.nullish() });
export type OrderRequest = z.infer<typeof orderRequest>;

export const restoreRequest = z.object({ purchaseId: z.string().min(1) });

export const resendRequest = z.object({ email: receiptAddress });

const text = z.string().min(1);
const paid = z.object({ status: z.literal('paid'), purchaseId: z.string().refine(isPurchaseId) });

/** The server lacks a setting that buyers need, and opens no orders. */
const closed = z.object({ status: z.literal('closed') });

export const offerAnswer = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('open'),
    price: text,
    instructions: text,
    usualWait: text,
    contact: text,
  }),
  closed,
]);
export type OfferAnswer = z.infer<typeof offerAnswer>;

export const orderAnswer = z.discriminatedUnion('status', [
  paid,
  z.object({
    status: z.literal('pending'),
    reference: text,
    instructions: text,
    price: z.string().optional(),
    email: z.string().optional(),
  }),
  z.object({ status: z.literal('declined'), reference: text, message: text }),
  closed,
]);
export type OrderAnswer = z.infer<typeof orderAnswer>;

export const restoreAnswer = z.discriminatedUnion('status', [
  paid,
  z.object({ status: z.literal('unknown') }),
]);
export type RestoreAnswer = z.infer<typeof restoreAnswer>;

export const resendAnswer = z.object({ status: z.literal('accepted') });
export type ResendAnswer = z.infer<typeof resendAnswer>;

export type Answer = OfferAnswer | OrderAnswer | RestoreAnswer | ResendAnswer;

export function httpCodeOf({ status }: Answer): number {
  if (status === 'unknown') return 404;
  return status === 'closed' ? 503 : 200;
}
