import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutFaults } from './layoutFaults';
import { PHONES, SMALL, TIGHTEST } from './phones';
import { tap } from '../support/press';

Dimensions.set({ window: SMALL });
jest.mocked(useSafeAreaInsets).mockImplementation(function useInsetsOfPhone() {
  return useWindowDimensions().insets;
});

/** Like `press`, but by label or text, which is far quicker to find than a role. */
export async function tapThrough(...names) {
  for (const name of names) {
    const control = await waitFor(() => {
      const frontmost = screen.queryAllByText(name).at(-1) ?? screen.getAllByLabelText(name).at(-1);
      expect(frontmost).toBeEnabled();
      return frontmost;
    });
    await tap(control);
  }
}

/** Moves what is on screen from phone to phone, and lays it out on each. */
export async function expectToFit(phones = screen.queryByTestId('prompt') ? TIGHTEST : PHONES) {
  const faults = [];
  // Starting where the last call ended saves a render.
  const inOrder = Dimensions.get('window') === phones.at(-1) ? phones.toReversed() : phones;
  for (const phone of inOrder) {
    await act(async () => Dimensions.set({ window: phone }));
    faults.push(...layoutFaults(screen.toJSON(), phone).map((fault) => `${phone.name}: ${fault}`));
  }
  expect(faults).toEqual([]);
}

export async function expectToFitAfter(...names) {
  await tapThrough(...names);
  await expectToFit();
}
