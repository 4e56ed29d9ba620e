import { screen, waitFor } from '@testing-library/react-native';

import { openLibrary } from '../../src/storage/library';
import { launchApp } from '../support/launchApp';
import { openListening, sing } from '../support/liveVoice';
import { porchOf } from '../support/porch';
import { press } from '../support/press';
import { pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { stagePoses, stageScene } from '../support/stagePoses';

const openKaraoke = () => openListening('Karaoke');
const openMouths = () => stagePoses().map(({ mouth }) => mouth.viseme !== 'rest');

async function chooseMode(mode) {
  await press(/^More,/);
  await press(mode, 'radio');
}

async function recordTake() {
  const services = await openKaraoke();
  await press('Sing');
  await sing(services, 2000);
  await press('Pause');
  return services;
}

async function makeVideo() {
  await press('Make video');
  await screen.findByRole('radio', { name: /720p/ });
}

describe('with the microphone denied', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    services.microphone.allowed = false;
    await press('Karaoke');
  });

  test('Karaoke explains why it is needed', async () => {
    expect(await screen.findByText(/They need the microphone/)).toBeOnTheScreen();
  });

  test("Karaoke offers the phone's settings", async () => {
    await press('Open settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

test("the pumpkins take turns at the singer's pauses", async () => {
  const services = await openKaraoke();
  await chooseMode('Turns');

  await sing(services);
  expect(openMouths()).toEqual([true, false, false]);
  await sing(services);
  expect(openMouths()).toEqual([false, true, false]);
});

test('the projected pumpkins follow the voice too', async () => {
  const services = await openKaraoke();
  await chooseMode('Together');
  await press('Projector');

  await sing(services);

  expect(openMouths()).toEqual([true, true, true]);
});

test('karaoke lights the whole porch, and a pumpkin with no part listens', async () => {
  const services = createTestServices();
  await seedShow(services, { durationMs: 500, porch: porchOf(4) });
  await launchApp(services);
  await press('Karaoke');
  await chooseMode('Together');
  await press('Decrease Singers');
  await press('Projector');

  await sing(services);

  expect(stageScene()).toMatchObject(porchOf(4));
  expect(openMouths()).toEqual([true, true, true, false]);
});

test('a take that is started on the projector carries on after leaving it', async () => {
  const services = await openKaraoke();
  await press('Projector');
  await pressControl('Sing');
  await sing(services);

  await pressControl('Exit');
  await sing(services);

  expect(screen.getByLabelText('0:02 recorded')).toBeOnTheScreen();
});

test('singing to the projector without a take stops at the free minute too', async () => {
  const services = await openKaraoke();
  await press('Projector');

  for (let note = 0; note < 42; note++) await sing(services, 2000);

  expect(screen.getByText(/That was the free minute/)).toBeOnTheScreen();
  expect(openMouths()).toEqual([false, false, false]);
});

test('leaving Karaoke releases the microphone', async () => {
  const { microphone } = await openKaraoke();

  await press('Back');

  await waitFor(() => expect(microphone.isOpen()).toBe(false));
});

test.each([
  ['taken by a call', { busy: true }],
  ['no longer allowed', { allowed: false }],
])('a take pauses when the microphone is %s', async (_, problem) => {
  const services = await openKaraoke();
  await press('Sing');
  await sing(services);

  Object.assign(services.microphone, { device: 'none', ...problem });

  expect(await screen.findByRole('button', { name: 'Keep singing' })).toBeDisabled();
});

describe('the recording', () => {
  test('nothing is written unless a video is made', async () => {
    const services = await openKaraoke();
    const createFile = jest.spyOn(services.files, 'create');
    services.database.beforeSave = jest.fn();

    await press('Sing');
    await sing(services, 5000);
    await press('Back');
    await press('Discard');

    expect(createFile).not.toHaveBeenCalled();
    expect(services.database.beforeSave).not.toHaveBeenCalled();
  });

  test.each(['Back', 'Start over', 'Add a song'])(
    '%s asks before discarding it',
    async (button) => {
      await recordTake();

      await press(button);
      await press('Keep it');

      expect(screen.getByLabelText('0:02 recorded')).toBeOnTheScreen();
    },
  );

  test('it stops at the free minute, and carries on after buying', async () => {
    const services = await openKaraoke();
    await press('Sing');

    await sing(services, 62_000);
    await press('Buy');
    await press('Done');
    await press('Keep singing');
    await sing(services, 2000);

    expect(screen.getByLabelText('1:02 recorded')).toBeOnTheScreen();
  });

  test('a second Make video has the cast that was chosen after the first', async () => {
    const services = await recordTake();
    await makeVideo();
    await press('Back');

    await chooseMode('Together');
    await makeVideo();

    expect((await openLibrary(services)).shows.all()).toMatchObject([{ shareMode: 'together' }]);
  });

  test('it is kept if the disk is too full to save it', async () => {
    const { files } = await recordTake();
    jest.spyOn(files, 'create').mockRejectedValue(new Error('ENOSPC'));
    jest.spyOn(files, 'freeBytes').mockResolvedValue(0);

    await press('Make video');

    expect(await screen.findByText(/isn't enough free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('0:02 recorded')).toBeOnTheScreen();
  });
});
