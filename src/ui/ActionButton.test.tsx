import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { ActionButton } from './ActionButton';

function grows({ props }) {
  const { flex, flexGrow } = StyleSheet.flatten([props.style]);
  return (flexGrow ?? flex) > 0;
}

test('no part of a button grows, which on a phone would take the whole of its row', () => {
  render(<ActionButton label="Lyrics" onPress={jest.fn()} />);

  expect(screen.root.findAll(grows).length).toBe(0);
});
