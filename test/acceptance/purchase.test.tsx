import { act, screen, userEvent } from '@testing-library/react-native';

import { TEST_PURCHASE_ID } from '../../dev/fakePurchases';
import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { openShow } from '../support/openShow';
import { press } from '../support/press';
import { enterPurchaseId, openUnlock } from '../support/unlocking';

const UNLOCKED = 'Full version unlocked';
const ADDRESS = "Receipt's email address";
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

test('the price, how to pay, the wait and the contact are shown before Buy', async () => {
  await openUnlock();

  for (const text of ['$4.99', /nothing to pay/, /within a second/, 'help@example.com']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('after a reinstall, the shared text unlocks again', async () => {
  const { sharing } = await openUnlock();
  await press('Buy');
  await press('Share');
  screen.unmount();

  await openUnlock();
  await press('Restore');
  await enterPurchaseId(sharing.shareText.mock.lastCall[0]);

  expect(await screen.findByText(UNLOCKED)).toBeOnTheScreen();
});

test('a payment reference is named as the wrong kind of code', async () => {
  await openUnlock();

  await press('Restore');
  await enterPurchaseId(PAYMENT.reference);

  expect(await screen.findByText(/That is a payment reference/)).toBeOnTheScreen();
});

test('a lost id is asked for by its address', async () => {
  const resendReceipt = jest.spyOn((await openUnlock()).purchases, 'resendReceipt');
  await press('Restore');
  await press('I lost my ID');

  await userEvent.paste(await screen.findByLabelText(ADDRESS), 'r&b@example.com');
  await press('Send');
  await screen.findByText(/its ID is on its way/);

  expect(resendReceipt).toHaveBeenCalledWith('r&b@example.com');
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

test("a decline's message and reference are still shown after a restart", async () => {
  const services = await openUnlock();
  const decline = { status: 'declined', reference: PAYMENT.reference, message: 'Sold out.' };
  jest.spyOn(services.purchases, 'buy').mockResolvedValue(decline);
  await press('Buy');
  await screen.findByText('Sold out.');
  screen.unmount();
  services.system.online = false;

  await openUnlock(services);

  expect(await screen.findByText('Sold out.')).toBeOnTheScreen();
  expect(screen.getByText(PAYMENT.reference)).toBeOnTheScreen();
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

  test('unlocks by itself while Unlock is open', async () => {
    expect(await screen.findByText(UNLOCKED, {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  test('that is found paid at launch is announced in the Library', async () => {
    let answer;
    buy.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    screen.unmount();
    await launchApp(services);

    await act(async () => answer({ status: 'paid', id: TEST_PURCHASE_ID }));

    expect(await screen.findByText(/The full version is yours/)).toBeOnTheScreen();
  });

  test('shows an address that is added to it', async () => {
    buy.mockImplementation(async ({ email }) => ({
      status: 'pending',
      payment: { ...PAYMENT, email },
    }));

    await press('Add');
    await userEvent.paste(await screen.findByLabelText(ADDRESS), 'r&b@example.com');
    await press('Save');

    expect(await screen.findByText('r&b@example.com')).toBeOnTheScreen();
  });

  test('can be left', async () => {
    await press('Leave this order');

    expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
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
