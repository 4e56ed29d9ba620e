import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { TEST_PURCHASE_ID } from '../../dev/fakePurchases';
import { press } from '../support/press';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { enterPurchaseId, openSettings, openUnlock } from '../support/unlocking';

test.each(['Blink', 'Glance', 'Follow the singer'])(
  '%s stays off after a restart',
  async (name) => {
    const services = await openSettings();
    await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', false));
    screen.unmount();

    await openSettings(services);

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
  },
);

test('Restore purchase unlocks from Settings', async () => {
  await openSettings();

  await press('Restore purchase');
  await enterPurchaseId(TEST_PURCHASE_ID);

  expect(await screen.findByLabelText('Full version, Unlocked')).toBeOnTheScreen();
});

test('Restore purchase offers the stored id', async () => {
  await openUnlock();
  await press('Buy');
  await press('Done');

  await press('Restore purchase');

  expect(await screen.findByDisplayValue(TEST_PURCHASE_ID)).toBeOnTheScreen();
});

describe('Clear cache', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    await seedShow(services);
    await openSettings(services);
  });

  test('frees what it said it would', async () => {
    const promised = await screen.findByText(/^Frees [1-9]/, { includeHiddenElements: true });
    const size = promised.props.children.replace('Frees ', '');

    await press(/^Clear cache/);

    expect(await screen.findByText(`Freed ${size}`)).toBeOnTheScreen();
  });

  test('leaves a show that still plays', async () => {
    await press(/^Clear cache/);
    await screen.findByLabelText('Clear cache, Empty');

    await press('Back');
    await press('Open Test Show');
    await press('Play');

    await waitFor(() => expect([...services.audio.streams][0].queuedFrames).toBeGreaterThan(0));
  });
});

test("a chapter of the help index opens on its controls' help", async () => {
  await openSettings();
  await press('Help');

  await press('Editing a show');

  expect(screen.getByText(/Turns: pumpkins hand over/)).toBeOnTheScreen();
});

test('a search of the help that finds nothing says so', async () => {
  await openSettings();
  await press('Help');

  await userEvent.paste(screen.getByLabelText('Search help'), 'zucchini');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('the privacy statement covers iPhone backups', async () => {
  await openSettings();

  await press('Privacy');

  expect(screen.getByText(/back up your iPhone/)).toBeOnTheScreen();
});

test("the licenses page gives the text of FFmpeg's license", async () => {
  await openSettings();
  await press('Licenses');

  await press('FFmpeg and FFmpegKit');

  expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE/)).toBeOnTheScreen();
});
