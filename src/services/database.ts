import type { Store } from 'tinybase';
import type { AnyPersister } from 'tinybase/persisters';

export interface Database {
  /** True until the first save. */
  isEmpty(): Promise<boolean>;
  /**
   * A save is all or nothing. TinyBase's persisters never throw: they report a failed load or
   * save to `onError`.
   */
  persisterFor(store: Store, onError: (error: unknown) => void): AnyPersister;
  /** Keeps what is stored under another name, so that the next persister starts with nothing. */
  setAside(): Promise<void>;
  /** All that were set aside, by any release. */
  listKept(): Promise<KeptDatabase[]>;
}

export interface KeptDatabase extends Pick<Database, 'persisterFor'> {
  remove(): Promise<void>;
}
