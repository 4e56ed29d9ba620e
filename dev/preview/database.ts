import { createLocalPersister } from 'tinybase/persisters/persister-browser';

import type { Database } from '../../src/services/database';

export const createPreviewDatabase = (name: string): Database => ({
  isEmpty: async () => localStorage.getItem(name) === null,

  persisterFor: (store, onError) => createLocalPersister(store, name, onError),

  async setAside() {
    localStorage.setItem(`${name}-${Date.now()}`, localStorage.getItem(name) ?? '');
    localStorage.removeItem(name);
  },

  listKept: async () =>
    Array.from({ length: localStorage.length }, (_, index) => localStorage.key(index) ?? '')
      .filter((key) => key.startsWith(`${name}-`))
      .map((key) => ({
        persisterFor: (store, onError) => createLocalPersister(store, key, onError),
        remove: async () => localStorage.removeItem(key),
      })),
});
