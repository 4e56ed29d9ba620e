import { appWithShow } from '../../test/support/appWithShow';
import { hasWatermark } from '../../test/support/probeVideo';
import { openRenderer } from '../../test/support/rendering';
import { until } from '../../test/support/until';

const PENDING = { status: 'pending', payment: { reference: 'AAAA', instructions: 'Pay us.' } };

/** The server has confirmed the order, and the app doesn't know yet. */
async function payUnnoticed(services, unlock) {
  jest.spyOn(services.purchases, 'buy').mockResolvedValueOnce(PENDING);
  await unlock.buy();
}

test('a payment is noticed before the free minute runs out', async () => {
  const { services, unlock, performance, showId } = await appWithShow();
  await payUnnoticed(services, unlock);

  performance.freeMinutes.charge(showId, 50_000);

  await until(() => expect(performance.freeMinutes.leftMs(showId)).toBeNull());
});

test('a payment is noticed before a video gets its watermark', async () => {
  const { services, app, render } = await openRenderer();
  await payUnnoticed(services, app.unlock);

  const { file } = await render();

  expect(hasWatermark(file)).toBe(false);
});
