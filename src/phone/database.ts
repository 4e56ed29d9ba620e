import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import { folderAt } from './files';
import type { Database } from '../services/database';

/** Where expo-sqlite keeps a database and its journal, on both platforms. */
const SQLITE_FOLDER = 'SQLite';

let sqlite: SQLiteDatabase | undefined;

export const phoneDatabase: Database = {
  persisterFor(store, onError) {
    sqlite ??= openDatabaseSync('library.db');
    // In JSON mode the whole store is one row, so a save can't be half done.
    return createExpoSqlitePersister(store, sqlite, { mode: 'json' }, undefined, onError);
  },

  async setAside() {
    await sqlite?.closeAsync();
    sqlite = undefined;
    folderAt(SQLITE_FOLDER).rename(`${SQLITE_FOLDER}-kept-${Date.now()}`);
  },
};
