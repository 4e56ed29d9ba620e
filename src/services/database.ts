import type { Store } from 'tinybase';
import type { AnyPersister } from 'tinybase/persisters';

export interface Database {
  /** TinyBase's persisters never throw: they report a failed load or save to `onError`. */
  persisterFor(store: Store, onError: (error: unknown) => void): AnyPersister;
}
