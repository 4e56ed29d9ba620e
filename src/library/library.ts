import { createStore } from 'tinybase';

import type { Database } from '../services/database';
import { openCollection, openSingle } from './collection';
import { directionRecord } from './records/direction';
import { entitlementRecord, FREE_TIER } from './records/entitlement';
import { EMPTY_PORCH, porchRecord } from './records/porch';
import { renderRecord } from './records/render';
import { DEFAULT_SETTINGS, settingsRecord } from './records/settings';
import { showRecord } from './records/show';
import { songRecord } from './records/song';

export type Library = Awaited<ReturnType<typeof openLibrary>>;

export async function openLibrary(database: Database) {
  const store = createStore();
  const persister = database.persisterFor(store, console.error);
  await persister.load();
  await persister.startAutoSave();
  return {
    shows: openCollection(store, 'shows', showRecord),
    songs: openCollection(store, 'songs', songRecord),
    directions: openCollection(store, 'directions', directionRecord),
    renders: openCollection(store, 'renders', renderRecord),
    porch: openSingle(store, 'porch', porchRecord, EMPTY_PORCH),
    settings: openSingle(store, 'settings', settingsRecord, DEFAULT_SETTINGS),
    entitlement: openSingle(store, 'entitlement', entitlementRecord, FREE_TIER),
  };
}
