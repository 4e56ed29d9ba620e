import { createStore, type Store } from 'tinybase';
import { z } from 'zod';

import { startAutosave } from './autosave';
import { migrateFromFormat1 } from './fromFormat1';
import { SONGS_FOLDER } from './paths';
import { persistenceFor } from './persistence';
import { openTables } from './table';
import type { Database } from '../services/database';
import type { Files } from '../services/files';
import { directionRecord } from '../show/direction';
import { EMPTY_PLAYLIST, playlistRecord } from '../show/playlist';
import { EMPTY_PORCH, porchRecord } from '../show/porch';
import { renderRecord, videoChoicesRecord } from '../show/render';
import { DEFAULT_SETTINGS, settingsRecord } from '../show/settings';
import { showRecord } from '../show/show';
import { songRecord } from '../show/song';
import { entitlementRecord, FREE_TIER } from '../unlock/entitlement';

/** Raise this, and migrate in `openLibrary`, when older releases could no longer read a record. */
export const FORMAT = 2;

export class UnreadableLibraryError extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer',
    options?: ErrorOptions,
  ) {
    super(`The stored library can't be read: ${reason}`, options);
  }
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;

interface StorageServices {
  database: Pick<Database, 'isEmpty' | 'persisterFor'>;
  files: Files;
}

/** Throws an `UnreadableLibraryError`, having written nothing, if the library can't be read. */
export async function openLibrary(services: StorageServices) {
  const store = createStore();
  const save = await load(store, services).catch((cause: unknown) => {
    throw new UnreadableLibraryError('damaged', { cause });
  });

  const format = store.getValue('format');
  if (format === 1) {
    await migrateFromFormat1(store, services.files);
  } else if (format !== FORMAT && !(await isFirstLaunch(services))) {
    throw new UnreadableLibraryError(Number(format) > FORMAT ? 'newer' : 'damaged');
  }

  const autosave = startAutosave(store, save);
  store.setValue('format', FORMAT);

  return {
    ...tablesOf(store),
    ...autosave,
    /** Makes several changes that are saved together or not at all. */
    transaction: (change: () => void) => store.transaction(change),
  };
}

export function tablesOf(store: Store) {
  const { collection, single, countUnreadable } = openTables(store);
  return {
    shows: collection('shows', showRecord),
    songs: collection('songs', songRecord),
    // Lyrics are most of a library, and a compiled schema checks them several times as fast.
    directions: collection('directions', z.compile(directionRecord)),
    renders: collection('renders', renderRecord),
    videoChoices: collection('videoChoices', videoChoicesRecord),
    porch: single('porch', porchRecord, EMPTY_PORCH),
    playlist: single('playlist', playlistRecord, EMPTY_PLAYLIST),
    settings: single('settings', settingsRecord, DEFAULT_SETTINGS),
    entitlement: single('entitlement', entitlementRecord, FREE_TIER),
    /** Of the records that failed their check at launch. They stay in the store as they were. */
    unreadableCount: countUnreadable(),
  };
}

/** Fills the store, and only then hands out the means to save it. */
async function load(store: Store, { database }: StorageServices) {
  const persistence = persistenceFor(store, database);
  if (!(await database.isEmpty())) await persistence.load();
  return persistence.save;
}

/** Songs with no library mean that it was lost. A new one would sweep them away as strays. */
async function isFirstLaunch({ database, files }: StorageServices): Promise<boolean> {
  return (await database.isEmpty()) && (await files.namesIn(SONGS_FOLDER)).length === 0;
}
