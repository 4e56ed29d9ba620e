import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listenFor } from '../support/listenFor';
import { openShow } from '../support/openShow';
import { press } from '../support/press';

/** The show is ten seconds long, so each 10 points are a second. */
async function openTimeline() {
  const { services } = await openShow({ durationMs: 10_000, pumpkinCount: 3, shareMode: 'turns' });
  const timeline = await screen.findByRole('adjustable', { name: 'Timeline' });
  await act(async () => fireEvent(timeline, 'layout', { nativeEvent: { layout: { width: 100 } } }));
  return { services, timeline };
}

async function dragTo(x) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('timeline'), [
      { state: State.BEGAN, x: 0 },
      { state: State.ACTIVE, x: 5 },
      { x },
    ]),
  );
}

test('dragging the timeline shows who sings there', async () => {
  await openTimeline();

  await dragTo(75);

  expect(await screen.findByText('Pumpkin 3')).toBeOnTheScreen();
});

test('a playing song carries on from where the drag ends', async () => {
  const { services } = await openTimeline();
  await press('Play');

  await dragTo(50);
  await listenFor(services, 1500);

  expect(await screen.findByText('0:06')).toBeOnTheScreen();
});

test("a screen reader's swipe moves the playhead five seconds", async () => {
  const { timeline } = await openTimeline();

  fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByRole('adjustable', { value: { text: '0:05' } })).toBeOnTheScreen();
});
