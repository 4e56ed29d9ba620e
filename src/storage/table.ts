import type { Store } from 'tinybase';
import type { z } from 'zod';

/** Where an unreadable record goes when a new one needs its place. */
const KEPT_TABLE = 'kept';

/** A typed table. A record keeps its identity until it changes, so React can memoize on it. */
export interface Collection<Item> {
  get(id: string): Item | undefined;
  all(): readonly Item[];
  /** True also for a record that can't be read, whose files must be kept. */
  has(id: string): boolean;
  /** As much as `schema` can still read of each record that failed its check. */
  unreadable<Part>(schema: z.ZodType<Part>): (Part | undefined)[];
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

/** Undefined if the record is absent or doesn't fit the schema. */
export function readRecord<Item>(store: Store, table: string, id: string, schema: z.ZodType<Item>) {
  try {
    return schema.parse(JSON.parse(String(store.getCell(table, id, 'record'))));
  } catch {
    return undefined;
  }
}

/** A record is one cell of JSON: TinyBase drops a bare string that starts with U+FFFD, as a name can. */
export function writeRecord(store: Store, table: string, id: string, item: unknown): void {
  store.setRow(table, id, { record: JSON.stringify(item) });
}

/** Opens a store's tables. Each record is checked against its schema on the way in and out. */
export function openTables(store: Store) {
  let unreadableCount = 0;

  function open<Item>(name: string, schema: z.ZodType<Item>) {
    const items = new Map<string, Item>();
    let list: Item[] | undefined;

    for (const id of store.getRowIds(name)) {
      const item = readRecord(store, name, id, schema);
      if (item) items.set(id, item);
      else unreadableCount += 1;
    }

    const has = (id: string) => store.hasRow(name, id);
    const isUnreadable = (id: string) => has(id) && !items.has(id);

    return {
      has,
      get: (id: string) => items.get(id),
      all: () => (list ??= [...items.values()]),
      unreadable: <Part>(part: z.ZodType<Part>) =>
        store
          .getRowIds(name)
          .filter(isUnreadable)
          .map((id) => readRecord(store, name, id, part)),
      set(id: string, item: Item) {
        schema.parse(item); // What couldn't be read at the next launch must not be saved.
        if (isUnreadable(id))
          store.addRow(KEPT_TABLE, { ...store.getRow(name, id), table: name, id });
        items.set(id, item);
        list = undefined;
        writeRecord(store, name, id, item);
      },
      remove(id: string) {
        if (!items.delete(id)) return;
        list = undefined;
        store.delRow(name, id);
      },
      subscribe(listener: () => void) {
        const listenerId = store.addTableListener(name, () => listener());
        return () => void store.delListener(listenerId);
      },
    };
  }

  function collection<Item extends { id: string }>(
    name: string,
    schema: z.ZodType<Item>,
  ): Collection<Item> {
    const { set, ...table } = open(name, schema);
    return {
      ...table,
      put: (item) => set(item.id, item),
      update(id, changes) {
        const item = table.get(id);
        if (item) set(id, { ...item, ...changes });
      },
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

  return { collection, single, countUnreadable: () => unreadableCount };
}
