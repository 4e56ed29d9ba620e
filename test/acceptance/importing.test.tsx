import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { encodeSound } from '../support/encodeSound';
import { createFakeSystem } from '../support/fakeSystem';
import { launchApp } from '../support/launchApp';
import { press } from '../support/press';
import { openProjector, pressControl } from '../support/projector';
import { seedShow } from '../support/seedShow';
import { createTestServices } from '../support/services';

const heldPhones = [];
let oneSecond;

beforeAll(async () => {
  oneSecond = await encodeSound('wav');
});

// A held analysis keeps its files open until it ends.
afterEach(async () => {
  heldPhones.forEach(({ release }) => release());
  for (const { services } of heldPhones.splice(0)) {
    await waitFor(() => expect(services.system.awakeHolds).toBe(0));
  }
});

const theEditor = () => screen.findByRole('button', { name: 'Edit pumpkin 1' });

/** A phone whose model opens only when `open` has resolved. */
function withModelAfter(open, services = createTestServices()) {
  const { models } = services;
  const openLater = (...args) => open().then(() => models.open(...args));
  return { ...services, models: { ...models, open: openLater } };
}

function withHeldModel(services) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = { services: withModelAfter(() => released, services), release };
  heldPhones.push(held);
  return held;
}

async function pickOneSecond({ picker }, button = 'New Show') {
  picker.willPick('Boo.wav', oneSecond);
  await press(button);
}

async function phoneKilledInAnalysis() {
  const phone = createTestServices();
  // A killed app's analysis never moves again.
  const freeze = jest.fn(() => new Promise(() => {}));
  const files = {
    ...phone.files,
    create: (path) => (path.includes('vocals') ? freeze() : phone.files.create(path)),
  };
  await pickOneSecond(await launchApp({ ...phone, files, system: createFakeSystem() }));
  await waitFor(() => expect(freeze).toHaveBeenCalled());
  screen.unmount();
  return phone;
}

async function phoneWithMissingSong(durationMs) {
  const services = createTestServices();
  const { song } = await seedShow(services, { durationMs });
  await services.files.remove(song.localPath);
  return services;
}

test('the demo song is analyzed and opens with three pumpkins', async () => {
  await launchApp();

  await press('Try the demo song');

  expect(await screen.findByRole('button', { name: 'Edit pumpkin 3' })).toBeOnTheScreen();
});

test('the demo song is no longer offered once the library has it', async () => {
  await launchApp(withHeldModel().services);

  await press('Try the demo song');
  await press('Hide');

  expect(screen.queryByRole('button', { name: 'Try the demo song' })).toBeNull();
});

test('a file that is slow to arrive can be canceled', async () => {
  const { picker } = await launchApp();
  picker.willPick('In the cloud.mp3', new Promise(() => {}));
  await press('New Show');
  await screen.findByText('In the cloud.mp3');

  await press('Cancel');

  expect(screen.getByRole('button', { name: 'New Show' })).toBeOnTheScreen();
});

test('a song whose sharing launched the app opens in the editor', async () => {
  const services = createTestServices();
  services.picker.shareFiles({ 'Boo.wav': oneSecond });

  render(<App services={services} />);

  expect(await theEditor()).toBeOnTheScreen();
});

test('a song that is shared in leaves the projector playing, without a word', async () => {
  const { services } = await openProjector();
  await pressControl('Play');

  await act(async () => services.picker.shareFiles({ 'Boo.wav': oneSecond }));
  await waitFor(() => expect(services.database.text.match(/ready/g)).toHaveLength(2));

  expect(screen.queryByText(/Boo/)).toBeNull();
  await pressControl('Pause');
});

test('the explanation of a shared link waits until the projector is left', async () => {
  const { services } = await openProjector();

  await act(async () => services.picker.shareText());
  expect(screen.queryByText('No song came with it')).toBeNull();
  await pressControl('Exit');

  expect(await screen.findByText('No song came with it')).toBeOnTheScreen();
});

