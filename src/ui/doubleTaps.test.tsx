import { ignoringDoubleTaps } from './doubleTaps';

let timestamp = 0;

function tap({ afterMs = 1000, pageX = 0, repeats } = {}) {
  const onPress = jest.fn();
  timestamp += afterMs;
  ignoringDoubleTaps(onPress, { repeats })({ nativeEvent: { pageX, pageY: 0, timestamp } });
  return onPress;
}

test('a quick second tap on the same spot is ignored', () => {
  tap();
  expect(tap({ afterMs: 200, pageX: 5 })).not.toHaveBeenCalled();
});

test('a quick tap on the next button counts', () => {
  tap();
  expect(tap({ afterMs: 200, pageX: 48 })).toHaveBeenCalled();
});

test('a tap half a second later counts', () => {
  tap();
  expect(tap({ afterMs: 500 })).toHaveBeenCalled();
});

test('a stepper takes quick taps', () => {
  tap({ repeats: true });
  expect(tap({ afterMs: 150, repeats: true })).toHaveBeenCalled();
});

test("a stepper ignores the second half of another control's double tap", () => {
  tap();
  expect(tap({ afterMs: 150, repeats: true })).not.toHaveBeenCalled();
});
