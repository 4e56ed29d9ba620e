import type { Entitlement } from './entitlement';
import type { Services } from '../services';
import type { OrderReply, RestoreReply } from '../services/purchases';
import type { Library } from '../storage/library';

const UNSAVED = { status: 'unsaved' } as const;

type NoReply = { status: 'offline' | 'unreachable' };

/** How an attempt to buy or restore ended. Only `paid` unlocks. */
export type Outcome = OrderReply | RestoreReply | NoReply | typeof UNSAVED;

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
    const unlocked = { fullUnlocked: true, purchaseId: id, unlockedAt: Date.now() };
    return (await save(unlocked)) ? { status: 'paid', id } : UNSAVED;
  }

  /** Opens an order, or asks what has become of the one that is open. */
  async function buy(email?: string): Promise<Outcome> {
    const order = entitlement.get().order ?? { requestId: system.newId(), payment: null };
    // The request id is the only way back to the order, so it is saved before the server sees it.
    if (!(await save({ order }))) return UNSAVED;

    const { requestId } = order;
    const reply = await ask(() => purchases.buy({ requestId, email }));
    if (reply.status === 'paid') return grant(reply.id);

    // A slow answer must not bring back an order that has since been declined or replaced.
    if (entitlement.get().order?.requestId !== requestId) return reply;
    if (reply.status === 'declined') entitlement.update({ order: null });
    if (reply.status === 'pending') {
      entitlement.update({ order: { requestId, payment: reply.payment } });
    }
    return reply;
  }

  async function restore(purchaseId: string): Promise<Outcome> {
    const reply = await ask(() => purchases.restore(purchaseId));
    return reply.status === 'paid' ? grant(reply.id) : reply;
  }

  return { buy, restore };
}
