import { act, fireEvent, screen } from '@testing-library/react-native';

import { listenFor } from '../support/listenFor';
import { porchOf } from '../support/porch';
import { press } from '../support/press';
import { openProjector, pressControl } from '../support/projector';
import { stagePoses, stageScene } from '../support/stagePoses';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Only the sound then moves the faces on, however slow the test runs. */
const stopWallClock = () => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());

const mouthIsOpen = () => stagePoses()[0].mouth.openness > 0.5;

test('the projected mouth moves only while there is singing', async () => {
  const { services } = await openProjector({ phrases: [{ startMs: 1000, endMs: 2000 }] });
  await pressControl('Play');
  stopWallClock();

  const seen = [];
  for (const ms of [500, 1000, 1000]) {
    await listenFor(services, ms);
    seen.push(mouthIsOpen());
  }

  expect(seen).toEqual([false, true, false]);
});

test('React does not render the stage again while a song plays', async () => {
  const { services } = await openProjector();
  await pressControl('Play');
  fireEvent.press(screen.getByLabelText('Hide controls'));
  await listenFor(services, 2000);
  const before = stageScene();

  await listenFor(services, 5000);

  expect(stageScene()).toBe(before);
});

test('the controls hide three seconds after a tap', async () => {
  await openProjector();
  await press('Hide controls');
  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Show controls'));

  act(() => jest.advanceTimersByTime(2900));
  expect(screen.getByLabelText('Exit')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(100));
  expect(screen.queryByLabelText('Exit')).toBeNull();
});

test('the screen stays awake until the projector is left', async () => {
  const { services } = await openProjector();
  expect(services.system.awakeHolds).toBe(1);

  await pressControl('Exit');

  expect(services.system.awakeHolds).toBe(0);
});

test('leaving the projector stops the song', async () => {
  const { services } = await openProjector();
  await pressControl('Play');
  await listenFor(services, 500);

  await pressControl('Exit');

  expect(services.audio.streams.size).toBe(0);
});

test('Sync happens on the aligned faces', async () => {
  await openProjector({ porch: porchOf(3) });

  await pressControl('Sync');

  expect(stageScene()).toMatchObject({ ...porchOf(3), fill: true });
});

test('a song carries on after Sync', async () => {
  await openProjector();
  await pressControl('Play');
  await pressControl('Sync');

  await press('Done');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('calling the mouth early makes it wait 20 ms longer for the click', async () => {
  const { services } = await openProjector();
  await pressControl('Sync');
  await press('Too early');
  await screen.findByLabelText('Stop the click');
  const wallClock = stopWallClock();

  await listenFor(services, 1000);
  wallClock.mockReturnValue(Date.now() + 19);
  expect(mouthIsOpen()).toBe(false);
  wallClock.mockReturnValue(Date.now() + 1);
  expect(mouthIsOpen()).toBe(true);
});