test('a file that is not audio is refused in plain words', async () => {
  const { picker } = await launchApp();

  picker.willPick('notes.mp3', 'Buy candles');
  await press('New Show');

  expect(await screen.findByText(/isn't audio that the app can read/)).toBeOnTheScreen();
});

test('canceling an analysis deletes the import', async () => {
  const { services, release } = withHeldModel();
  await pickOneSecond(await launchApp(services));
  await screen.findByRole('heading', { name: 'Separating vocals…' });

  await press('Cancel');
  await screen.findByText('Make your first singing pumpkin show');
  release();

  await waitFor(async () => expect(await services.files.list('')).toEqual([]));
});

describe('a failed analysis', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => console.warn.mockRestore());

  test('can be retried', async () => {
    const open = jest.fn().mockRejectedValueOnce(new Error('Bad model')).mockResolvedValue();
    await pickOneSecond(await launchApp(withModelAfter(open)));
    await screen.findByText("Couldn't analyze this file");

    await press('Retry');

    expect(await theEditor()).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const services = withModelAfter(() => Promise.reject(new Error('Bad model')));
    await pickOneSecond(await launchApp(services));

    await press('Delete');

    await waitFor(async () => expect(await services.files.list('')).toEqual([]));
  });
});

test('an analysis cut off by a kill is offered again at the next launch', async () => {
  const phone = await phoneKilledInAnalysis();

  await launchApp(phone);
  await press('Analyze');

  expect(await theEditor()).toBeOnTheScreen();
});

test('a show whose song is missing opens again after Relink', async () => {
  const services = await launchApp(await phoneWithMissingSong(1000));
  await screen.findByText('Song file missing');

  await pickOneSecond(services, 'Relink');
  await press('Use it');

  expect(await theEditor()).toBeOnTheScreen();
});

test('relinking asks first, even for a song of the same length', async () => {
  const services = await launchApp(await phoneWithMissingSong(1000));

  await pickOneSecond(services, 'Relink');

  expect(await screen.findByText('Use this song?')).toBeOnTheScreen();
});

test('canceling the analysis of a relinked song keeps the show', async () => {
  const { services } = withHeldModel(await phoneWithMissingSong(1000));
  await pickOneSecond(await launchApp(services), 'Relink');
  await press('Use it');
  await screen.findByRole('button', { name: 'Hide' });

  await press('Cancel');

  expect(await screen.findByRole('button', { name: 'Open Test Show' })).toBeOnTheScreen();
});

test('an analysis that is hidden shows its progress on the card', async () => {
  await pickOneSecond(await launchApp(withHeldModel().services));

  await press('Hide');

  expect(screen.getByText('Separating vocals…')).toBeOnTheScreen();
});

test('an analysis that is hidden goes on to its end', async () => {
  const { services, release } = withHeldModel();
  await pickOneSecond(await launchApp(services));

  await press('Hide');
  release();

  await waitFor(() => expect(services.database.text).toContain('ready'));
});

test('canceling an analysis that was begun before a kill keeps the show', async () => {
  const phone = await phoneKilledInAnalysis();

  await launchApp(withHeldModel(phone).services);
  await press('Analyze');
  await press('Cancel');

  expect(screen.getByRole('button', { name: 'Open Boo' })).toBeOnTheScreen();
});

test("Relink on a duplicate's card opens the duplicate", async () => {
  const services = await launchApp(await phoneWithMissingSong(1000));
  await press('Options for Test Show');
  await press('Duplicate');
  await waitFor(() => expect(screen.getAllByText('Song file missing')).toHaveLength(2));

  await pickOneSecond(services, 'Open Test Show copy');
  await press('Use it');
  await theEditor();

  expect(screen.getByText('Test Show copy')).toBeOnTheScreen();
});

test("a show's song can be changed from its menu", async () => {
  const services = createTestServices();
  await seedShow(services, { durationMs: 1000 });
  await launchApp(services);

  await press('Options for Test Show');
  await pickOneSecond(services, 'Change song');
  await press('Use it');
  await theEditor();
  await press('Back');

  expect(screen.getByText('Boo')).toBeOnTheScreen();
});
