import { startImports } from './imports';
import { createSongImporter } from './songImporter';
import { appWithShow } from '../../test/support/appWithShow';
import { encodeSound } from '../../test/support/encodeSound';
import { createTestServices } from '../../test/support/services';
import { until } from '../../test/support/until';
import { createBackups } from '../backup/backups';
import { openLibrary } from '../storage/library';

let low, high;
beforeAll(async () => {
  low = await encodeSound('wav');
  high = await encodeSound('wav', { source: 'sine=frequency=880:duration=1' });
});

async function open(services = createTestServices()) {
  const library = await openLibrary(services);
  const songs = createSongImporter(services, library);
  const imports = startImports({
    services,
    library,
    songs,
    analyses: { analyze: async () => {} },
    performance: { afterNight: (work) => work() },
    backups: createBackups(services, library),
  });
  return {
    ...services,
    imports,
    showNames: () => library.shows.all().map(({ name }) => name),
    messages: () => imports.state().unread.map(({ name, message }) => `${name}: ${message.text}`),
    finished: () => new Promise((resolve) => imports.onFinish(resolve)),
  };
}

async function startPicked(contentByName, services) {
  const app = await open(services);
  app.picker.willPickSeveral(contentByName);
  app.imports.pickSongs('files');
  return app;
}

async function importPicked(contentByName, services) {
  const app = await startPicked(contentByName, services);
  await app.finished();
  return app;
}

/** Three files, the second of which is still on its way. */
async function waitingForSecond() {
  let arrive;
  const slow = new Promise((resolve) => (arrive = () => resolve(low)));
  const app = await startPicked({ 'First.wav': low, 'Second.wav': slow, 'Third.wav': low });
  await until(() => expect(app.imports.progress().number).toBe(2));
  return { ...app, arrive };
}

test('each of several files becomes a show', async () => {
  const app = await importPicked({ 'Low.wav': low, 'High.wav': high });

  expect(app.showNames()).toEqual(['Low', 'High']);
});

test('a bad file among several is named, and the rest come in', async () => {
  const app = await importPicked({ 'Notes.mp3': 'Buy candles', 'High.wav': high });

  expect(app.messages()).toEqual([expect.stringMatching(/^Notes.mp3: This file isn't audio/)]);
  expect(app.showNames()).toEqual(['High']);
});

test('a download that was cut short says so', async () => {
  const app = await importPicked({ 'Half.wav': low.slice(0, low.length / 2) });

  expect(app.messages()).toEqual([expect.stringContaining('cut short')]);
});

test('a file too large for the phone is refused without being copied', async () => {
  const services = createTestServices();
  services.files.freeBytes = async () => 25_000_000;
  jest.spyOn(services.files, 'create');

  const app = await importPicked({ 'Film.mp4': Buffer.alloc(10_000_000) }, services);

  expect(app.messages()).toEqual([expect.stringContaining('free space')]);
  expect(services.files.create).not.toHaveBeenCalled();
});

test('progress counts the files that are done', async () => {
  const app = await waitingForSecond();

  expect(app.imports.progress()).toMatchObject({ name: 'Second.wav', count: 3, done: 1 / 3 });

  app.arrive();
  await app.finished();
});

test('canceling keeps the songs that are in, and nothing of the rest', async () => {
  const app = await waitingForSecond();
  const filesOfFirst = await app.files.list('');
  const remove = jest.spyOn(app.files, 'remove');

  app.imports.cancel();
  app.arrive();
  await until(() => expect(remove).toHaveBeenCalledTimes(2));

  expect(app.showNames()).toEqual(['First']);
  expect(await app.files.list('')).toEqual(filesOfFirst);
});

test('a canceled file that is still on its way holds up no other', async () => {
  const app = await waitingForSecond();
  app.imports.cancel();

  app.picker.shareFiles({ 'High.wav': high });
  await app.finished();

  expect(app.showNames()).toEqual(['First', 'High']);
});

test('a file that is shared again is not added again', async () => {
  const app = await importPicked({ 'Low.wav': low });

  app.picker.shareFiles({ 'Again.wav': low });
  await app.finished();

  expect(app.messages()).toEqual(['Again.wav: It is in your library as “Low”.']);
});

test('asking for the demo twice adds it once', async () => {
  const app = await open();

  app.imports.addDemo();
  app.imports.addDemo();
  await app.finished();

  expect(app.showNames()).toEqual(['Pumpkins on the Porch']);
});

describe('a song that is shared during the night', () => {
  let app, songId;
  beforeEach(async () => {
    app = await appWithShow();
    app.playlist.add([app.showId]);
    app.performance.startNight();
    const finished = new Promise((resolve) => app.imports.onFinish(resolve));
    app.services.picker.shareFiles({ 'Low.wav': low });
    songId = (await finished)[0].analysis.show.songId;
  });
  afterEach(() => {
    app.performance.night().exit();
    return app.analyses.stop(songId);
  });

  test('leaves the show playing', () => {
    expect(app.performance.status()).toBe('playing');
  });

  test('is not analyzed meanwhile', () => {
    expect(app.analyses.statusOf(songId)).toBeUndefined();
  });

  test('is analyzed once the night is over', async () => {
    app.performance.night().exit();

    expect(await app.analyses.outcomeOf(songId)).toEqual({ state: 'ready' });
  });
});
