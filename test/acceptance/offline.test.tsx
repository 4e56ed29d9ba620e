import { screen } from '@testing-library/react-native';

import { encodeSound } from '../support/encodeSound';
import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { press } from '../support/press';
import { createTestServices } from '../support/services';
import { openUnlock } from '../support/unlocking';

afterEach(() => jest.restoreAllMocks());

function inAirplaneMode(services = createTestServices()) {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));
  services.system.online = false;
  return services;
}

test('in airplane mode a show is made, edited and played', async () => {
  const song = await encodeSound('mp3', { source: 'sine=duration=4' });
  const services = await launchApp(inAirplaneMode());

  services.picker.willPick('Boo.mp3', song);
  await press('New Show');
  await press('Increase Pumpkins');
  await press('Play');
  await listenFor(services, 2_500);

  expect(screen.getByLabelText('Pumpkins: 2')).toBeOnTheScreen();
  expect(screen.getByText('0:58 free')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('in airplane mode Buy asks for the internet', async () => {
  await openUnlock(inAirplaneMode());

  await press('Buy');

  expect(await screen.findByText('Connect to the internet to unlock.')).toBeOnTheScreen();
});

test('once unlocked, the app never asks the server again', async () => {
  const services = await openUnlock();
  await press('Buy');
  await press('Done');
  screen.unmount();

  const purchases = { offer: jest.fn(), buy: jest.fn(), restore: jest.fn() };
  await openUnlock({ ...services, purchases });

  expect(await screen.findByText('Full version unlocked')).toBeOnTheScreen();
  expect(Object.values(purchases).flatMap(({ mock }) => mock.calls)).toEqual([]);
});
