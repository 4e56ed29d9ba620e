import { screen, userEvent } from '@testing-library/react-native';

import { launchApp } from './launchApp';
import { press } from './press';
import { createTestServices } from './services';

export async function openSettings(services = createTestServices()) {
  await launchApp(services);
  await press('Settings');
  return services;
}

export async function openUnlock(services = createTestServices()) {
  await openSettings(services);
  await press(/^Full version/);
  return services;
}

export async function enterPurchaseId(text) {
  await userEvent.paste(await screen.findByLabelText('Purchase ID'), text);
  await press('Unlock');
}
