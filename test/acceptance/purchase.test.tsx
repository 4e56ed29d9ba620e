import { screen, userEvent } from '@testing-library/react-native';

import { TEST_PURCHASE_ID } from '../../dev/fakePurchases';
import { listenFor } from '../support/listenFor';
import { openShow } from '../support/openShow';
import { press } from '../support/press';
import { enterPurchaseId, openUnlock } from '../support/unlocking';

const UNLOCKED = 'Full version unlocked';
const PAYMENT = { reference: 'M4WD-9KQX-20HB', instructions: 'Pay by transfer.', price: '$4.99' };

test('after buying, a song plays on past the free minute', async () => {
  const { services } = await openShow({ durationMs: 70_000 });
  await press(/of free play left/);
  await press('Buy');
  await press('Done');

  await press('Play');
  await listenFor(services, 65_000);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/of free play left/)).toBeNull();
});

test('after a reinstall, the copied purchase id unlocks again', async () => {
  const { system } = await openUnlock();
  await press('Buy');
  await press('Copy');
  const [copied] = system.copyText.mock.lastCall;
  screen.unmount();

  await openUnlock();
  await press('Restore');
  await enterPurchaseId(copied);

  expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
});

test('the purchase id can be shared', async () => {
  const { sharing } = await openUnlock();
  await press('Buy');

  await press('Share');

  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(TEST_PURCHASE_ID));
});

test('an unknown id is refused', async () => {
  await openUnlock();

  await press('Restore');
  await enterPurchaseId('AAAA-AAAA');

  expect(await screen.findByText(/No purchase has that ID/)).toBeOnTheScreen();
});

test('a refused id stays there to be corrected', async () => {
  await openUnlock();

  await press('Restore');
  await enterPurchaseId('AAAA-AAAA');
  await screen.findByText(/No purchase has that ID/);

  expect(screen.getByDisplayValue('AAAA-AAAA')).toBeOnTheScreen();
});

test('an email address goes with the order', async () => {
  const buy = jest.spyOn((await openUnlock()).purchases, 'buy');

  await userEvent.paste(screen.getByLabelText('Email for a receipt'), 'buyer@example.com ');
  await press('Buy');
  await screen.findByText(UNLOCKED);

  expect(buy).toHaveBeenCalledWith({ requestId: expect.any(String), email: 'buyer@example.com' });
});

test('a mistyped email address opens no order', async () => {
  const buy = jest.spyOn((await openUnlock()).purchases, 'buy');

  await userEvent.paste(screen.getByLabelText('Email for a receipt'), 'buyer@example');
  await press('Buy');
  await screen.findByText(/Check this address/);

  expect(buy).not.toHaveBeenCalled();
});

test('an unreachable server says to try again', async () => {
  const { purchases } = await openUnlock();
  jest.spyOn(purchases, 'buy').mockRejectedValue(new Error('Timed out'));

  await press('Buy');

  expect(await screen.findByText("Couldn't reach the server, try again")).toBeOnTheScreen();
});

test("a declined order shows the server's message", async () => {
  const { purchases } = await openUnlock();
  jest.spyOn(purchases, 'buy').mockResolvedValue({ status: 'declined', message: 'Sold out.' });

  await press('Buy');

  expect(await screen.findByText('Sold out.')).toBeOnTheScreen();
});

test('an unlock that cannot be saved says so', async () => {
  const { database } = await openUnlock();
  database.beforeSave = () => Promise.reject(new Error('No space left'));

  await press('Restore');
  await enterPurchaseId(TEST_PURCHASE_ID);

  expect(await screen.findByText(/Couldn't save to this phone/)).toBeOnTheScreen();
});

describe('a pending order', () => {
  let services;
  let buy;

  beforeEach(async () => {
    services = await openUnlock();
    buy = jest.spyOn(services.purchases, 'buy');
    buy.mockResolvedValueOnce({ status: 'pending', payment: PAYMENT });
    await press('Buy');
    await screen.findByText('Waiting for your payment');
  });

  test('unlocks when a check finds it paid', async () => {
    await press('Check payment');

    expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
  });

  test('is checked again when Unlock is opened after a restart', async () => {
    screen.unmount();

    await openUnlock(services);

    expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
    expect(buy.mock.calls[1]).toEqual(buy.mock.calls[0]);
  });

  test('still shows how to pay after a restart with no network', async () => {
    screen.unmount();
    services.system.online = false;

    await openUnlock(services);

    for (const text of ['Pay $4.99', PAYMENT.instructions, PAYMENT.reference]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });
});
