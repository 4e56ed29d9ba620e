import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { expectToFit, expectToFitAfter, tapThrough } from './expectToFit';
import { layOut } from './layOut';
import { textOf } from './measureText';
import { SIDEWAYS, SMALL } from './phones';
import { encodeAnalysis } from '../../src/analysis/trackFile';
import { App } from '../../src/App';
import { writeWhole } from '../../src/lib/writeWhole';
import { openLibrary } from '../../src/storage/library';
import { trackPath } from '../../src/storage/paths';
import { analysisSinging } from '../support/analysisSinging';
import { launchApp } from '../support/launchApp';
import { sing } from '../support/liveVoice';
import { porchOf } from '../support/porch';
import { seedShow } from '../support/seedShow';
import { seedVideo } from '../support/seedVideo';
import { createTestServices } from '../support/services';

const NAME = 'The Night the Pumpkins Woke Elm Street';
const OPEN = `Open ${NAME}`;
const OPTIONS = `Options for ${NAME}`;
const REFERENCE = 'M4WD-9KQX-20HB';
const LYRICS =
  '[00:01.00]v2: Light the candle, lift the lid\n[00:04.00]Light the candle, lift the lid';

const never = () => new Promise(() => {});

/** A long name and six pumpkins take the most room. */
async function launchCrowded(seedMore = () => {}) {
  const services = createTestServices();
  const { showId } = await seedShow(services, { name: NAME, pumpkinCount: 6, porch: porchOf(6) });
  const library = await openLibrary(services);
  await seedVideo(library, services.files, showId);
  await seedMore(library, showId, services);
  await library.saved();
  return launchApp(services);
}

async function expectToFitOnceShown(text) {
  await screen.findByText(text);
  await expectToFit();
}

async function expectToFitProjectedAfter(...names) {
  await tapThrough(...names);
  await expectToFit(SIDEWAYS);
}

test('the screens of a new install fit', async () => {
  const { microphone } = await launchApp();
  microphone.allowed = false;

  await expectToFit();
  await expectToFitAfter('Help: More ways to play');
  await expectToFitAfter('Got it', 'Playlist');
  await expectToFitAfter('Back', 'Karaoke');
});

test('the Library and its dialogs fit', async () => {
  await launchCrowded();

  await expectToFit();
  await expectToFitAfter(OPTIONS);
  await expectToFitAfter('Rename');
  await expectToFitAfter('Cancel', OPTIONS, 'Send');
  await expectToFitAfter('Cancel', OPTIONS, 'Delete');
});

test("the Library's search and an import fit", async () => {
  const { picker } = await launchCrowded(({ shows }, showId) => {
    for (const id of 'abcd') shows.put({ ...shows.get(showId), id });
  });

  await expectToFitAfter('Search');
  await act(async () => picker.shareFiles({ [`${NAME}.mp3`]: never() }));
  await expectToFitOnceShown('Cancel');
});

test('an analysis fits, on its card and in its sheet', async () => {
  await launchCrowded(({ songs }, _, services) => {
    songs.put({ ...songs.all()[0], analysisState: 'failed' });
    services.models = { ...services.models, open: never };
  });

  await expectToFit();
  await expectToFitAfter('Analyze again');
});

