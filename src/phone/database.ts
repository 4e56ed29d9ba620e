import { Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import { folderAt } from './files';
import type { Database } from '../services/database';

/** Where expo-sqlite keeps a database and its journal, on both platforms. */
const SQLITE_FOLDER = 'SQLite';

const connections = new Map<string, SQLiteDatabase>();

function connect(folder: string): SQLiteDatabase {
  const directory = String(defaultDatabaseDirectory).replace(/[^/]+$/, folder);
  const sqlite = connections.get(folder) ?? openDatabaseSync('library.db', {}, directory);
  connections.set(folder, sqlite);
  return sqlite;
}

async function disconnect(folder: string) {
  await connections.get(folder)?.closeAsync();
  connections.delete(folder);
}

function persisterIn(folder: string): Database['persisterFor'] {
  // In JSON mode the whole store is one row, so a save can't be half done.
  return (store, onError) =>
    createExpoSqlitePersister(store, connect(folder), { mode: 'json' }, undefined, onError);
}

export function createPhoneDatabase(folder = SQLITE_FOLDER): Database {
  const keptPrefix = `${folder}-kept-`;
  return {
    // TinyBase makes its table in the same transaction as its first save.
    isEmpty: async () =>
      (await connect(folder).getFirstAsync('SELECT 1 FROM sqlite_master')) === null,

    persisterFor: persisterIn(folder),

    async setAside() {
      await disconnect(folder);
      folderAt(folder).rename(`${keptPrefix}${Date.now()}`);
    },

    listKept: async () =>
      Paths.document
        .list()
        .filter(({ name }) => name.startsWith(keptPrefix))
        .map((kept) => ({
          persisterFor: persisterIn(kept.name),
          async remove() {
            await disconnect(kept.name);
            kept.delete();
          },
        })),
  };
}
