import { act, fireEvent, screen } from '@testing-library/react-native';

let timestamp = 0;

/** Every tap lands on one spot, this long after the last. */
export async function tap(element, afterMs = 1000) {
  timestamp += afterMs;
  await act(async () =>
    fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0, timestamp } }),
  );
}

/** The second tap of a double tap, on whatever the first has put under the finger. */
export const tapAgain = (element) => tap(element, 150);

/** Waits for the control with this screen-reader name, and taps it. */
export async function press(name, role = 'button') {
  await tap(await screen.findByRole(role, { name, disabled: false }));
}
