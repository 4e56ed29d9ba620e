import type { Store } from 'tinybase';
import type { z } from 'zod';

import { openTable } from './table';

/** A typed table. A record keeps its identity until it changes, so React can memoize on it. */
export interface Collection<Item> {
  get(id: string): Item | undefined;
  all(): readonly Item[];
  put(item: Item): void;
  /** Does nothing if the record is gone, as when a job outlives its show. */
  update(id: string, changes: Partial<Item>): void;
  remove(id: string): void;
  subscribe(listener: () => void): () => void;
}

/** A record of which there is exactly one. */
export interface Single<Item> {
  get(): Item;
  update(changes: Partial<Item>): void;
  subscribe(listener: () => void): () => void;
}

/** Opens the tables of a store, and gathers the records in them that can't be read. */
export function openTables(store: Store) {
  const unreadable: string[] = [];

  function open<Item>(name: string, schema: z.ZodType<Item>) {
    const table = openTable(store, name, schema);
    unreadable.push(...table.unreadable);
    return table;
  }

  function collection<Item extends { id: string }>(
    name: string,
    schema: z.ZodType<Item>,
  ): Collection<Item> {
    const { get, all, set, remove, subscribe } = open(name, schema);
    return {
      get,
      all,
      put: (item) => set(item.id, item),
      update(id, changes) {
        const item = get(id);
        if (item) set(id, { ...item, ...changes });
      },
      remove,
      subscribe,
    };
  }

  function single<Item>(name: string, schema: z.ZodType<Item>, initial: Item): Single<Item> {
    const table = open(name, schema);
    const get = () => table.get(name) ?? initial;
    return {
      get,
      update: (changes) => table.set(name, { ...get(), ...changes }),
      subscribe: table.subscribe,
    };
  }

  return { collection, single, unreadable };
}
