import type { Library } from '../library/library';
import type { Entitlement, Order } from '../library/records/entitlement';
import type { Services } from '../services';
import type { OrderReply, RestoreReply } from '../services/purchases';

type NoReply = { status: 'offline' | 'unreachable' };

/** How an attempt to buy or restore ended. Only `paid` unlocks. */
export type Outcome = OrderReply | RestoreReply | NoReply | { status: 'unsaved' };

export function createCheckout(
  { purchases, system }: Pick<Services, 'purchases' | 'system'>,
  library: Pick<Library, 'entitlement' | 'saved'>,
) {
  const { entitlement } = library;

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

  async function grant(id: string): Promise<Outcome> {
    const unlocked = { fullUnlocked: true, purchaseId: id, unlockedAt: Date.now(), order: null };
    return (await save(unlocked)) ? { status: 'paid', id } : { status: 'unsaved' };
  }

  /** Asks the server what has become of an order, and records the answer. */
  async function check(order: Order): Promise<Outcome> {
    const { requestId, email } = order;
    const reply = await ask(() => purchases.buy({ requestId, email }));
    if (reply.status === 'paid') return grant(reply.id);

    // A slow answer about an earlier order must not replace the one that is open now.
    if (entitlement.get().order?.requestId !== requestId) return reply;
    if (reply.status === 'declined') entitlement.update({ order: null });
    if (reply.status === 'pending') {
      const saved = await save({ order: { ...order, payment: reply.payment } });
      if (!saved) return { status: 'unsaved' };
    }
    return reply;
  }

  async function buy(email?: string): Promise<Outcome> {
    const open = entitlement.get().order ?? { requestId: system.newId(), payment: null };
    const order = { ...open, email };
    // The request id is the only way back to the order, so it is saved before the server sees it.
    return (await save({ order })) ? check(order) : { status: 'unsaved' };
  }

  async function restore(purchaseId: string): Promise<Outcome> {
    const reply = await ask(() => purchases.restore(purchaseId));
    return reply.status === 'paid' ? grant(reply.id) : reply;
  }

  return { buy, check, restore };
}
