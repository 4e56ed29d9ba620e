import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';

test('a fresh install offers New Show', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'New Show' })).toBeOnTheScreen();
});
