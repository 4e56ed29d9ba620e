import type { Store } from 'tinybase';

/** Saves after every change. Changes made during a save, as in a drag, share the next one. */
export function startAutosave(store: Store, save: () => Promise<void>) {
  const listeners = new Set<() => void>();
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
      listeners.forEach((listener) => listener());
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
    saveFailed: {
      get: () => failed,
      subscribe(listener: () => void) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
  };
}
