import { useSyncExternalStore } from 'react';

import type { Collection, Single } from '../../storage/collection';

export function useRecord<Item>(collection: Collection<Item>, id: string): Item | undefined {
  return useSyncExternalStore(collection.subscribe, () => collection.get(id));
}

export function useRecords<Item>(collection: Collection<Item>): readonly Item[] {
  return useSyncExternalStore(collection.subscribe, collection.all);
}

export function useSingle<Item>(single: Pick<Single<Item>, 'get' | 'subscribe'>): Item {
  return useSyncExternalStore(single.subscribe, single.get);
}
