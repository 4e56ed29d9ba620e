import { createCustomPersister } from 'tinybase/persisters';

/** Holds the same text that the phone keeps in SQLite. */
export function createFakeDatabase(text = null) {
  const database = {
    text,
    textsSetAside: [],
    /** Replace it with a function that throws to make saving fail. */
    beforeSave: () => {},
    isEmpty: async () => database.text === null,
    persisterFor: (store, onError, beforeSave = () => database.beforeSave()) =>
      createCustomPersister(
        store,
        async () => JSON.parse(database.text),
        async (getContent) => {
          await beforeSave();
          database.text = JSON.stringify(getContent());
        },
        () => {},
        () => {},
        onError,
      ),
    async setAside() {
      database.textsSetAside.push(database.text);
      database.text = null;
    },
    listKept: async () =>
      database.textsSetAside.map((keptText) => ({
        persisterFor: createFakeDatabase(keptText).persisterFor,
        async remove() {
          database.textsSetAside = database.textsSetAside.filter((each) => each !== keptText);
        },
      })),
  };
  return database;
}
