import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this screen-reader name, and taps it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
