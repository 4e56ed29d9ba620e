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
};
