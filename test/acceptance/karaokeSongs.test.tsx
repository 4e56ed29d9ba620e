import { screen, waitFor } from '@testing-library/react-native';

import { openLibrary } from '../../src/storage/library';
import { launchApp } from '../support/launchApp';
import { listenFor } from '../support/listenFor';
import { openListening, sing } from '../support/liveVoice';
import { midiFile, note, words } from '../support/midiFile';
import { press } from '../support/press';
import { pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';
import { posesAfter, stagePoses } from '../support/stagePoses';
import { writeTone } from '../support/writeTone';

const KAR = midiFile([[note(0, 4000)], words('text', ['\\Pump', 'kin ', 'pie', '/for me'])]);
const LINES = ['Trick or', 'treat'].map((text, at) => ({
  tMs: 1000 * (at + 1),
  text,
  singers: [],
}));

const litWords = () => screen.getByTestId('lit words');

async function addFile(services, name, bytes) {
  services.picker.willPick(name, bytes);
  await press('Add a song');
  await press('Audio or MIDI file');
  return services;
}

const openFile = async (name, bytes) => addFile(await openListening('Karaoke'), name, bytes);

describe('Sing this', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    const { show } = await seedShow(services, { pumpkinCount: 4, shareMode: 'solo' });
    const library = await openLibrary(services);
    const lyrics = { sourceName: 'Boo.lrc', lines: LINES, shiftMs: 0 };
    library.directions.put({ id: show.id, lyrics, phraseEdits: [] });
    await library.saved();
    await launchApp(services);
    await press(`Open ${show.name}`);
    await press(/^More,/);
    await press('Sing this');
    await screen.findByRole('button', { name: 'Sing', disabled: false });
  });

  test("brings the show's cast", () => {
    expect(stagePoses()).toHaveLength(4);
  });

  test("lights the show's words one by one, with the pickers out of the way", async () => {
    await press('Sing');

    await listenFor(services, 1200);

    expect(litWords()).toHaveTextContent('Trick');
    expect(screen.queryByLabelText('Add a song')).toBeNull();
  });

  test("sways on the backing's beat", async () => {
    await press('Sing');

    const poses = await posesAfter(services, 1500);

    expect(poses.map(({ swayDeg }) => Math.round(swayDeg))).toEqual([0, -4, -4, -4]);
  });

  test('puts the words on the projector only when asked', async () => {
    await press('Projector');
    expect(screen.queryByText('treat')).toBeNull();

    await pressControl('Show words');

    expect(screen.getByText('treat')).toBeOnTheScreen();
  });

  test('keeps a take with its words, under a name of its own', async () => {
    await press('Sing');
    await listenFor(services, 1200);
    await sing(services);
    await press('Pause');

    await press('Make video');
    await screen.findByRole('radio', { name: /720p/ });

    const { shows, directions } = await openLibrary(services);
    const take = shows.all().find(({ name }) => name === 'Test Show (karaoke)');
    expect(directions.get(take.id).lyrics.lines).toMatchObject([LINES[0]]);
  });
});

test('a picked audio file can be sung, without its singer, once it is analyzed', async () => {
  const services = await openListening('Karaoke');
  await writeTone(services.files, 'tone.wav', 1000);

  await addFile(services, 'Porch.wav', await services.files.read('tone.wav'));

  expect(await screen.findByLabelText('Original singer')).toHaveAccessibilityValue({ text: 'Off' });
});

test("a .kar file's syllables light up as the music plays", async () => {
  const services = await openFile('Pie.kar', KAR);
  await screen.findByText('for me');
  await press('Sing');

  services.soundGraphs.advance(900);

  await waitFor(() => expect(litWords()).toHaveTextContent('Pumpkin'));
});

test("words that aren't Unicode are shown once their encoding is chosen", async () => {
  await openFile('Old.mid', midiFile([[note(0, 900), words('lyrics', ['Fr\xe8', 're'])]]));

  await press('Western European');

  expect(await screen.findByText('Frère')).toBeOnTheScreen();
});

test('a MIDI file with no words says so, and takes them from an .lrc file', async () => {
  const services = await openFile('Bare.mid', midiFile([[note(0, 4000)]]));
  await screen.findByText('No words');
  services.picker.willPick('Bare.lrc', '[00:00.50]Boo hoo');

  await press('Add words');

  expect(await screen.findByText('Boo hoo')).toBeOnTheScreen();
});

test.each([
  ['Cut.kar', KAR.slice(0, 40), /is cut short/],
  ['Notes.mp3', 'Buy candy', /isn't audio/],
])('%s is refused with the reason', async (name, bytes, reason) => {
  await openFile(name, bytes);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});

test('Next song moves on to the one that was lined up', async () => {
  const services = await openFile('Bare.mid', midiFile([[note(0, 4000)]]));
  await addFile(services, 'Pie.kar', KAR);
  await screen.findByText('Pie');
  await press('Projector');

  await pressControl('Next song');
  await pressControl('Exit');

  expect(screen.getByText('for me')).toBeOnTheScreen();
});
