import { findPurchaseId, findReferences } from './codes';
import { type Entitlement, openOrderOf, type Order } from './entitlement';
import { createListeners } from '../lib/listeners';
import { oneAtATime } from '../lib/oneAtATime';
import type { Services } from '../services';
import type { OfferReply, OrderReply, RestoreReply } from '../services/purchases';
import type { Library } from '../storage/library';

const OFFER_LIFE_MS = 24 * 60 * 60 * 1000;

/** How long a slow server may hold up something that the user has asked for. */
const BRIEF_CHECK_MS = 3_000;

type NoReply = { status: 'offline' | 'unreachable' };

/** How an attempt ended. Only `paid` unlocks. */
export type Outcome =
  | OfferReply
  | OrderReply
  | RestoreReply
  | NoReply
  | { status: 'accepted' | 'noOpenOrder' | 'isReference' | 'unsaved' };

const blankOrder = (requestId: string): Order => ({ requestId, payment: null, decline: null });

export type Checkout = ReturnType<typeof startCheckout>;

/** Buying and restoring. An open order is checked now, and on each return to the app. */
export function startCheckout(
  { purchases, system }: Pick<Services, 'purchases' | 'system'>,
  library: Pick<Library, 'entitlement' | 'saved'>,
) {
  const { entitlement } = library;
  const unlocks = createListeners<string>();
  // Requests about the order take turns, so that an old answer never follows a newer one.
  const inTurn = oneAtATime();
  let checkUnderWay: Promise<Outcome> | undefined;

  /** A change that can't be saved is taken back, so the app shows what a restart would find. */
  async function save(changes: Partial<Entitlement>): Promise<boolean> {
    const before = entitlement.get();
    entitlement.update(changes);
    try {
      await library.saved();
      return true;
    } catch {
      entitlement.update(before);
      return false;
    }
  }

  async function ask<Reply>(call: () => Promise<Reply>): Promise<Reply | NoReply> {
    try {
      return (await system.isOnline()) ? await call() : { status: 'offline' };
    } catch {
      return { status: 'unreachable' };
    }
  }

  const askAbout = ({ requestId }: Order, email?: string | null) =>
    ask(() => purchases.buy({ requestId, email }));

  async function grant(id: string): Promise<Outcome> {
    const isSaved = await save({ fullUnlocked: true, purchaseId: id, unlockedAt: Date.now() });
    if (!isSaved) return { status: 'unsaved' };
    unlocks.notify(id);
    return { status: 'paid', id };
  }

  async function record(order: Order, reply: OrderReply | NoReply): Promise<Outcome> {
    if (reply.status === 'paid') return grant(reply.id);

    const wasLeftMeanwhile = entitlement.get().order !== order;
    if (wasLeftMeanwhile) return reply;

    const blank = blankOrder(order.requestId);
    if (reply.status === 'pending') {
      entitlement.update({ order: { ...blank, payment: reply.payment } });
    } else if (reply.status === 'declined') {
      const { reference, message } = reply;
      entitlement.update({ order: { ...blank, decline: { reference, message } } });
    }
    return reply;
  }

  async function buy(email: string | null): Promise<Outcome> {
    // An order that was left, even after a decline, may have been paid since.
    const earlier = entitlement.get().order;
    const declinedRequestIds = [...entitlement.get().declinedRequestIds];
    if (earlier) {
      const reply = await askAbout(earlier, email);
      if (reply.status !== 'declined') return record(earlier, reply);
      declinedRequestIds.push(earlier.requestId);
    }

    // The request id is the only way back to the order, so it is saved before the server sees it.
    const order = blankOrder(system.newId());
    if (!(await save({ order, declinedRequestIds }))) return { status: 'unsaved' };
    return record(order, await askAbout(order, email));
  }

  async function updateOpenOrder(email?: string | null): Promise<Outcome> {
    const order = openOrderOf(entitlement.get());
    return order ? record(order, await askAbout(order, email)) : { status: 'noOpenOrder' };
  }

  async function lookForPayment(): Promise<Outcome> {
    const outcome = await updateOpenOrder();
    if (outcome.status !== 'pending' && outcome.status !== 'declined') return outcome;

    for (const requestId of entitlement.get().declinedRequestIds) {
      const reply = await ask(() => purchases.buy({ requestId }));
      if (reply.status === 'paid') return grant(reply.id);
    }
    return outcome;
  }

  function check(): Promise<Outcome> {
    checkUnderWay ??= inTurn(lookForPayment).finally(() => (checkUnderWay = undefined));
    return checkUnderWay;
  }

  void check();
  system.onForegroundChange((inForeground) => {
    if (inForeground) void check();
  });

  return {
    async loadOffer(): Promise<Outcome> {
      const { offer } = entitlement.get();
      // The phone's clock can be set back.
      const isFresh = offer && Math.abs(Date.now() - offer.fetchedAt) < OFFER_LIFE_MS;
      if (isFresh) return { status: 'open', ...offer };

      const reply = await ask(() => purchases.offer());
      if (reply.status === 'closed') entitlement.update({ offer: null });
      if (reply.status === 'open')
        entitlement.update({ offer: { ...reply, fetchedAt: Date.now() } });
      return reply;
    },

    buy: (email: string | null = null) => inTurn(() => buy(email)),

    /** Sends nothing unless an order is open. */
    check,

    /** A check that isn't waited for long. */
    checkBriefly: () =>
      new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, BRIEF_CHECK_MS);
        void check().then(() => {
          clearTimeout(timer);
          resolve();
        });
      }),

    changeEmail: (email: string | null) => inTurn(() => updateOpenOrder(email)),

    /** Stops showing and checking the order. Its request id is kept, so no payment is lost. */
    leaveOrder() {
      const { order } = entitlement.get();
      if (order) entitlement.update({ order: blankOrder(order.requestId) });
    },

    async restore(pasted: string): Promise<Outcome> {
      const reply = await ask(() => purchases.restore(findPurchaseId(pasted) ?? pasted));
      if (reply.status === 'paid') return grant(reply.id);
      const isReference = reply.status === 'unknown' && findReferences(pasted).length > 0;
      return isReference ? { status: 'isReference' } : reply;
    },

    resendReceipt: (email: string) => ask(() => purchases.resendReceipt(email)),

    /** Reports the purchase id once an unlock is safely saved. */
    onUnlocked: unlocks.subscribe,
  };
}
