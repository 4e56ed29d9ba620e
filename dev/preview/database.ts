import { createLocalPersister } from 'tinybase/persisters/persister-browser';

import type { Database } from '../../src/services/database';

const KEY = 'library';

export const previewDatabase: Database = {
  isEmpty: async () => localStorage.getItem(KEY) === null,

  persisterFor: (store, onError) => createLocalPersister(store, KEY, onError),

  async setAside() {
    localStorage.setItem(`${KEY}-${Date.now()}`, localStorage.getItem(KEY) ?? '');
    localStorage.removeItem(KEY);
  },

  listKept: async () =>
    Array.from({ length: localStorage.length }, (_, index) => localStorage.key(index) ?? '')
      .filter((key) => key.startsWith(`${KEY}-`))
      .map((key) => ({
        persisterFor: (store, onError) => createLocalPersister(store, key, onError),
        remove: async () => localStorage.removeItem(key),
      })),
};
