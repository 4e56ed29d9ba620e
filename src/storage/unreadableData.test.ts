import { seedShow } from '../../test/support/seedShow';
import { createTestServices } from '../../test/support/services';
import { openApp } from '../openApp';
import { setLibraryAside } from './setLibraryAside';

async function phoneWithShow() {
  const services = createTestServices();
  const seeded = await seedShow(services, { durationMs: 500 });
  return { ...seeded, services, filesBefore: await services.files.list('') };
}

function damageRecord({ database }, table, id, damage) {
  const [tables, values] = JSON.parse(database.text);
  tables[table] = { ...tables[table], [id]: { record: damage(tables[table]?.[id]?.record) } };
  database.text = JSON.stringify([tables, values]);
}

const cutShort = (text) => text.slice(0, -10);

describe.each([
  ['is cut short', cutShort, 'damaged'],
  ['is JSON of another kind', () => '[1, 2]', 'damaged'],
  ['has vanished while its songs remain', () => null, 'damaged'],
  ['has a newer format', (text) => text.replace('"format":2', '"format":3'), 'newer'],
])('a library that %s', (_, damage, reason) => {
  async function launch() {
    const phone = await phoneWithShow();
    const text = damage(phone.services.database.text);
    phone.services.database.text = text;
    const error = await openApp(phone.services).catch((thrown) => thrown);
    return { ...phone, text, error };
  }

  test('is reported', async () => {
    expect((await launch()).error.reason).toBe(reason);
  });

  test('is not overwritten', async () => {
    const { services, text } = await launch();

    expect(services.database.text).toBe(text);
  });

  test('loses none of its files', async () => {
    const { services, filesBefore } = await launch();

    expect(await services.files.list('')).toEqual(filesBefore);
  });
});

test('starting a new library keeps the songs of the old one', async () => {
  const { services, song } = await phoneWithShow();

  await setLibraryAside(services);
  await openApp(services);

  expect(await services.files.list('kept')).toContain(`kept/${song.localPath}`);
});

test('one unreadable show does not hide the others', async () => {
  const { services, showId } = await phoneWithShow();
  await seedShow(services, { name: 'Sound Show', durationMs: 500 });
  damageRecord(services, 'shows', showId, cutShort);

  const { library } = await openApp(services);

  expect(library.shows.all().map(({ name }) => name)).toEqual(['Sound Show']);
});

test('the files of an unreadable song are not swept away', async () => {
  const { services, songId, filesBefore } = await phoneWithShow();
  damageRecord(services, 'songs', songId, () => 'nonsense');

  await openApp(services);

  expect(await services.files.list('songs')).toEqual(
    filesBefore.filter((path) => path.startsWith('songs')),
  );
});

test.each([
  ['names', (songId) => JSON.stringify({ songId })],
  ['may have named', () => 'nonsense'],
])('a song that an unreadable show %s outlives its last readable show', async (_, recordOf) => {
  const { services, show, song } = await phoneWithShow();
  damageRecord(services, 'shows', 'twin', () => recordOf(song.id));

  await (await openApp(services)).shows.remove(show);

  expect(await services.files.list('')).toContain(song.localPath);
});

test('unreadable settings are kept when new ones take their place', async () => {
  const { services } = await phoneWithShow();
  damageRecord(services, 'settings', 'settings', () => 'precious nonsense');

  const { library } = await openApp(services);
  library.settings.update({ blink: false });
  await library.saved();

  expect(services.database.text).toContain('precious nonsense');
});
