import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { openListening, sing } from '../support/liveVoice';
import { midiFile, note, words } from '../support/midiFile';
import { press } from '../support/press';
import { pressControl } from '../support/projector';
import { stagePoses } from '../support/stagePoses';
import { TEST_SONG } from '../support/testSong';

const KAR = midiFile([[note(0, 4000)], words('text', ['\\Pump', 'kin ', 'pie', '/for me'])]);

const openKaraoke = () => openListening('Karaoke');
const openMouths = () => stagePoses().map(({ mouth }) => mouth.viseme !== 'rest');

async function chooseBacking(services, name, bytes) {
  services.picker.willPick(name, bytes);
  await press('Choose audio or MIDI');
}

async function recordTake() {
  const services = await openKaraoke();
  await press('Sing');
  await sing(services, 2000);
  await press('Pause');
  return services;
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
  await press('Turns', 'radio');

  await sing(services);
  expect(openMouths()).toEqual([true, false, false]);
  await sing(services);
  expect(openMouths()).toEqual([false, true, false]);
});

test('the projected pumpkins follow the voice too', async () => {
  const services = await openKaraoke();
  await press('Together', 'radio');
  await press('Projector');

  await sing(services);

  expect(openMouths()).toEqual([true, true, true]);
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

test('singing to the projector without a take uses up the free minute too', async () => {
  const services = await openKaraoke();
  await press('Projector');

  for (let note = 0; note < 42; note++) await sing(services, 2000);

  expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

test('leaving Karaoke releases the microphone', async () => {
  const { microphone } = await openKaraoke();

  await press('Back');

  await waitFor(() => expect(microphone.isOpen()).toBe(false));
});

describe('backing tracks', () => {
  test("a .kar file's syllables light up as the music plays", async () => {
    const services = await openKaraoke();
    await chooseBacking(services, 'Pie.kar', KAR);
    await screen.findByText('for me');
    await press('Sing');

    services.soundGraphs.advance(900);

    await waitFor(() => expect(screen.getByTestId('lit words')).toHaveTextContent('Pumpkin'));
  });

  test("words that aren't Unicode are shown once their encoding is chosen", async () => {
    const services = await openKaraoke();
    await chooseBacking(
      services,
      'Old.mid',
      midiFile([[note(0, 900), words('lyrics', ['Fr\xe8', 're'])]]),
    );

    await press('Western European');

    expect(screen.getByText('Frère')).toBeOnTheScreen();
  });

  test.each([
    ['Cut.kar', KAR.slice(0, 40), /is cut short/],
    ['Page.mid', '<!doctype html>', /isn't a MIDI file/],
    ['Notes.mp3', 'Buy candy', /isn't audio/],
  ])('%s is refused with the reason', async (name, bytes, reason) => {
    await chooseBacking(await openKaraoke(), name, bytes);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  test('an .lrc file prompts the lines of an audio file', async () => {
    const services = await openKaraoke();
    await chooseBacking(services, 'Porch.m4a', TEST_SONG.bytes);
    services.picker.willPick('Porch.lrc', '[00:00.50]One\n[00:01.50]Two\n[00:09.00]Three');
    await press('Choose an .lrc file');
    await screen.findByText('One');
    await press('Sing');

    await listenFor(services, 2000);

    expect(screen.getByTestId('lit words')).toHaveTextContent('Two');
  });

  test('an audio file is gone from storage after leaving', async () => {
    const services = await openKaraoke();
    await chooseBacking(services, 'Porch.m4a', TEST_SONG.bytes);
    await screen.findByText('Porch');

    await press('Back');

    await waitFor(async () => expect(await services.files.list('cache')).toEqual([]));
  });

  describe('while an audio file is being decoded', () => {
    async function startDecoding() {
      const services = await openKaraoke();
      const { decodeToWav } = services.decoder;
      let finishDecoding;
      services.decoder.decodeToWav = (...paths) =>
        new Promise((resolve) => (finishDecoding = () => decodeToWav(...paths).then(resolve)));
      await chooseBacking(services, 'Porch.m4a', TEST_SONG.bytes);
      await waitFor(() => expect(finishDecoding).toBeDefined());
      return { files: services.files, finishDecoding };
    }

    test.each(['Sing', 'Projector'])('%s waits for it', async (name) => {
      await startDecoding();

      expect(screen.getByRole('button', { name })).toBeDisabled();
    });

    test('leaving leaves none of it in storage', async () => {
      const { files, finishDecoding } = await startDecoding();

      await press('Back');
      await act(finishDecoding);

      await waitFor(async () => expect(await files.list('cache')).toEqual([]));
    });
  });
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

  test.each(['Back', 'Start over', 'Choose audio or MIDI'])(
    '%s asks before discarding it',
    async (button) => {
      await recordTake();

      await press(button);
      await press('Keep it');

      expect(screen.getByLabelText('0:02 recorded')).toBeOnTheScreen();
    },
  );

  test('it stops at the free minute, and is still there behind the Unlock prompt', async () => {
    const services = await openKaraoke();
    await press('Sing');

    await sing(services, 62_000);
    await press('Buy');
    await press('Done');

    expect(await screen.findByLabelText('1:00 recorded')).toBeOnTheScreen();
  });

  test('Make video takes it through analysis to Render', async () => {
    await recordTake();

    await press('Make video');

    expect(await screen.findByRole('radio', { name: /720p/ })).toBeOnTheScreen();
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
