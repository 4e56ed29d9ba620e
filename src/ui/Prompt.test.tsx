import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { Prompt } from './Prompt';
import { PromptInput } from './PromptInput';

function openPrompt() {
  render(
    <Prompt title="Rename show" onDismiss={jest.fn()}>
      <PromptInput label="Show name" initialText="" onChangeText={jest.fn()} />
    </Prompt>,
    { wrapper: PaperProvider },
  );
}

test("on iOS a dialog's content may fill its whole card", () => {
  openPrompt();

  expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({ width: 480 });
  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: '100%' });
});

test('over a sideways keyboard the title makes way for what is being typed', async () => {
  openPrompt();
  fireEvent.changeText(screen.getByLabelText('Show name'), 'Boo');

  const overKeyboard = { persist() {}, nativeEvent: { layout: { height: 185 } } };
  await act(async () => fireEvent(screen.getByTestId('prompt'), 'layout', overKeyboard));

  expect(screen.queryByText('Rename show')).toBeNull();
  expect(screen.getByLabelText('Show name')).toHaveDisplayValue('Boo');
});

test.each([
  ['dismisses a question', false, 1],
  ['leaves work under way alone', true, 0],
])('a tap outside %s', (_, ignoresTapsOutside, dismissals) => {
  const onDismiss = jest.fn();
  render(<Prompt title="Boo" {...{ ignoresTapsOutside, onDismiss }} />, { wrapper: PaperProvider });

  fireEvent.press(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));

  expect(onDismiss).toHaveBeenCalledTimes(dismissals);
});
