import { createStore } from 'tinybase';

import { type Contents, wholeShowOf, wholeShowSchema } from './wholeShow';
import type { KeptDatabase } from '../services/database';
import type { Files } from '../services/files';
import type { RenderJob } from '../show/render';
import { migrateFromFormat1 } from '../storage/fromFormat1';
import { FORMAT, tablesOf } from '../storage/library';
import { keptPath } from '../storage/paths';
import { persistenceFor } from '../storage/persistence';
import type { Entitlement } from '../unlock/entitlement';

export interface OldRecords extends Contents {
  videos: RenderJob[];
  entitlement: Entitlement;
}

/** A database may be readable by now: its fault has passed, or the app has caught up with its format. */
export async function readOldLibrary(
  files: Files,
  database: KeptDatabase,
): Promise<OldRecords | 'damaged' | 'newer'> {
  const store = createStore();
  try {
    await persistenceFor(store, database).load();
  } catch {
    return 'damaged';
  }

  const format = store.getValue('format');
  if (format === 1) {
    await migrateFromFormat1(store, { ...files, read: (path) => files.read(keptPath(path)) });
  } else if (format !== FORMAT) {
    return Number(format) > FORMAT ? 'newer' : 'damaged';
  }

  const tables = tablesOf(store);
  return {
    shows: tables.shows
      .all()
      .flatMap((show) => wholeShowSchema.safeParse(wholeShowOf(tables, show)).data ?? []),
    porch: tables.porch.get().pumpkins,
    playlist: tables.playlist.get(),
    videos: tables.renders.all().filter(({ state }) => state === 'done'),
    entitlement: tables.entitlement.get(),
  };
}
