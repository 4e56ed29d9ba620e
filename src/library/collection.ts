import type { Store } from 'tinybase';
import type { z } from 'zod';

/** A typed table. A record keeps its identity until it changes, so React can memoise on it. */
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

// A record is one JSON cell: TinyBase drops a bare string that starts with U+FFFD, as a file name can.
const CELL = 'record';

export function openCollection<Item extends { id: string }>(
  store: Store,
  table: string,
  shape: z.ZodType<Item>,
): Collection<Item> {
  const items = new Map(
    store.getRowIds(table).map((id) => [id, shape.parse(store.getCell(table, id, CELL))]),
  );
  let list: Item[] | undefined;

  function put(item: Item) {
    items.set(item.id, item);
    list = undefined;
    store.setCell(table, item.id, CELL, item);
  }

  return {
    get: (id) => items.get(id),
    all: () => (list ??= [...items.values()]),
    put,
    update(id, changes) {
      const item = items.get(id);
      if (item) put({ ...item, ...changes });
    },
    remove(id) {
      items.delete(id);
      list = undefined;
      store.delRow(table, id);
    },
    subscribe: (listener) => subscribeTo(store, table, listener),
  };
}

export function openSingle<Item extends Record<string, unknown>>(
  store: Store,
  table: string,
  shape: z.ZodType<Item>,
  initial: Item,
): Single<Item> {
  let item = shape.parse(store.getCell(table, table, CELL) ?? initial);
  return {
    get: () => item,
    update(changes) {
      item = { ...item, ...changes };
      store.setCell(table, table, CELL, item);
    },
    subscribe: (listener) => subscribeTo(store, table, listener),
  };
}

function subscribeTo(store: Store, table: string, listener: () => void): () => void {
  const listenerId = store.addTableListener(table, () => listener());
  return () => store.delListener(listenerId);
}
