import type { GestureResponderEvent } from 'react-native';

import { TOUCH_SIZE } from './theme';

/** From one lift of the finger to the next. Nobody reads a new dialog and answers it this fast. */
const DOUBLE_TAP_MS = 400;

/** Android's Back button presses with no event. */
type PressHandler = (event?: GestureResponderEvent) => void;

/** Shared by all controls, since a second tap often lands on one that the first has put there. */
let lastAction: { x: number; y: number; atMs: number } | undefined;

/**
 * Makes a control ignore the second half of a double tap. One that `repeats`, such as a stepper,
 * takes every tap of its own, and ignores only those that were meant for another control.
 */
export function ignoringDoubleTaps(onPress: () => void, { repeats = false } = {}): PressHandler {
  return (event) => {
    if (!event) return onPress();
    const { pageX: x, pageY: y, timestamp: atMs = event.timeStamp } = event.nativeEvent;
    const isSecondTap =
      lastAction !== undefined &&
      Math.abs(atMs - lastAction.atMs) < DOUBLE_TAP_MS &&
      Math.hypot(x - lastAction.x, y - lastAction.y) < TOUCH_SIZE / 2;
    if (isSecondTap) return;
    if (!repeats) lastAction = { x, y, atMs };
    onPress();
  };
}
