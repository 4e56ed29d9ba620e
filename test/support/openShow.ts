import { screen } from '@testing-library/react-native';

import { launchApp } from './launchApp';
import { press } from './press';
import { seedShow } from './seedShow';
import { createTestServices } from './services';

/** Launches the app with one ready show, and opens it. Takes `seedShow`'s options. */
export async function openShow({ services = createTestServices(), ...options } = {}) {
  const seeded = await seedShow(services, options);
  await launchApp(services);
  await press(`Open ${seeded.show.name}`);
  await screen.findByLabelText('Timeline');
  return { services, ...seeded };
}
