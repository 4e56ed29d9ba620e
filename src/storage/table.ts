import type { Store } from 'tinybase';
import type { z } from 'zod';

// A record is one cell of JSON text: TinyBase drops a bare string that starts with U+FFFD,
// as a file name can.
const CELL = 'record';

/** Where an unreadable record goes when a new one needs its place. */
const KEPT_TABLE = 'kept';

/** Records by id, each checked against its schema on the way in and out of the store. */
export function openTable<Item>(store: Store, name: string, schema: z.ZodType<Item>) {
  const items = new Map<string, Item>();
  const unreadable = new Map<string, string>();
  let list: Item[] | undefined;

  for (const id of store.getRowIds(name)) {
    try {
      items.set(id, schema.parse(JSON.parse(String(store.getCell(name, id, CELL)))));
    } catch {
      unreadable.set(id, JSON.stringify({ table: name, id, row: store.getRow(name, id) }));
    }
  }

  function keepIfUnreadable(id: string) {
    const text = unreadable.get(id);
    if (text) store.addRow(KEPT_TABLE, { [CELL]: text });
    unreadable.delete(id);
  }

  return {
    /** The stored text of each record that failed its check. */
    unreadable: [...unreadable.values()],
    get: (id: string) => items.get(id),
    all: () => (list ??= [...items.values()]),
    set(id: string, item: Item) {
      schema.parse(item); // What couldn't be read at the next launch must not be saved.
      keepIfUnreadable(id);
      items.set(id, item);
      list = undefined;
      store.setRow(name, id, { [CELL]: JSON.stringify(item) });
    },
    remove(id: string) {
      keepIfUnreadable(id);
      if (items.delete(id)) list = undefined;
      store.delRow(name, id);
    },
    subscribe(listener: () => void) {
      const listenerId = store.addTableListener(name, () => listener());
      return () => void store.delListener(listenerId);
    },
  };
}
