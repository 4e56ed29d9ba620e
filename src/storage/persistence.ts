import type { Store } from 'tinybase';

import type { Database } from '../services/database';

/** TinyBase reports storage that is still empty as an error: code 1, "the content is null". */
const NOTHING_STORED = 'tinybase:1:null';

/** Loading and saving that reject when they fail, as TinyBase's own don't. Run one at a time. */
export function persistenceFor(store: Store, database: Database) {
  let errors: unknown[] = [];
  const persister = database.persisterFor(store, (error) => errors.push(error));

  async function checked(action: () => Promise<unknown>) {
    errors = [];
    await action();
    if (errors.length > 0) throw errors[0];
  }

  return {
    async load(): Promise<'loaded' | 'nothingStored'> {
      try {
        await checked(() => persister.load());
        return 'loaded';
      } catch (error) {
        if (error instanceof Error && error.message === NOTHING_STORED) return 'nothingStored';
        throw error;
      }
    },
    save: () => checked(() => persister.save()),
  };
}
