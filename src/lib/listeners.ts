/** Who wants to hear of a change, in the form that `useSyncExternalStore` takes. */
export function createListeners<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    notify: (event: Event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