test('the warning of a failed save fits', async () => {
  const { database } = await launchCrowded();
  database.beforeSave = () => Promise.reject(new Error('database or disk is full'));

  await tapThrough(OPTIONS, 'Duplicate');

  await expectToFitOnceShown(/changes aren't saved/);
});

test("a library that can't be read is explained in a screen that fits", async () => {
  const services = createTestServices();
  services.database.text = 'nonsense';
  render(<App services={services} />);

  await expectToFitOnceShown("Couldn't open your shows");
  await expectToFitAfter('Start a new library');
});

test('the Show Editor, Start and end, and the Face Editor fit', async () => {
  await launchCrowded();

  await tapThrough(OPEN);
  await screen.findByLabelText('Timeline');
  await expectToFitAfter(/^More,/);
  await expectToFitAfter(/^Start and end,/);
  await expectToFitAfter('Done', 'Edit pumpkin 1');
});

test('with 640 points between the system bars, Faces peeks into the Show Editor', async () => {
  await launchCrowded();
  await tapThrough(OPEN);
  await screen.findByLabelText('Timeline');
  const phone = { ...SMALL, height: 640 + SMALL.insets.top + SMALL.insets.bottom };
  await expectToFit([phone]);

  const viewsIn = (view) => [view, ...view.children.flatMap(viewsIn)];
  const views = viewsIn(layOut(screen.toJSON(), phone));
  const area = views.find(({ style }) => style.overflow === 'scroll');
  const label = views.find(({ element }) => element.type === 'Text' && textOf(element) === 'Faces');

  expect(area.box.bottom - label.box.top).toBeGreaterThanOrEqual(12);
});

test('Lyrics fits, with phrases and with lines', async () => {
  const { picker } = await launchCrowded();
  picker.willPick(`${NAME}.lrc`, LYRICS);

  await tapThrough(OPEN, /^Lyrics/);
  await expectToFitOnceShown('Who sings what');
  await expectToFitAfter('Play from Phrase 1', 'Pause');
  await expectToFitAfter('Close', 'Open file', 'Line 1: pumpkin 3');
  await expectToFitAfter("Edit this line's words");
  await expectToFitAfter('Cancel', 'Lyrics options');
  await expectToFitAfter('Move all lines');
});

test('The words and Tap along fit', async () => {
  await launchCrowded(async ({ songs }, _, { files }) => {
    const track = encodeAnalysis(await analysisSinging(['Boo']));
    await writeWhole(files, trackPath(songs.all()[0].id), (file) => file.append(track));
  });

  await expectToFitAfter(OPEN, /^Lyrics/, 'Paste words');
  fireEvent.changeText(screen.getByLabelText("The song's words"), '点灯\n开盖');
  await tapThrough('Time the words');
  await expectToFitOnceShown('Tap along');
  await expectToFitAfter('Tap along');
});

test("the projector's controls fit", async () => {
  await launchCrowded();

  await expectToFitProjectedAfter(OPEN, 'Projector');
  await expectToFitProjectedAfter('Help');
  await expectToFitProjectedAfter('Sync');
  await expectToFitProjectedAfter('Done', 'Align');
  await expectToFitProjectedAfter('Fit', 'Bigger');
  await expectToFitProjectedAfter('Back', 'Cancel');
});

test('Render and its dialog fit', async () => {
  await launchCrowded();

  await tapThrough(OPEN, 'Render');
  await screen.findByText('Make video');
  await expectToFitAfter(/^More, Title/);
  await expectToFitAfter(/^Names,/);
});

test('a finished video fits', async () => {
  await launchCrowded();

  await expectToFitAfter('Videos (1)');
  await expectToFitAfter(/^Landscape/);
});

test('a video fits when it has failed, and while it is made again', async () => {
  await launchCrowded(({ renders }, _, { video }) => {
    const [done] = renders.all();
    renders.put({
      ...done,
      id: 'failed',
      look: 'projector',
      state: 'failed',
      failure: 'badPicture',
    });
    video.encoder.encodeClip = never;
  });

  await expectToFitAfter('Videos (2)', /Didn't finish/);
  await tapThrough('Retry');
  await expectToFitOnceShown('Making your video…');
});

test('the Playlist, its options and the night fit', async () => {
  // Until its start time, the night's controls stay up.
  const startMinute = ((new Date().getHours() + 2) % 24) * 60;
  await launchCrowded(({ playlist }, showId) =>
    playlist.update({ showIds: [showId], greetingShowId: showId, startMinute }),
  );

  await expectToFitAfter('Playlist');
  await expectToFitAfter('Add shows');
  await expectToFitAfter('Cancel', /^Options,/);
  await expectToFitAfter(/^Greeting,/);
  await expectToFitAfter('Cancel', 'Back', /^Save the night/);
  await expectToFitProjectedAfter('Back', 'Start the night');
  await tapThrough('Exit');
});

test('Karaoke fits before, during and after a take', async () => {
  const services = await launchCrowded(({ directions }, id) => {
    const lines = [{ tMs: 1000, text: 'Light the candle, lift the lid', singers: [] }];
    directions.put({ id, lyrics: { sourceName: 'Boo.lrc', lines, shiftMs: 0 }, phraseEdits: [] });
  });

  await expectToFitAfter(OPTIONS, 'Sing this', 'Add a song');
  await expectToFitAfter(NAME, /^More,/);
  await expectToFitAfter('Sing');
  await sing(services);
  await expectToFitAfter('Pause');
  await expectToFitProjectedAfter('Projector');
});

test('a greeting fits before and after it is recorded', async () => {
  const services = await launchCrowded();

  await expectToFitAfter('Record a greeting');
  await tapThrough('Record');
  await sing(services);
  await expectToFitAfter('Stop');
  await expectToFitAfter('Back');
});

test('Settings and the screens that it leads to fit', async () => {
  await launchApp();

  await expectToFitAfter('Settings');
  await expectToFitAfter(/^Sync the sound,/);
  await expectToFitAfter('Back', 'Help', 'Projecting');
  await expectToFitAfter('Back', 'Privacy');
  await tapThrough('Back', 'Licenses');
  await screen.findByText('Young Serif');
  await expectToFit();
});

test('buying and restoring fit', async () => {
  await launchApp();

  await expectToFitAfter('Settings', /^Full version,/);
  await expectToFitAfter('Restore');
  await expectToFitAfter('I lost my ID');
  await tapThrough('Cancel', 'Cancel', 'Buy');
  await expectToFitOnceShown('Full version unlocked');
});

test.each([
  ['awaits its payment', { payment: { reference: REFERENCE, instructions: 'Pay by transfer.' } }],
  ['was declined', { decline: { reference: REFERENCE, message: 'No payment arrived.' } }],
])('an order that %s fits', async (_, stage) => {
  const order = { requestId: 'an order', payment: null, decline: null, ...stage };
  const services = createTestServices();
  const library = await openLibrary(services);
  library.entitlement.update({ order });
  await library.saved();
  services.purchases.buy = never;
  await launchApp(services);

  await tapThrough('Settings', /^Full version,/);

  await expectToFitOnceShown(REFERENCE);
});
