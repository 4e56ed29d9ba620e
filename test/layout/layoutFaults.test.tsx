import { render, screen } from '@testing-library/react-native';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layoutFaults } from './layoutFaults';
import { SMALL, withLargeText } from './phones';

const Button = ({ name, ...style }) => (
  <Pressable aria-label={name} style={{ height: 48, ...style }} />
);
const Row = ({ children }) => (
  <View style={{ flexDirection: 'row', alignItems: 'center' }}>{children}</View>
);

function faultsOf(content, phone = SMALL) {
  render(<SafeAreaView style={{ flex: 1 }}>{content}</SafeAreaView>);
  return layoutFaults(screen.toJSON(), phone);
}

test('a growing child takes its whole row, as on a phone and not in a browser', () => {
  const row = (
    <Row>
      <Button name="Help" flex={1} />
      <Row>
        <Button name="Play" flexGrow={1} flexShrink={1} />
      </Row>
    </Row>
  );

  expect(faultsOf(row)).toEqual(['“Help” is collapsed']);
});

test('a word that large text breaks in two is collapsed', () => {
  const label = <Text style={{ width: 80 }}>Pumpkins</Text>;

  expect(faultsOf(label)).toEqual([]);
  expect(faultsOf(label, withLargeText(SMALL))).toEqual(['“Pumpkins” is collapsed']);
});

test("a button under the phone's own bar is off the screen", () => {
  expect(faultsOf(<Button name="Play" marginTop={560} />)).toEqual(['“Play” is off the screen']);
});

test('a button that scrolls into view is no fault', () => {
  const list = (
    <ScrollView>
      <Button name="Play" marginTop={2000} />
    </ScrollView>
  );

  expect(faultsOf(list)).toEqual([]);
});

test('a button that scrolls only through a slit is off the screen', () => {
  const list = (
    <ScrollView style={{ marginTop: 540 }}>
      <Button name="Play" />
    </ScrollView>
  );

  expect(faultsOf(list)).toEqual(['“Play” is off the screen']);
});

test('a button that a later one overlaps is under it', () => {
  const buttons = (
    <>
      <Button name="Play" />
      <Button name="Stop" marginTop={-10} />
    </>
  );

  expect(faultsOf(buttons)).toEqual(['“Play” is under “Stop”']);
});
