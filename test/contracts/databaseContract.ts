import { createStore } from 'tinybase';

import { persistenceFor } from '../../src/storage/persistence';

/** What every `Database` must do. `open` gives one with nothing in it. */
export function databaseContract(open) {
  let database;
  const save = (values) => persistenceFor(createStore().setValues(values), database).save();
  const load = (store) => persistenceFor(store, database).load();

  beforeEach(() => {
    database = open();
  });

  test('a new database says that nothing is stored', async () => {
    expect(await database.isEmpty()).toBe(true);
  });

  test('a database that has been saved to is not empty', async () => {
    await save({ old: true });

    expect(await database.isEmpty()).toBe(false);
  });

  test('a load gives what was last saved', async () => {
    const store = createStore();
    await save({ old: true });
    await save({ name: 'Boo "🎃"' });

    await load(store);

    expect(store.getValues()).toEqual({ name: 'Boo "🎃"' });
  });

  test('a database that was set aside starts again with nothing', async () => {
    await save({ old: true });

    await database.setAside();

    expect(await database.isEmpty()).toBe(true);
  });

  test('what was set aside can still be loaded', async () => {
    const store = createStore();
    await save({ old: true });
    await database.setAside();
    await save({ old: false });

    const [kept] = await database.listKept();
    await persistenceFor(store, kept).load();

    expect(store.getValues()).toEqual({ old: true });
  });

  test('removing what was set aside leaves only the new database', async () => {
    await save({ old: true });
    await database.setAside();
    await save({ old: false });

    await (await database.listKept())[0].remove();

    expect([await database.listKept(), await database.isEmpty()]).toEqual([[], false]);
  });
}
