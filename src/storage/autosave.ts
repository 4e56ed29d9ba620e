import type { Store } from 'tinybase';

import { createListeners } from '../lib/listeners';

/** Saves after every change. Changes made during a save, as in a drag, share the next one. */
export function startAutosave(store: Store, save: () => Promise<void>) {
  const { notify, subscribe } = createListeners();
  let hasUnsaved = false;
  let failed = false;
  let saving: Promise<void> | undefined;

  async function saveAll() {
    try {
      while (hasUnsaved) {
        hasUnsaved = false;
        await save();
      }
      failed = false;
    } catch (error) {
      hasUnsaved = true;
      failed = true;
      throw error;
    } finally {
      saving = undefined;
      notify();
    }
  }

  async function saved(): Promise<void> {
    if (hasUnsaved) saving ??= saveAll();
    await saving;
  }

  function onChange() {
    hasUnsaved = true;
    saved().catch(() => {}); // Reported through `saveFailed`.
  }

  store.addTablesListener(onChange);
  store.addValuesListener(onChange);

  return {
    /** Resolves once every change is stored. Tries a failed save again, and rejects if it fails. */
    saved,
    /** True from a failed save until one succeeds. */
    saveFailed: { get: () => failed, subscribe },
  };
}
