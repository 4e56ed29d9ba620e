import { render, screen } from '@testing-library/react-native';

import { createTestServices } from './services';
import { App } from '../../src/App';

/** Launches the app at its Library. Pass the same services again for a second launch. */
export async function launchApp(services = createTestServices()) {
  render(<App services={{ ...services }} />);
  await screen.findByLabelText('New Show');
  return services;
}
