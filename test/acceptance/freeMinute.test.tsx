import { screen } from '@testing-library/react-native';

import { listenFor } from '../support/listenFor';
import { openShow } from '../support/openShow';
import { press } from '../support/press';
import { openProjector, pressControl } from '../support/projector';
import { posesAfter } from '../support/stagePoses';

const LONG_SONG = { durationMs: 90_000, phrases: [{ startMs: 500, endMs: 30_000 }] };

const unlockPrompt = () => screen.queryByText('That was the free minute.');

async function projectFor(ms) {
  const { services } = await openProjector(LONG_SONG);
  await pressControl('Play');
  await listenFor(services, ms);
  return services;
}

test('the free projector is still playing just short of a minute', async () => {
  const { audio } = await projectFor(59_750);

  expect(audio.streams.size).toBe(1);
  expect(unlockPrompt()).toBeNull();
});

test('the free projector stops at 60 s and shows Unlock', async () => {
  const { audio } = await projectFor(60_000);

  expect(audio.streams.size).toBe(0);
  expect(unlockPrompt()).toBeOnTheScreen();
});

test("the projector's prompt leads to Buy", async () => {
  await projectFor(60_000);

  await press('Unlock');

  expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
});

test('after the limit a new minute begins', async () => {
  await projectFor(60_000);

  await press('Not now');

  expect(await screen.findByText('1:00 of free play left')).toBeOnTheScreen();
});

test('after the limit the song starts from the top', async () => {
  const services = await projectFor(60_000);

  await press('Not now');
  await pressControl('Play');

  const [pose] = await posesAfter(services, 1000);
  expect(pose.singing).toBe(true);
});

test('pausing and restarting do not reset the minute', async () => {
  const services = await projectFor(40_000);

  await pressControl('Pause');
  await pressControl('Restart');
  await listenFor(services, 20_000);

  expect(unlockPrompt()).toBeOnTheScreen();
});

test('previewing in the editor counts toward the projector’s minute', async () => {
  const { services } = await openShow(LONG_SONG);
  await press('Play');
  await listenFor(services, 45_000);

  await press('Projector');
  await pressControl('Play');
  await listenFor(services, 15_000);

  expect(unlockPrompt()).toBeOnTheScreen();
});

test('the time left goes away with the projector’s controls', async () => {
  await openProjector(LONG_SONG);
  expect(screen.getByText(/of free play left/)).toBeOnTheScreen();

  await press('Hide controls');

  expect(screen.queryByText(/of free play left/)).toBeNull();
});
