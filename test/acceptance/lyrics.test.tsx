import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { isChosen, openLyrics, singersFrom } from '../support/directing';
import { press } from '../support/press';

const PLAIN =
  '[00:01.00]Light the candle\n[00:04.00]Lift the lid\n[00:07.00]Boo\n[00:10.00]Goodnight\n';
const LINE_3_TO_PUMPKIN_2 = PLAIN.replace('Boo', 'v2: Boo');
const MALFORMED = '[00:07.00]v3: Fine\n[00:1O.00 Broken';

async function importLyrics(content) {
  const { services } = await openLyrics({ shareMode: 'together' });
  services.picker.willPick('song.lrc', content);
  await press('Open file');
  return services;
}

async function replaceLyrics(services, content) {
  services.picker.willPick('other.lrc', content);
  await press('Lyrics options');
  await press('Open a file');
}

test('only pumpkin 2 sings a line that the file assigns to it', async () => {
  const services = await importLyrics(LINE_3_TO_PUMPKIN_2);

  expect(await singersFrom('Line 2', services)).toEqual([1, 2, 3]);
  expect(await singersFrom('Line 3', services)).toEqual([2]);
  expect(await singersFrom('Line 4', services)).toEqual([1, 2, 3]);
});

test('a malformed file is reported by line number', async () => {
  await importLyrics(MALFORMED);

  expect(await screen.findByText(/^Line 2 has a broken timestamp/)).toBeOnTheScreen();
});

test('a malformed file leaves the show unchanged', async () => {
  const services = await importLyrics(LINE_3_TO_PUMPKIN_2);

  await replaceLyrics(services, MALFORMED);
  await press('OK');

  expect(await singersFrom('Line 3', services)).toEqual([2]);
});

test('a line goes to the pumpkins that are toggled on it', async () => {
  const services = await importLyrics(PLAIN);

  await press('Line 2: pumpkin 1', 'checkbox');
  await press('Line 2: pumpkin 3', 'checkbox');

  expect(await singersFrom('Line 2', services)).toEqual([1, 3]);
});

test('a singer above the pumpkin count gets a warning', async () => {
  await importLyrics('[00:01.00]v2,5: Boo');

  expect(await screen.findByText("Pumpkin 5 isn't on stage")).toBeOnTheScreen();
});

test("a file that isn't Unicode is read in the encoding that the user picks", async () => {
  await importLyrics(Buffer.from('[00:01.00]Un café noir', 'latin1'));

  await press('Western European');

  expect(await screen.findByText('Un café noir')).toBeOnTheScreen();
});

test('a refused file leaves no copy behind', async () => {
  const services = await importLyrics(Buffer.alloc(2_000_000, 'a'));

  await screen.findByText(/over 1 MB/);

  expect(await act(() => services.files.list('cache/picked'))).toEqual([]);
});

test('replacing the lyrics shows the new lines alone', async () => {
  const services = await importLyrics(PLAIN);

  await replaceLyrics(services, '[00:01.00]Trick or treat');

  await screen.findByText('Trick or treat');
  expect(screen.queryByText('Lift the lid')).toBeNull();
});

test('removing the lyrics gives their lines back to the sharing mode', async () => {
  const services = await importLyrics(LINE_3_TO_PUMPKIN_2);

  await press('Lyrics options');
  await press('Remove');

  expect(await singersFrom('Phrase 3', services)).toEqual([1, 2, 3]);
});

test('undo brings removed lyrics back with their singers', async () => {
  await importLyrics(LINE_3_TO_PUMPKIN_2);
  await press('Lyrics options');
  await press('Remove');

  await press('Undo');

  expect(await isChosen('Line 3: pumpkin 2')).toBe(true);
});

test('shared lyrics carry the singers and the timing that the user set', async () => {
  const { files, sharing } = await importLyrics('[00:01.00]Light the candle\n[00:04.00]Boo');
  await press('Line 2: all pumpkins', 'checkbox');
  await press('Lyrics options');
  await press('Move all lines');
  await press('Move all lines 1 s later');
  await press('Move all lines 0.1 s earlier');

  await press('Lyrics options');
  await press('Share the lyrics');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [path] = sharing.shareFile.mock.lastCall;
  const shared = await act(() => files.read(path));
  expect(Buffer.from(shared).toString()).toBe(
    '[ti:Test Song]\n[00:01.90]Light the candle\n[00:04.90]all: Boo\n',
  );
});

test('of a thousand lines, only those near the screen are rendered', async () => {
  await importLyrics(Array.from({ length: 1000 }, (_, second) => `[0:${second}]Boo`).join('\n'));

  expect((await screen.findAllByText('Boo')).length).toBeLessThan(30);
});

test('a shared file is named after the song', async () => {
  const { sharing } = await importLyrics(PLAIN);

  await press('Lyrics options');
  await press('Share the lyrics');

  await waitFor(() => expect(sharing.shareFile.mock.lastCall[0]).toMatch(/\/Test Song\.lrc$/));
});

test('only the pumpkins on stage have toggles', async () => {
  await importLyrics(PLAIN);

  expect(await screen.findAllByRole('checkbox', { name: /^Line 1: pumpkin/ })).toHaveLength(3);
});

test('choosing the singer of a line with no repeats opens no panel over the list', async () => {
  await importLyrics(PLAIN);

  await press('Line 1: pumpkin 3', 'checkbox');

  expect(screen.queryByLabelText("Edit this line's words")).toBeNull();
});

test("one tap gives a line's singers to every line with the same words", async () => {
  await importLyrics(PLAIN.replace('Goodnight', 'Light the candle!'));
  await press('Line 1: pumpkin 3', 'checkbox');

  await press('Use these singers for all 2 lines with these words');

  expect(await isChosen('Line 4: pumpkin 3')).toBe(true);
});

test('replacing the lyrics keeps the singers of lines that match', async () => {
  const services = await importLyrics(PLAIN);
  await press('Line 2: pumpkin 3', 'checkbox');

  await replaceLyrics(services, PLAIN.replace('Boo', 'Booo'));

  await screen.findByText('Booo');
  expect(await isChosen('Line 2: pumpkin 3')).toBe(true);
});

test("a line's start is moved with the lines in view", async () => {
  await importLyrics(PLAIN);
  await press('Play from Line 2');

  await press('Move line 2 0.1 s earlier');

  expect(screen.getByText('0:03.9')).toBeOnTheScreen();
});

test("a line's words can be corrected", async () => {
  await importLyrics(PLAIN);
  await press('Play from Line 3');

  await press("Edit this line's words");
  fireEvent.changeText(screen.getByLabelText('Words'), 'Boo hoo');
  await press('Save');

  expect(await screen.findByText('Boo hoo')).toBeOnTheScreen();
});
