import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestServices } from './services';

/** Launches the app at its Library. Pass the same services again for a second launch. */
export async function launchApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findByLabelText('New Show');
  return services;
}
