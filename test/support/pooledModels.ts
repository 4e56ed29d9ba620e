import { nodeModels } from '../../tools/node/models';

const idleSessions = new Map();

afterAll(async () => {
  const sessions = [...idleSessions.values()];
  idleSessions.clear();
  for (const session of sessions) await session.release();
});

/** The real models. A released session is used again, since opening one takes longer than most runs. */
export const pooledModels = {
  ...nodeModels,
  async open(name, options) {
    let session = idleSessions.get(name);
    idleSessions.delete(name);
    session ??= await nodeModels.open(name, options);
    return {
      inputMetadata: session.inputMetadata,
      outputMetadata: session.outputMetadata,
      run: (inputs) => session.run(inputs),
      async release() {
        if (idleSessions.has(name)) await session.release();
        else idleSessions.set(name, session);
        session = undefined;
      },
    };
  },
};
