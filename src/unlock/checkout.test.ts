import { startCheckout } from './checkout';
import { TEST_PURCHASE_ID } from '../../dev/fakePurchases';
import { createTestServices } from '../../test/support/services';
import { until } from '../../test/support/until';
import { openLibrary } from '../storage/library';

const PENDING = { status: 'pending', payment: { reference: 'AAAA', instructions: 'Pay us.' } };
const DECLINED = { status: 'declined', reference: 'AAAA', message: 'No.' };
const FREE = { fullUnlocked: false, purchaseId: null, unlockedAt: null };
const UNLOCKED = {
  fullUnlocked: true,
  purchaseId: TEST_PURCHASE_ID,
  unlockedAt: expect.any(Number),
};

let services;
let buy;

beforeEach(() => {
  services = createTestServices();
  buy = jest.spyOn(services.purchases, 'buy');
});

afterEach(() => jest.useRealTimers());

async function launch() {
  const library = await openLibrary(services);
  return { ...startCheckout(services, library), entitlement: library.entitlement.get };
}

function fillTheDisk() {
  services.database.beforeSave = () => Promise.reject(new Error('No space left'));
}

const ordersOpened = () => new Set(buy.mock.calls.map(([order]) => order.requestId)).size;

describe('buying', () => {
  test('unlocks for good, with no network needed afterwards', async () => {
    await (await launch()).buy();
    services.system.online = false;

    expect((await launch()).entitlement()).toMatchObject(UNLOCKED);
  });

  test.each([
    ['pending', async () => PENDING],
    ['declined', async () => DECLINED],
    ['unreachable', () => Promise.reject(new Error('Timed out'))],
  ])('keeps the free tier when it ends as %s', async (status, answer) => {
    buy.mockImplementation(answer);
    const app = await launch();

    expect(await app.buy()).toMatchObject({ status });
    expect(app.entitlement()).toMatchObject(FREE);
  });

  test('saves the request id before the server sees it', async () => {
    let storedWhenAsked;
    buy.mockImplementation(async () => {
      storedWhenAsked = services.database.text;
      return PENDING;
    });

    await (await launch()).buy();

    expect(storedWhenAsked).toContain(buy.mock.calls[0][0].requestId);
  });

  test('opens no order that the phone cannot remember', async () => {
    const app = await launch();
    fillTheDisk();

    expect(await app.buy()).toEqual({ status: 'unsaved' });
    expect(buy).not.toHaveBeenCalled();
  });

  test('again after a lost answer asks about the same order', async () => {
    buy.mockRejectedValueOnce(new Error('Timed out'));
    const app = await launch();

    await app.buy();
    await app.buy();

    expect(ordersOpened()).toBe(1);
  });

  test('twice at once opens one order', async () => {
    const app = await launch();

    await Promise.all([app.buy(), app.buy()]);

    expect(ordersOpened()).toBe(1);
  });

  test('again after a decline opens a new order', async () => {
    buy.mockResolvedValue(DECLINED);
    const app = await launch();

    await app.buy();
    await app.buy();

    expect(ordersOpened()).toBe(2);
  });

  test('takes back an unlock that cannot be saved, and keeps its order', async () => {
    buy.mockImplementation(async () => {
      fillTheDisk();
      return { status: 'paid', id: TEST_PURCHASE_ID };
    });
    const app = await launch();

    await app.buy();

    const { requestId } = buy.mock.calls[0][0];
    expect(app.entitlement()).toMatchObject({ ...FREE, order: { requestId } });
  });
});

describe('restoring an unknown id', () => {
  test('keeps the free tier', async () => {
    const app = await launch();

    await app.restore('AAAA');

    expect(app.entitlement()).toMatchObject(FREE);
  });

  test('never takes an unlock away', async () => {
    const app = await launch();
    await app.buy();

    await app.restore('AAAA');

    expect(app.entitlement()).toMatchObject(UNLOCKED);
  });
});

