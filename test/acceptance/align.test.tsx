import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { porchOf } from '../support/porch';
import { press, tapAgain } from '../support/press';
import { openProjector, pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { posesAfter, stagePoses, stageScene } from '../support/stagePoses';

afterEach(() => jest.useRealTimers());

const firstFace = () => stageScene().layout.placements[0];
const places = () => stageScene().layout.placements.map(({ x }) => x);

const makeGesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

async function pressEach(...names) {
  for (const name of names) await press(name);
}

async function openAlign(options) {
  const services = createTestServices();
  await seedShow(services, { name: 'Trio', pumpkinCount: 3, durationMs: 500 });
  await openProjector({ services, durationMs: 4000, ...options });
  await pressControl('Align');
  return services;
}

async function projectTrio() {
  await pressControl('Exit');
  await pressEach('Back', 'Open Trio', 'Projector');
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

test('a one-pumpkin show lights a whole porch of three, and its lead sings', async () => {
  const services = await openAlign({ porch: porchOf(3) });
  await pressEach('Pumpkin 1. Choose the next', 'Porch', 'Lead', 'Back', 'Done');

  await pressControl('Play');

  const poses = await posesAfter(services, 2000);
  expect(places().map((x, index) => [x, poses[index].singing])).toEqual([
    [500, true],
    [200, false],
    [800, false],
  ]);
});

test('a porch saved from a one-pumpkin show gives a show of three one face on that spot', async () => {
  await openAlign();
  await pressEach('Move', 'Right', 'Back', 'Done', 'Save');

  await projectTrio();

  expect(places()).toEqual([964]);
});

test('a pumpkin added while the song plays is lit at once', async () => {
  await openProjector();
  await pressControl('Play');
  await pressControl('Align');

  await pressEach('Porch', 'Add');

  expect(stagePoses()).toHaveLength(2);
});

test('a double tap on Remove removes one pumpkin', async () => {
  await openAlign({ porch: porchOf(3) });
  await pressEach('Porch', 'Remove');

  await tapAgain(screen.getByRole('button', { name: 'Remove' }));

  expect(places()).toEqual([500, 800]);
});

test('a Stage nudge from a show of three moves a whole porch of six', async () => {
  await openAlign({ pumpkinCount: 3, porch: porchOf(6) });

  await pressEach('Stage', 'Right', 'Back', 'Done');

  expect(places()).toEqual([204, 504, 804, 1104, 1404, 1704]);
});

test('Reset leaves Mirror and the light as they are', async () => {
  await openAlign({ porch: porchOf(6, { mirrored: true, brightness: 0.5 }) });

  await pressEach('Stage', 'Reset');

  expect(stageScene().layout).toMatchObject({ mirrored: true, brightness: 0.5 });
});

test('a forgotten porch gives way to the line-up', async () => {
  await openAlign({ porch: porchOf(3) });

  await pressEach('Porch', 'Forget', 'Forget');

  expect(places()).toEqual([960]);
});

test("a show's old alignment can be made the porch", async () => {
  const oldAlignment = porchOf(2, { mirrored: true });
  await openAlign({ porch: porchOf(5), oldAlignment });

  await pressEach('Porch', "This show's old alignment", 'Back', 'Done');

  expect(stageScene()).toMatchObject(oldAlignment);
});

test('canceling asks before it discards an alignment', async () => {
  await openAlign();
  await pressEach('Move', 'Right', 'Back');

  await pressEach('Cancel aligning', 'Discard');

  expect(places()).toEqual([960]);
});

test('Play is waiting after a long spell of aligning', async () => {
  await openProjector();
  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Align'));
  act(() => jest.advanceTimersByTime(5000));

  fireEvent.press(screen.getByLabelText('Cancel aligning'));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
