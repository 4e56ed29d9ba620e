import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import { folderAt } from './files';
import type { Database } from '../services/database';

/** Where expo-sqlite keeps a database and its journal, on both platforms. */
const SQLITE_FOLDER = 'SQLite';

let sqlite: SQLiteDatabase | undefined;

const connect = () => (sqlite ??= openDatabaseSync('library.db'));

export const phoneDatabase: Database = {
  // TinyBase makes its table in the same transaction as its first save.
  isEmpty: async () => (await connect().getFirstAsync('SELECT 1 FROM sqlite_master')) === null,

  persisterFor(store, onError) {
    // In JSON mode the whole store is one row, so a save can't be half done.
    return createExpoSqlitePersister(store, connect(), { mode: 'json' }, undefined, onError);
  },

  async setAside() {
    await sqlite?.closeAsync();
    sqlite = undefined;
    folderAt(SQLITE_FOLDER).rename(`${SQLITE_FOLDER}-kept-${Date.now()}`);
  },
};
