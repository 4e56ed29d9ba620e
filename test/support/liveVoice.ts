import { act, waitFor } from '@testing-library/react-native';

import { launchApp } from './launchApp';
import { sine } from './measureSound';
import { press } from './press';

/** Opens a screen from the Library, and waits until it is listening. */
export async function openListening(button) {
  const services = await launchApp();
  await press(button);
  await waitFor(() => expect(services.microphone.isOpen()).toBe(true));
  return services;
}

/** Half a second of quiet, then a note, for `ms` in all. */
export function sing({ microphone }, ms = 1000) {
  return act(async () => {
    microphone.hear(sine({ ms: 500, level: 0.001 }));
    microphone.hear(sine({ ms: ms - 500 }));
  });
}
