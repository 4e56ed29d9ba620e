import { screen } from '@testing-library/react-native';

import { isChosen, openLyrics, singersFrom } from '../support/directing';
import { listenFor } from '../support/listenFor';
import { press } from '../support/press';

async function splitFirstPhrase(services) {
  await press('Play from Phrase 1');
  await listenFor(services, 1000);
  await press('Split at the playhead');
}

test('without lyrics, a phrase can be given to any pumpkin', async () => {
  const { services } = await openLyrics({ shareMode: 'solo' });

  await press('Phrase 2: pumpkin 3', 'checkbox');

  expect(await singersFrom('Phrase 2', services)).toEqual([3]);
});

test('nobody sings a muted phrase', async () => {
  const { services } = await openLyrics({ shareMode: 'together' });

  await press('Play from Phrase 1');
  await press('Mute Phrase 1');

  expect(await singersFrom('Phrase 1', services)).toEqual([]);
});

test('a split starts a new phrase at the playhead', async () => {
  const { services } = await openLyrics();

  await splitFirstPhrase(services);

  expect(screen.getByLabelText('Play from Phrase 2')).toHaveTextContent(/^0:02\.0/);
});

test('a split phrase can be joined again', async () => {
  const { services } = await openLyrics();
  await splitFirstPhrase(services);

  await press('Join Phrase 2');

  expect(screen.getByLabelText('Play from Phrase 2')).toHaveTextContent(/^0:04\.0/);
});

test('splitting between phrases says where the playhead must be', async () => {
  const { services } = await openLyrics();
  await press('Play from Phrase 1');
  await listenFor(services, 2500);

  await press('Split at the playhead');

  expect(await screen.findByText(/into the middle of a phrase/)).toBeOnTheScreen();
});

test("undoing a split of the last phrase closes the second half's panel", async () => {
  const { services } = await openLyrics({ phrases: [{ startMs: 1000, endMs: 3000 }] });
  await splitFirstPhrase(services);

  await press('Undo');

  expect(screen.getByLabelText('Paste words')).toBeOnTheScreen();
});

test('undo takes back only the last change', async () => {
  const { services } = await openLyrics();
  await press('Phrase 1: pumpkin 2', 'checkbox');
  await press('Phrase 1: pumpkin 3', 'checkbox');

  await press('Undo');

  expect(await singersFrom('Phrase 1', services)).toEqual([2]);
});

test('redo makes an undone change again', async () => {
  await openLyrics();
  await press('Phrase 1: pumpkin 2', 'checkbox');
  await press('Undo');

  await press('Redo');

  expect(await isChosen('Phrase 1: pumpkin 2')).toBe(true);
});

test('directions are kept after leaving the screen', async () => {
  await openLyrics();
  await press('Phrase 1: pumpkin 2', 'checkbox');

  await press('Back');
  await press('Lyrics');

  expect(await isChosen('Phrase 1: pumpkin 2')).toBe(true);
});

test('a song without singing says so in place of its phrases', async () => {
  await openLyrics({ phrases: [] });

  expect(await screen.findByRole('heading', { name: 'No singing found' })).toBeOnTheScreen();
});
