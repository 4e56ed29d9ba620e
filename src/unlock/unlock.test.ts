import { createCheckout } from './checkout';
import { TEST_PURCHASE_ID } from '../../dev/fakePurchases';
import { createTestServices } from '../../test/support/services';
import { openLibrary } from '../storage/library';

const PENDING = { status: 'pending', payment: { reference: 'AAAA', instructions: 'Pay us.' } };
const DECLINED = { status: 'declined', message: 'No.' };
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

async function launch() {
  const library = await openLibrary(services);
  return { ...createCheckout(services, library), entitlement: library.entitlement.get };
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
    buy.mockResolvedValueOnce(DECLINED);
    const app = await launch();

    await app.buy();
    await app.buy();

    expect(ordersOpened()).toBe(2);
  });

  test('ignores a slow answer about an order that has since been declined', async () => {
    const app = await launch();
    buy.mockResolvedValue(DECLINED).mockImplementationOnce(async () => {
      await app.buy();
      return PENDING;
    });

    await app.buy();

    expect(app.entitlement().order).toBeNull();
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
