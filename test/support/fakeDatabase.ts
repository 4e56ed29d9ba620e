import { createCustomPersister } from 'tinybase/persisters';

export function createFakeDatabase() {
  let saved;
  return {
    persisterFor: (store, onError) =>
      createCustomPersister(
        store,
        async () => saved && JSON.parse(saved),
        async (getContent) => void (saved = JSON.stringify(getContent())),
        () => {},
        () => {},
        onError,
      ),
  };
}
