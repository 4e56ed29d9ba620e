import { openLibrary } from './library';
import { createTestServices } from '../../test/support/services';

const reopen = (database) => openLibrary({ ...createTestServices(), database });

function fillDisk(database) {
  database.beforeSave = () => Promise.reject(new Error('database or disk is full'));
}

async function newLibrary() {
  const { database } = createTestServices();
  const library = await reopen(database);
  await library.saved();
  return { database, library };
}

async function libraryWithFailedSave() {
  const { database, library } = await newLibrary();
  fillDisk(database);
  library.settings.update({ offsetMs: 120 });
  await Promise.allSettled([library.saved()]);
  return { database, library };
}

const storedOffset = async (database) => (await reopen(database)).settings.get().offsetMs;

test('a change is saved without being asked', async () => {
  const { database, library } = await newLibrary();

  library.settings.update({ offsetMs: 120 });
  await new Promise((done) => setImmediate(done));

  expect(await storedOffset(database)).toBe(120);
});

test('a hundred quick changes take two saves', async () => {
  const { database, library } = await newLibrary();
  database.beforeSave = jest.fn();

  for (let offsetMs = 1; offsetMs <= 100; offsetMs++) library.settings.update({ offsetMs });
  await library.saved();

  expect(database.beforeSave).toHaveBeenCalledTimes(2);
});

test('opening a saved library writes nothing', async () => {
  const { database } = await newLibrary();
  database.beforeSave = jest.fn();

  await (await reopen(database)).saved();

  expect(database.beforeSave).not.toHaveBeenCalled();
});

test('a record that could not be read back is refused', async () => {
  const { library } = await newLibrary();

  expect(() => library.settings.update({ offsetMs: NaN })).toThrow();
});

test('waiting for a save that fails rejects', async () => {
  const { library } = await libraryWithFailedSave();

  await expect(library.saved()).rejects.toThrow('disk is full');
});

test('a failed save is reported until one succeeds', async () => {
  const { database, library } = await libraryWithFailedSave();
  expect(library.saveFailed.get()).toBe(true);

  database.beforeSave = () => {};
  await library.saved();

  expect(library.saveFailed.get()).toBe(false);
});

test('a change whose save failed goes out with the next one', async () => {
  const { database, library } = await libraryWithFailedSave();

  database.beforeSave = () => {};
  library.entitlement.update({ purchaseId: 'abc' });
  await library.saved();

  expect(await storedOffset(database)).toBe(120);
});
