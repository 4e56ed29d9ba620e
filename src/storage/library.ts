import { createStore, type Store } from 'tinybase';

import { startAutosave } from './autosave';
import { openTables } from './collection';
import { persistenceFor } from './persistence';
import type { Database } from '../services/database';
import { directionRecord } from '../show/direction';
import { EMPTY_PORCH, porchRecord } from '../show/porch';
import { renderRecord } from '../show/render';
import { DEFAULT_SETTINGS, settingsRecord } from '../show/settings';
import { showRecord } from '../show/show';
import { songRecord } from '../show/song';
import { entitlementRecord, FREE_TIER } from '../unlock/entitlement';

/** Raise this, and migrate in `openLibrary`, when older releases could no longer read a record. */
const FORMAT = 1;

export class UnreadableLibraryError extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer',
    options?: ErrorOptions,
  ) {
    super(`The stored library can't be read: ${reason}`, options);
  }
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;

/**
 * Throws an `UnreadableLibraryError`, having written nothing, if the library can't be read.
 * With `mustExist`, finding none counts as that too.
 */
export async function openLibrary(database: Database, { mustExist = false } = {}) {
  const store = createStore();
  const { found, save } = await load(store, database);

  const format = store.getValue('format');
  const isNew = found === 'nothingStored' && !mustExist;
  if (!isNew && format !== FORMAT) {
    throw new UnreadableLibraryError(Number(format) > FORMAT ? 'newer' : 'damaged');
  }

  const autosave = startAutosave(store, save);
  store.setValue('format', FORMAT);

  const { collection, single, unreadable } = openTables(store);
  return {
    shows: collection('shows', showRecord),
    songs: collection('songs', songRecord),
    directions: collection('directions', directionRecord),
    renders: collection('renders', renderRecord),
    porch: single('porch', porchRecord, EMPTY_PORCH),
    settings: single('settings', settingsRecord, DEFAULT_SETTINGS),
    entitlement: single('entitlement', entitlementRecord, FREE_TIER),
    ...autosave,
    /** Makes several changes that are saved together or not at all. */
    transaction: (change: () => void) => store.transaction(change),
    /** The records that failed their check at launch. They stay in the store as they were. */
    unreadable: {
      count: () => unreadable.length,
      mention: (id: string) => unreadable.some((text) => text.includes(id)),
    },
  };
}

/** Fills the store, and only then hands out the means to save it. */
async function load(store: Store, database: Database) {
  try {
    const persistence = persistenceFor(store, database);
    return { found: await persistence.load(), save: persistence.save };
  } catch (cause) {
    throw new UnreadableLibraryError('damaged', { cause });
  }
}
