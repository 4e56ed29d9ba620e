import { useSyncExternalStore } from 'react';

import type { Collection, Single } from '../../storage/table';

type Readable<Item> = Pick<Collection<Item>, 'get' | 'all' | 'subscribe'>;

export function useRecord<Item>(collection: Readable<Item>, id: string): Item | undefined {
  return useSyncExternalStore(collection.subscribe, () => collection.get(id));
}

export function useRecords<Item>(collection: Readable<Item>): readonly Item[] {
  return useSyncExternalStore(collection.subscribe, collection.all);
}

export function useSingle<Item>(single: Pick<Single<Item>, 'get' | 'subscribe'>): Item {
  return useSyncExternalStore(single.subscribe, single.get);
}
