import { assert } from 'chai';
import { createStore, type Values } from 'tinybase';

import type { Contract } from './contract';
import type { Services } from '../../src/services';
import type { Database } from '../../src/services/database';
import { persistenceFor } from '../../src/storage/persistence';

function save(database: Database, values: Values) {
  return persistenceFor(createStore().setValues(values), database).save();
}

async function load(database: Pick<Database, 'persisterFor'>) {
  const store = createStore();
  await persistenceFor(store, database).load();
  return store.getValues();
}

/** Each check is given a database with nothing in it, and never the library's. */
export const databaseContract: Contract<Pick<Services, 'database'>> = {
  async 'a new database says that nothing is stored'({ database }) {
    assert.isTrue(await database.isEmpty());
  },

  async 'a database that has been saved to is not empty'({ database }) {
    await save(database, { old: true });

    assert.isFalse(await database.isEmpty());
  },

  async 'a load gives what was last saved'({ database }) {
    await save(database, { old: true });
    await save(database, { name: 'Boo "🎃"' });

    assert.deepEqual(await load(database), { name: 'Boo "🎃"' });
  },

  async 'a database that was set aside starts again with nothing'({ database }) {
    await save(database, { old: true });

    await database.setAside();

    assert.isTrue(await database.isEmpty());
  },

  async 'what was set aside can still be loaded'({ database }) {
    await save(database, { old: true });
    await database.setAside();
    await save(database, { old: false });

    const kept = await database.listKept();

    assert.deepEqual(await Promise.all(kept.map(load)), [{ old: true }]);
  },

  async 'removing what was set aside leaves only the new database'({ database }) {
    await save(database, { old: true });
    await database.setAside();
    await save(database, { old: false });

    await (await database.listKept())[0]?.remove();

    assert.deepEqual([await database.listKept(), await database.isEmpty()], [[], false]);
  },
};
