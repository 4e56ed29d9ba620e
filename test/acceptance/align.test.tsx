import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { press } from '../support/press';
import { openProjector, pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { stageScene } from '../support/stagePoses';

afterEach(() => jest.useRealTimers());

const firstFace = () => stageScene().layout.placements[0];

const makeGesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

async function openAlign() {
  const services = createTestServices();
  await seedShow(services, { name: 'Other Show' });
  await openProjector({ services });
  await pressControl('Align');
}

async function savePorchNudgedRight() {
  await press('Nudge right');
  await press('Done');
  await press('Save as porch layout');
}

async function projectOtherShow() {
  await pressControl('Exit');
  await press('Back');
  await press('Open Other Show');
  await press('Projector');
  await screen.findByLabelText('Exit');
}

test('a pinch resizes the face', async () => {
  await openAlign();
  const { size } = firstFace();

  await makeGesture('align-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 0.5 }]);

  expect(firstFace().size).toBe(size / 2);
});

test('a twist turns the face', async () => {
  await openAlign();

  await makeGesture('align-twist', [{ rotation: 0 }, { rotation: 0 }, { rotation: Math.PI / 6 }]);

  expect(firstFace().rotationDeg).toBeCloseTo(30);
});

test('the porch layout is used by another show', async () => {
  await openAlign();
  await savePorchNudgedRight();

  await projectOtherShow();

  expect(firstFace().x).toBe(964);
});

test('an alignment saved for one show leaves the others alone', async () => {
  await openAlign();
  await press('Nudge right');
  await press('Done');
  await press('This show', 'radio');
  await press('Save for this show');
  expect(firstFace().x).toBe(964);

  await projectOtherShow();

  expect(firstFace().x).toBe(960);
});

test('a forgotten porch layout gives way to the line-up', async () => {
  await openAlign();
  await savePorchNudgedRight();
  await pressControl('Align');

  await press('Porch');
  await press('Forget it');
  await press('Forget');

  expect(firstFace().x).toBe(960);
});

test('a reset can be undone', async () => {
  await openAlign();
  await press('Nudge right');
  await press('Reset');
  expect(firstFace().x).toBe(960);

  await press('Undo');

  expect(firstFace().x).toBe(964);
});

test('canceling asks before it discards an alignment', async () => {
  await openAlign();
  await press('Nudge right');

  await press('Cancel aligning');
  await press('Discard');

  expect(firstFace().x).toBe(960);
});

test('Play is waiting after a long spell of aligning', async () => {
  await openProjector();
  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Align'));
  act(() => jest.advanceTimersByTime(5000));

  fireEvent.press(screen.getByLabelText('Cancel aligning'));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
