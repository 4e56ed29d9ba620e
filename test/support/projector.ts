import { act, fireEvent, screen } from '@testing-library/react-native';

import { openShow } from './openShow';
import { press } from './press';

export async function openProjector(options) {
  const opened = await openShow(options);
  await press('Projector');
  await screen.findByLabelText('Exit');
  return opened;
}

/** Taps one of the projector's controls, first bringing them up if they have hidden. */
export async function pressControl(name) {
  await screen.findByLabelText(/^(Show|Hide) controls$/);
  const stage = screen.queryByLabelText('Show controls');
  if (stage) fireEvent.press(stage);
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
