import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { openListening, sing } from '../support/liveVoice';
import { press } from '../support/press';

async function recordFor(ms) {
  const services = await openListening('Record a greeting');
  await press('Record');
  await sing(services, ms);
}

test('a greeting becomes a show, and Back from its editor leads to the Library', async () => {
  await recordFor(2000);
  await press('Stop');

  await press('Make show');
  await screen.findByLabelText('Edit pumpkin 1');
  await press('Back');

  expect(await screen.findByLabelText('Open My greeting')).toBeOnTheScreen();
});

test('a greeting stops by itself after a minute', async () => {
  await recordFor(62_000);

  expect(screen.getByLabelText('1:00 recorded')).toBeOnTheScreen();
});

test('leaving asks before a greeting is discarded', async () => {
  await recordFor(1000);

  await press('Back');

  expect(screen.getByText('Discard your recording?')).toBeOnTheScreen();
});

test('with the microphone denied, the greeting offers the settings', async () => {
  const services = await launchApp();
  services.microphone.allowed = false;

  await press('Record a greeting');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
