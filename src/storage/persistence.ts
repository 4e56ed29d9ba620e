import type { Store } from 'tinybase';

import type { Database } from '../services/database';

/** Loading and saving that reject when they fail, as TinyBase's own don't. Run one at a time. */
export function persistenceFor(store: Store, database: Pick<Database, 'persisterFor'>) {
  let errors: unknown[] = [];
  const persister = database.persisterFor(store, (error) => errors.push(error));

  async function checked(action: () => Promise<unknown>) {
    errors = [];
    await action();
    if (errors.length > 0) throw errors[0];
  }

  return {
    load: () => checked(() => persister.load()),
    save: () => checked(() => persister.save()),
  };
}
