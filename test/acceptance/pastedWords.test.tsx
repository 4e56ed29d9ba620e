import { fireEvent, screen } from '@testing-library/react-native';

import { encodeAnalysis } from '../../src/analysis/trackFile';
import { writeWhole } from '../../src/lib/writeWhole';
import { decodedPath, trackPath } from '../../src/storage/paths';
import { analysisSinging } from '../support/analysisSinging';
import { singersFrom } from '../support/directing';
import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { press, tap } from '../support/press';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { TEST_SONG } from '../support/testSong';

async function storeAnalysis({ files }, song) {
  const track = encodeAnalysis(await analysisSinging(['Light the candle', 'Lift the lid']));
  await writeWhole(files, trackPath(song.id), (file) => file.append(track));
}

async function paste(text, prepareSong = storeAnalysis) {
  const services = createTestServices();
  const { song } = await seedShow(services, { pumpkinCount: 3, shareMode: 'turns' });
  await prepareSong(services, song);
  await launchApp(services);
  await press('Open Test Show');
  await press('Lyrics');
  await press('Paste words');
  fireEvent.changeText(screen.getByLabelText("The song's words"), text);
  return services;
}

test('pasted words become lines that the pumpkins take turns at', async () => {
  const services = await paste('[Verse 1]\nLight the candle\nLift the lid');

  await press('Time the words');

  expect(await singersFrom('Line 2', services)).toEqual([2]);
});

test("another song's words are refused, and stay in the form", async () => {
  await paste('Five ghosts are whooshing');

  await press('Time the words');
  await screen.findByText(/don't sound like the words of this song/);
  await press('Cancel');

  expect(screen.getByDisplayValue('Five ghosts are whooshing')).toBeOnTheScreen();
});

test('a tap beside the dialog leaves the timing running', async () => {
  const { assets } = await paste('Light the candle');
  jest.spyOn(assets, 'read').mockReturnValueOnce(new Promise(() => {}));
  await press('Time the words');

  await tap(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));

  expect(screen.getByText('Timing the words')).toBeOnTheScreen();
});

test('going back asks before it discards typed words', async () => {
  await paste('Boo');

  await press('Back');

  expect(screen.getByText('Discard these words?')).toBeOnTheScreen();
});

test('words in another script are timed by tapping along', async () => {
  const services = await paste('点灯\n开盖');
  await press('Time the words');
  await press('Tap along');

  await press('Play the song');
  await listenFor(services, 1000);
  await press('It starts now');
  await listenFor(services, 3000);
  await press('It starts now');
  await press('Save');

  expect(await singersFrom('Line 2', services)).toEqual([2]);
});

test('a song whose analysis has no phones is analyzed again for its words', async () => {
  await paste(TEST_SONG.words, async ({ files }, song) => {
    await writeWhole(files, song.localPath, (file) => file.append(TEST_SONG.bytes));
    await files.remove(decodedPath(song.id));
  });

  await press('Time the words');

  expect(
    await screen.findByLabelText('Play from Line 2', {}, { timeout: 60_000 }),
  ).toBeOnTheScreen();
});