describe('the offer', () => {
  const HOUR_MS = 60 * 60 * 1000;

  test.each([
    [23, 1],
    [25, 2],
  ])('after a restart %i hours later has been asked for %i time(s)', async (hours, times) => {
    const offer = jest.spyOn(services.purchases, 'offer');
    await (await launch()).loadOffer();
    await until(() => expect(services.database.text).toContain('$4.99'));
    const app = await launch();

    jest.useFakeTimers({ now: Date.now() + hours * HOUR_MS });
    await app.loadOffer();

    expect(offer).toHaveBeenCalledTimes(times);
  });
});

/** After this, the order is paid. */
async function launchWithOrder(reply = PENDING) {
  const app = await launch();
  buy.mockResolvedValueOnce(reply);
  await app.buy();
  await until(() => expect(services.database.text).toContain('AAAA'));
  return app;
}

describe('an open order', () => {
  test('is checked at launch', async () => {
    await launchWithOrder();

    const app = await launch();

    await until(() => expect(app.entitlement()).toMatchObject(UNLOCKED));
  });

  test('is checked on return to the app', async () => {
    const app = await launchWithOrder();

    services.system.setForeground(true);

    await until(() => expect(app.entitlement()).toMatchObject(UNLOCKED));
  });

  test('is asked about once by checks that overlap', async () => {
    const app = await launchWithOrder();
    buy.mockClear().mockResolvedValue(PENDING);

    await Promise.all([app.check(), app.check()]);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('holds a brief check for three seconds at most', async () => {
    const app = await launchWithOrder();
    buy.mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const checked = app.checkBriefly();
    jest.advanceTimersByTime(3_000);

    await expect(checked).resolves.toBeUndefined();
  });

  test('keeps showing its address when a change does not reach the server', async () => {
    const payment = { ...PENDING.payment, email: 'typo@example.com' };
    const app = await launchWithOrder({ ...PENDING, payment });
    services.system.online = false;

    await app.changeEmail('buyer@example.com');

    expect(app.entitlement().order.payment.email).toBe('typo@example.com');
  });

  test('that was declined unlocks if it is confirmed after all', async () => {
    const app = await launchWithOrder(DECLINED);

    await app.check();

    expect(app.entitlement()).toMatchObject(UNLOCKED);
  });
});

test('a late payment for a declined order unlocks, though a new order has been opened', async () => {
  const app = await launchWithOrder(DECLINED);
  app.leaveOrder();
  buy.mockResolvedValueOnce(DECLINED).mockResolvedValueOnce(PENDING);
  await app.buy();

  const declinedId = buy.mock.calls[0][0].requestId;
  const paid = { status: 'paid', id: TEST_PURCHASE_ID };
  buy.mockImplementation(async ({ requestId }) => (requestId === declinedId ? paid : PENDING));
  await app.check();

  expect(app.entitlement()).toMatchObject(UNLOCKED);
});

describe('an order that was left', () => {
  test('is not checked', async () => {
    const app = await launchWithOrder();
    buy.mockClear();

    app.leaveOrder();
    await app.check();

    expect(buy).not.toHaveBeenCalled();
  });

  test('is not brought back by a slow answer', async () => {
    const app = await launchWithOrder();
    buy.mockImplementation(async () => {
      app.leaveOrder();
      return PENDING;
    });

    await app.check();

    expect(app.entitlement().order.payment).toBeNull();
  });

  test.each([PENDING, DECLINED])(
    'while $status, and paid since, is found by Buy',
    async (reply) => {
      const app = await launchWithOrder(reply);
      app.leaveOrder();

      await app.buy();

      expect(ordersOpened()).toBe(1);
    },
  );
});

test('of a pasted text, only the purchase id is sent', async () => {
  const restore = jest.spyOn(services.purchases, 'restore');

  await (await launch()).restore('My Singing Pumpkin Video purchase ID:\n7Q2M-K01D-XYZ9-4HJT-W8RC');

  expect(restore).toHaveBeenCalledWith('7Q2M-K01D-XYZ9-4HJT-W8RC');
});
